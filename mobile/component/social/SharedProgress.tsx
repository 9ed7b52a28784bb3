import { routeMilesText } from "@passport/core/geo/distanceText";
import type { PublicProfile } from "@passport/core/wire/social";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Ornament } from "@/component/common/Ornament";
import { ProgressRing } from "@/component/common/ProgressRing";
import { Section } from "@/component/common/Section";
import { StatTile } from "@/component/common/StatTile";
import { useAppSelector } from "@/store/hooks";
import { selectUnits } from "@/store/profile/profile";

interface SharedProgressProps {
  progress: NonNullable<PublicProfile["progress"]>;
}

export const SharedProgress = ({ progress }: SharedProgressProps): ReactNode => {
  const { t } = useTranslation("social");
  const units = useAppSelector(selectUnits);
  return (
    <Section title={t("traveler.progress")}>
      <View className="flex-row gap-3">
        <Ornament>
          <ProgressRing share={progress.share} label={t("traveler.progress")} track="quiet" />
        </Ornament>
        <StatTile label={t("traveler.stampsLabel")} value={t("traveler.stampsOf", progress)} />
        <StatTile label={t("traveler.covered")} value={routeMilesText(progress.milesCovered, units)} />
      </View>
    </Section>
  );
};
