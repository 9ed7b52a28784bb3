import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Fix } from "@passport/core/geo/fix";
import type { Stop } from "@passport/core/wire/stops";
import type { MapCamera } from "@/component/map/mapProps";
import { pinsOf } from "@/component/map/pinsOf";
import { RouteMap } from "@/component/map/RouteMap";
import type { Way } from "@/services/directions/way";
import { selectRouteLine } from "@/store/catalogue/catalogue";
import { selectHere, selectRoute, selectWay } from "@/store/drive/driveSlice";
import { useAppSelector } from "@/store/hooks";
import { selectActiveItinerary } from "@/store/trips/tripSelectors";

interface DriveMapProps {
  target: Stop;
}

/** The sheet's rounded top lies over the map's lower edge. */
const PADDING = { bottom: 16 };
const [TURN_ZOOM, OPEN_ROAD_ZOOM, REGION_ZOOM] = [15, 12, 9];
/** On a small phone the sheet gives way to the map, unless large text needs the room. */
const HEIGHT_LEAST = 140;
const TURN_NEAR_M = 1500;

const cameraFor = (here: Fix | null, way: Way | null, target: Stop): MapCamera => {
  if (!here || !way) return { kind: "follow", at: target, zoom: REGION_ZOOM };
  if (way.kind === "straightLine") return { kind: "fit", around: [here, target] };
  const isTurnNear = way.kind === "toStart" || way.outlook.toNextM <= TURN_NEAR_M;
  return { kind: "follow", at: here, zoom: isTurnNear ? TURN_ZOOM : OPEN_ROAD_ZOOM };
};

export const DriveMap = ({ target }: DriveMapProps): ReactNode => {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const here = useAppSelector(selectHere);
  const way = useAppSelector(selectWay);
  const line = useAppSelector(selectRouteLine);
  const itinerary = useAppSelector(selectActiveItinerary);
  const pins = useMemo(() => pinsOf(itinerary, target.id), [itinerary, target.id]);
  const route = useAppSelector(selectRoute);
  return (
    <View className="flex-1" style={{ minHeight: HEIGHT_LEAST / fontScale }}>
      <RouteMap
        line={line}
        pins={pins}
        here={here}
        guidedRoute={route?.line}
        camera={cameraFor(here, way, target)}
        padding={PADDING}
        onPressStop={(stopId) => navigation.navigate("StopDetail", { stopId })}
      />
    </View>
  );
};
