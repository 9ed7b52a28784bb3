import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Fix } from "@passport/core/geo/fix";
import type { Stop } from "@passport/core/wire/stops";
import { IconButton } from "@/component/common/IconButton";
import { Text } from "@/component/common/Text";
import type { MapCamera } from "@/component/map/mapProps";
import { pinsOf } from "@/component/map/pinsOf";
import { RouteMap } from "@/component/map/RouteMap";
import type { Way } from "@/services/directions/way";
import { selectRouteLine } from "@/store/catalogue/catalogue";
import { selectHere, selectRoute, selectWay, voiceMuted } from "@/store/drive/driveSlice";
import { useAppSelector } from "@/store/hooks";
import { selectActiveItinerary } from "@/store/trips/tripSelectors";
import { routeKindText } from "./routeText";
import { useTripActions } from "./useTripActions";

interface DriveMapProps {
  target: Stop;
}

/** The sheet's rounded top lies over the map's lower edge. */
const PADDING = { bottom: 16 };
const [TURN_ZOOM, OPEN_ROAD_ZOOM, REGION_ZOOM] = [15, 12, 9];
const TURN_NEAR_M = 1500;

const cameraFor = (here: Fix | null, way: Way | null, target: Stop): MapCamera => {
  if (!here || !way) return { kind: "follow", at: target, zoom: REGION_ZOOM };
  if (way.kind === "straightLine") return { kind: "fit", around: [here, target] };
  const isTurnNear = way.kind === "toStart" || way.outlook.toNextM <= TURN_NEAR_M;
  return { kind: "follow", at: here, zoom: isTurnNear ? TURN_ZOOM : OPEN_ROAD_ZOOM };
};

export const DriveMap = ({ target }: DriveMapProps): ReactNode => {
  const navigation = useNavigation();
  const here = useAppSelector(selectHere);
  const way = useAppSelector(selectWay);
  const line = useAppSelector(selectRouteLine);
  const itinerary = useAppSelector(selectActiveItinerary);
  const pins = useMemo(() => pinsOf(itinerary, target.id), [itinerary, target.id]);
  const { t } = useTranslation("drive");
  const { run } = useTripActions();
  const route = useAppSelector(selectRoute);
  const isMuted = useAppSelector(voiceMuted.select);
  return (
    <View className="flex-1 overflow-hidden">
      <RouteMap
        line={line}
        pins={pins}
        here={here}
        guidedRoute={route?.line}
        camera={cameraFor(here, way, target)}
        padding={PADDING}
        onPressStop={(stopId) => navigation.navigate("StopDetail", { stopId })}
      />
      {route && (
        <View className="absolute left-4 top-2 flex-row items-center gap-2">
          <View className="rounded-full border border-outline">
            <IconButton
              icon={isMuted ? "volume-off" : "volume-high"}
              label={t(isMuted ? "unmute" : "mute")}
              fill="page"
              onPress={() => run(voiceMuted.set(!isMuted))}
            />
          </View>
          <Text variant="tag" className="overflow-hidden rounded-full border border-outline bg-page px-3 pb-0.5 pt-1">
            {routeKindText(route)}
          </Text>
        </View>
      )}
    </View>
  );
};
