import type { BadgeStanding } from "@passport/core/wire/badges";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Loading } from "@/component/common/Loading";
import { Screen } from "@/component/common/Screen";
import { Section } from "@/component/common/Section";
import { Text } from "@/component/common/Text";
import { selectBadgeStandings } from "@/store/badges/badgeSelectors";
import { useAppSelector } from "@/store/hooks";
import { selectAwaitingFirstPull } from "@/store/profile/profile";
import { BadgeTile } from "./BadgeTile";

const tiles = (badges: readonly BadgeStanding[]): ReactNode => (
  <View className="-mx-1.5 flex-row flex-wrap">
    {badges.map((badge) => (
      <BadgeTile key={badge.id} badge={badge} />
    ))}
  </View>
);

export const Badges = (): ReactNode => {
  const { t } = useTranslation("badges");
  const badges = useAppSelector(selectBadgeStandings);
  const loading = useAppSelector(selectAwaitingFirstPull);
  const earned = badges.filter(({ earnedAt }) => earnedAt);
  const locked = badges.filter(({ earnedAt }) => !earnedAt);
  return (
    <Screen title={t("title")}>
      {loading ? (
        <Loading />
      ) : (
        <>
          <Section title={t("tally", { earned: earned.length, total: badges.length })}>
            {earned.length > 0 ? tiles(earned) : <Text>{t("none")}</Text>}
          </Section>
          {locked.length > 0 && <Section title={t("toEarn")}>{tiles(locked)}</Section>}
        </>
      )}
    </Screen>
  );
};
