import { useNavigation } from "@react-navigation/native";
import { createSelector } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectRouteLine } from "@/store/catalogue/catalogue";
import { useAppSelector } from "@/store/hooks";
import { selectFix } from "@/store/location/locationSlice";
import { useLocationWatch } from "@/store/location/useLocationWatch";
import { selectShownItinerary, selectShownTrip, selectTarget } from "@/store/trips/tripSelectors";
import type { IconButtonProps } from "../common/IconButton";
import { Screen } from "../common/Screen";
import type { MapCamera } from "./mapProps";
import { NearbySheet } from "./NearbySheet";
import { pinsOf } from "./pinsOf";
import { RouteMap } from "./RouteMap";

const NEIGHBOURHOOD_ZOOM = 9;

const selectPins = createSelector([selectShownItinerary, selectShownTrip, selectTarget], (itinerary, trip, target) =>
  pinsOf(itinerary, trip?.status === "active" && target ? target.id : null),
);

export const RouteMapScreen = (): ReactNode => {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  useLocationWatch();
  const here = useAppSelector(selectFix);
  const line = useAppSelector(selectRouteLine);
  const pins = useAppSelector(selectPins);
  // GPS stops behind another screen, and the map must be where it was left on coming back.
  const [followed, setFollowed] = useState<typeof here>(null);
  if (followed && here && here !== followed) setFollowed(here);

  const camera: MapCamera = followed
    ? { kind: "follow", at: followed, zoom: NEIGHBOURHOOD_ZOOM }
    : { kind: "fit", around: pins.map(({ stop }) => stop) };
  const showRoute: IconButtonProps = {
    icon: "map-marker-path",
    label: t("showRoute"),
    onPress: () => setFollowed(null),
  };
  const showMe: IconButtonProps = { icon: "near-me", label: t("showMe"), onPress: () => setFollowed(here) };
  const openStop = (stopId: string): void => navigation.navigate("StopDetail", { stopId });

  return (
    <Screen title={t("title")} scroll={false} action={followed ? showRoute : here ? showMe : undefined}>
      <RouteMap line={line} pins={pins} here={here} camera={camera} onPressStop={openStop} />
      <NearbySheet pins={pins} />
    </Screen>
  );
};
