import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/component/common/Notice";
import { Text } from "@/component/common/Text";
import { useAppDispatch } from "@/store/hooks";
import { askForLocation, locationAbilities, openLocationSettings } from "@/store/location/locationCommands";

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
  const dispatch = useAppDispatch();
  const { settings } = dispatch(locationAbilities());
  const action = settings
    ? { label: t("access.openSettings"), onPress: () => void dispatch(openLocationSettings()) }
    : { label: t("tryAgain"), onPress: () => void dispatch(askForLocation()) };
  return (
    <Notice
      icon={ICONS[access]}
      title={t(`access.${access}.title`)}
      message={t(`access.${access}.message`)}
      action={action}
    >
      {!settings && (
        <Text variant="detail" className="text-center">
          {t("access.inBrowser")}
        </Text>
      )}
    </Notice>
  );
};
