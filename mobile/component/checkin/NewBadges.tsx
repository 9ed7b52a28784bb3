import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BADGES } from "@passport/core/badges/badgeList";
import { BadgeMedal } from "@/component/badges/BadgeMedal";
import { Text } from "@/component/common/Text";

interface NewBadgesProps {
  badgeIds: readonly string[];
  /** Keeps their room, so that the card does not jump when they appear. */
  hidden?: boolean;
}

export const NewBadges = ({ badgeIds, hidden = false }: NewBadgesProps): ReactNode => {
  const { t } = useTranslation("checkin");
  return BADGES.filter(({ id }) => badgeIds.includes(id)).map((badge) => (
    <View
      key={badge.id}
      accessible
      aria-hidden={hidden}
      className={`flex-row items-center gap-3 rounded-tile border border-primary bg-faint p-2 ${hidden ? "opacity-0" : "opacity-100"}`}
    >
      <BadgeMedal badge={badge} earned size={48} />
      <View className="flex-1">
        <Text variant="caption">{t("newBadge")}</Text>
        <Text variant="strong">{badge.name}</Text>
      </View>
    </View>
  ));
};
