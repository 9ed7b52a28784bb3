import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { Stop } from "@passport/core/wire/stops";
import type { Trip } from "@passport/core/wire/trips";
import { Pill } from "@/component/common/Pill";
import { RoundAction } from "@/component/common/RoundAction";
import { Text } from "@/component/common/Text";
import {
  selectIsDetour,
  selectIsTargetKept,
  selectStopsLeftBehind,
  selectStopToStamp,
} from "@/store/drive/driveSelectors";
import { targetKept } from "@/store/drive/driveSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { setDetour } from "@/store/trips/tripCommands";
import { GUTTER } from "@/theme/tokens";
import { ArrivalBanner } from "./ArrivalBanner";
import { LeftBehindOffer } from "./LeftBehindOffer";
import { LocationOffer } from "./LocationOffer";
import { NextStops } from "./NextStops";
import { TripTiles } from "./TripTiles";
import { useTripActions } from "./useTripActions";

interface TargetSheetProps {
  trip: Trip;
  target: Stop;
}

export const TargetSheet = ({ trip, target }: TargetSheetProps): ReactNode => {
  const { t } = useTranslation(["drive", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { run, skip } = useTripActions();
  const isDetour = useAppSelector(selectIsDetour);
  const reached = useAppSelector(selectStopToStamp);
  const offersSkip = useAppSelector((state) => !selectIsTargetKept(state) && selectStopsLeftBehind(state).length > 0);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0 }), [reached?.id, target.id, offersSkip]);

  const place = t("common:place", { town: target.town, state: target.state });
  return (
    <View className="-mt-4 max-h-[49%] shrink overflow-hidden rounded-t-sheet border border-b-0 border-quiet bg-page">
      <ScrollView ref={scroller} contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 }}>
        <LocationOffer />
        {reached && <ArrivalBanner stop={reached} />}
        {offersSkip && <LeftBehindOffer trip={trip} onKeep={() => dispatch(targetKept(target.id))} />}
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="label">{t(isDetour ? "detourIn" : "nextStopIn", { place })}</Text>
            <Text role="heading" variant="title" testID="drive-target">
              {target.name}
            </Text>
          </View>
          {isDetour && (
            <Pill small kind="outline" label={t("endDetour")} onPress={() => run(setDetour(trip.id, null))} />
          )}
        </View>
        <TripTiles />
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
        <NextStops target={target} />
      </ScrollView>
    </View>
  );
};
