import { useIsFocused } from "@react-navigation/native";
import { dequal } from "dequal";
import Constants from "expo-constants";
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Polyline, type Details, type LatLng, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { useAppSelector } from "@/store/hooks";
import { selectInForeground } from "@/store/sync/phoneSlice";
import { colors } from "@/theme/tokens";
import type { CanvasProps } from "./canvasProps";
import { mapColors } from "./mapColors";
import { Markers } from "./Markers";
import { latLng, regionOf, viewportOf } from "./region";

const GLIDE_MS = 500;
const DASHES = [6, 8];

interface RoadProps {
  coordinates: LatLng[];
  color: string;
  edge: string;
  zIndex: number;
}

const Road = memo(function Road({ coordinates, color, edge, zIndex }: RoadProps): ReactElement {
  return (
    <>
      <Polyline coordinates={coordinates} strokeColor={edge} strokeWidth={8} zIndex={zIndex} />
      <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={5} zIndex={zIndex + 1} />
    </>
  );
});

const TileMap = (canvas: CanvasProps): ReactElement => {
  const { view, steer, line, groups, here, guidedRoute, straightLineTo, onPressGroup } = canvas;
  const map = useRef<MapView>(null);
  const shown = useRef(view);
  const touched = useRef(false);
  const [initialRegion] = useState(() => regionOf(view));
  const [ready, setReady] = useState(false);
  const still = useReducedMotion();

  useEffect(() => {
    if (!ready || dequal(shown.current, view)) return;
    shown.current = view;
    touched.current = false;
    map.current?.animateToRegion(regionOf(view), still ? 0 : GLIDE_MS);
  }, [ready, still, view]);

  // Only Google's map says whether a hand moved it, so for Apple's the touches are noted as they happen.
  const noteTouch = (): void => {
    if (!touched.current) steer(() => shown.current);
    touched.current = true;
  };
  const settle = (region: Region, details?: Details): void => {
    if (!touched.current && !details?.isGesture) return;
    touched.current = false;
    const moved = viewportOf(region, view);
    shown.current = moved;
    steer(() => moved);
  };

  const highway = useMemo(() => line?.geometry.coordinates.map(([lng, lat]) => latLng({ lat, lng })) ?? [], [line]);
  const guided = useMemo(() => guidedRoute?.map(latLng) ?? [], [guidedRoute]);
  const pinsKey = useMemo(() => groups.map(({ key }) => key).join(" "), [groups]);

  return (
    <MapView
      ref={map}
      testID="platform-map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setReady(true)}
      onPanDrag={noteTouch}
      onDoublePress={noteTouch}
      onRegionChangeComplete={settle}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
    >
      {/*
        On Android a child that is inserted before another overwrites it in the library's list, and a ghost stays on the
        map. So the lines are always there, even empty, and a change of pins replaces every marker.
      */}
      <Road coordinates={highway} color={colors.primary} edge={colors.title} zIndex={1} />
      <Road coordinates={guided} color={mapColors.guided} edge={mapColors.guidedEdge} zIndex={3} />
      <Polyline
        coordinates={here && straightLineTo ? [here, straightLineTo].map(latLng) : []}
        strokeColor={mapColors.guided}
        strokeWidth={3}
        lineDashPattern={DASHES}
        zIndex={5}
      />
      <Markers key={pinsKey} groups={groups} here={here} onPressGroup={onPressGroup} />
    </MapView>
  );
};

/** Android's map loses track of children that change while it is out of sight, so it is made afresh on each return. */
const AndroidTileMap = (canvas: CanvasProps): ReactElement | null => {
  const [isFocused, inForeground] = [useIsFocused(), useAppSelector(selectInForeground)];
  return isFocused && inForeground ? <TileMap {...canvas} /> : null;
};

const hasAndroidMapKey = Boolean(Constants.expoConfig?.extra?.hasAndroidMapKey);

/** Null on an Android build with no map key, where react-native-maps would crash. */
export const PlatformMap = Platform.OS !== "android" ? TileMap : hasAndroidMapKey ? AndroidTileMap : null;
