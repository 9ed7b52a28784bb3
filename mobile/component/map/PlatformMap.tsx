import type { Position } from "@passport/core/geo/position";
import { dequal } from "dequal";
import Constants from "expo-constants";
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline, type Details, type LatLng, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { colors, TOUCH_TARGET } from "@/theme/tokens";
import type { CanvasProps } from "./canvasProps";
import { HereDot } from "./HereDot";
import { mapColors } from "./mapColors";
import { PinFace, pinFoot, pinLabel } from "./PinFace";
import { regionOf, viewportOf } from "./region";

const GLIDE_MS = 500;
const HEADING_STEP = 15;
const DASHES = [6, 8];

const latLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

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
  const { t } = useTranslation("map");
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

  const highway = useMemo(() => line?.geometry.coordinates.map(([lng, lat]) => latLng({ lat, lng })), [line]);
  const guided = useMemo(() => guidedRoute?.map(latLng), [guidedRoute]);
  const heading = here?.heading == null ? null : Math.round(here.heading / HEADING_STEP) * HEADING_STEP;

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
      {highway && <Road coordinates={highway} color={colors.primary} edge={colors.title} zIndex={1} />}
      {guided && <Road coordinates={guided} color={mapColors.guided} edge={mapColors.guidedEdge} zIndex={3} />}
      {here && straightLineTo && (
        <Polyline
          coordinates={[here, straightLineTo].map(latLng)}
          strokeColor={mapColors.guided}
          strokeWidth={3}
          lineDashPattern={DASHES}
          zIndex={5}
        />
      )}
      {/* A marker is drawn once, so its key changes with whatever it shows. */}
      {groups.map((group, index) => (
        <Marker
          key={group.key}
          coordinate={latLng(group.position)}
          anchor={{ x: 0.5, y: pinFoot(group) }}
          centerOffset={{ x: 0, y: (0.5 - pinFoot(group)) * TOUCH_TARGET }}
          zIndex={index}
          tracksViewChanges={false}
          accessibilityLabel={pinLabel(group, t)}
          onPress={() => onPressGroup(group)}
        >
          <PinFace group={group} />
        </Marker>
      ))}
      {here && (
        <Marker
          key={`here ${heading}`}
          coordinate={latLng(here)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={groups.length}
          tracksViewChanges={false}
          accessibilityLabel={t("here")}
        >
          <HereDot heading={heading} />
        </Marker>
      )}
    </MapView>
  );
};

/** Null on an Android build with no map key, where react-native-maps would crash. */
export const PlatformMap = Platform.OS === "android" && !Constants.expoConfig?.extra?.hasAndroidMapKey ? null : TileMap;
