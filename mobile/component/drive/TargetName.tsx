import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Stop } from "@passport/core/wire/stops";
import type { Trip } from "@passport/core/wire/trips";
import { Pill } from "@/component/common/Pill";
import { Text } from "@/component/common/Text";
import { useSmallScreen } from "@/component/common/useSmallScreen";
import { selectIsDetour } from "@/store/drive/driveSelectors";
import { useAppSelector } from "@/store/hooks";
import { setDetour } from "@/store/trips/tripCommands";
import { TEXT_GROWTH } from "@/theme/tokens";
import { useTripActions } from "./useTripActions";

interface TargetNameProps {
  trip: Trip;
  target: Stop;
}

export const TargetName = ({ trip, target }: TargetNameProps): ReactNode => {
  const { t } = useTranslation(["drive", "common"]);
  const { run } = useTripActions();
  const small = useSmallScreen();
  const isDetour = useAppSelector(selectIsDetour);
  const place = t("common:place", { town: target.town, state: target.state });
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow basis-40">
        <Text variant="label" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
          {t(isDetour ? "detourIn" : "nextStopIn", { place })}
        </Text>
        <Text
          role="heading"
          variant={small ? "heading" : "title"}
          maxFontSizeMultiplier={TEXT_GROWTH.inColumn}
          testID="drive-target"
        >
          {target.name}
        </Text>
      </View>
      {isDetour && <Pill small kind="outline" label={t("endDetour")} onPress={() => run(setDetour(trip.id, null))} />}
    </View>
  );
};
