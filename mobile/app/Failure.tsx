import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "@/component/common/Icon";
import { Notice } from "@/component/common/Notice";

const ICONS = {
  newerData: "update",
  secondTab: "tab",
  linkPassedOn: "tab",
  storage: "database-alert-outline",
  crash: "car-wrench",
} satisfies Record<string, IconName>;
export type FailureKind = keyof typeof ICONS;

interface FailureProps {
  kind: FailureKind;
  onRetry: () => void;
}

/** Needs neither the store nor a navigator, since either may be what failed. */
export const Failure = ({ kind, onRetry }: FailureProps): ReactNode => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView className="bg-page" contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <Notice
        icon={ICONS[kind]}
        title={t(`failure.${kind}.title`)}
        message={t(`failure.${kind}.message`)}
        action={{ label: t("retry"), onPress: onRetry }}
      />
    </ScrollView>
  );
};
