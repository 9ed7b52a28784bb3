import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { selectOffline } from "@/store/sync/syncSlice";
import { Atlas } from "./atlas/Atlas";
import { groupingLevel, pinGrouper, type PinGroup } from "./clusters";
import { MapButtons } from "./MapButtons";
import type { RouteMapProps } from "./mapProps";
import { PlatformMap } from "./PlatformMap";
import { useSteering } from "./useSteering";
import { clearMiddle, viewportFor, ZOOM, zoomedAbout, type Size } from "./viewport";

const SizedMap = ({ size, ...map }: RouteMapProps & { size: Size }): ReactElement => {
  const { line, pins, here, guidedRoute, camera, padding = {}, onPressStop } = map;
  const offline = useAppSelector(selectOffline);
  const steering = useSteering(camera, size, padding);
  const { view, steer } = steering;
  const level = groupingLevel(view.zoom);
  const groupsAt = useMemo(() => pinGrouper(pins), [pins]);
  const groups = useMemo(() => groupsAt(level), [groupsAt, level]);

  const open = (group: PinGroup): void => {
    if (group.pins.length === 1) return onPressStop(group.pins[0].stop.id);
    const fitted = viewportFor({ kind: "fit", around: group.pins.map(({ stop }) => stop) }, size, padding);
    steer(() => zoomedAbout(fitted, Math.max(0, level + 1 - fitted.zoom), clearMiddle(size, padding)));
  };

  const Canvas = (!offline && PlatformMap) || Atlas;
  // The overview joins towns with straight lines, which among streets would cut through buildings.
  const shownLine = line.properties.detailed || view.zoom < ZOOM.streets ? line : null;
  return (
    <>
      <Canvas {...{ view, steer, groups, here, guidedRoute, padding }} line={shownLine} onPressGroup={open} />
      <MapButtons steering={steering} padding={padding} />
    </>
  );
};

/** Fills its parent with the platform's map, or with the drawn atlas where that cannot be shown. */
export const RouteMap = (map: RouteMapProps): ReactElement => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="route-map"
      className="flex-1 overflow-hidden bg-fill"
      // A hidden tab is laid out with no size on the web.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <SizedMap size={size} {...map} />}
    </View>
  );
};
