import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/component/common/Notice";
import { Text } from "@/component/common/Text";
import { useLocationRemedy } from "@/component/common/useLocationRemedy";

const ICONS = {
  denied: "map-marker-off-outline",
  off: "crosshairs-off",
  approximate: "map-marker-radius-outline",
} as const;

interface LocationNeededProps {
  access: keyof typeof ICONS;
}

export const LocationNeeded = ({ access }: LocationNeededProps): ReactNode => {
  const { t } = useTranslation("checkin");
  const { remedy, apply } = useLocationRemedy();
  return (
    <Notice
      icon={ICONS[access]}
      title={t(`access.${access}.title`)}
      message={t(`access.${access}.message`)}
      action={{ label: t(remedy === "openSettings" ? "access.openSettings" : "tryAgain"), onPress: apply }}
    >
      {remedy === "browserSettings" && (
        <Text variant="detail" className="text-center">
          {t("access.inBrowser")}
        </Text>
      )}
    </Notice>
  );
};
