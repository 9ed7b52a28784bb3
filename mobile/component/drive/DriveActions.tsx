import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Stop } from "@passport/core/wire/stops";
import type { Trip } from "@passport/core/wire/trips";
import { RoundAction } from "@/component/common/RoundAction";
import { useTripActions } from "./useTripActions";

interface DriveActionsProps {
  trip: Trip;
  target: Stop;
}

export const DriveActions = ({ trip, target }: DriveActionsProps): ReactNode => {
  const { t } = useTranslation("drive");
  const navigation = useNavigation();
  const { skip } = useTripActions();
  return (
    <View className="flex-row">
      <RoundAction icon="skip-next" label={t("skip")} onPress={() => skip(trip, [target])} />
      <RoundAction icon="directions-fork" label={t("detour")} onPress={() => navigation.navigate("Detour")} />
      <RoundAction icon="directions" label={t("route")} onPress={() => navigation.navigate("RouteSteps")} />
      <RoundAction
        icon="stamper"
        label={t("checkIn")}
        onPress={() => navigation.navigate("CheckIn", { stopId: target.id })}
      />
    </View>
  );
};
