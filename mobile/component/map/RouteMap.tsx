import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { radii } from "@/theme/tokens";
import { Atlas } from "./atlas/Atlas";
import { groupingLevel, pinGrouper, type PinGroup } from "./clusters";
import { MapButtons } from "./MapButtons";
import type { RouteMapProps } from "./mapProps";
import { PlatformMap } from "./PlatformMap";
import { useHasPlatformMap } from "./useHasPlatformMap";
import { useSteering } from "./useSteering";
import { middleOf, viewportFor, ZOOM, zoomedAbout, type Size } from "./viewport";

const SizedMap = ({
  size,
  line,
  pins,
  camera,
  onPressStop,
  ...marks
}: RouteMapProps & { size: Size }): ReactElement => {
  const hasPlatformMap = useHasPlatformMap();
  const steering = useSteering(camera, size);
  const { view, steer } = steering;
  const level = groupingLevel(view.zoom);
  const groupsAt = useMemo(() => pinGrouper(pins), [pins]);
  const groups = useMemo(() => groupsAt(level), [groupsAt, level]);

  const open = (group: PinGroup): void => {
    if (group.pins.length === 1) return onPressStop(group.pins[0].stop.id);
    const fitted = viewportFor({ kind: "fit", around: group.pins.map(({ stop }) => stop) }, size);
    steer(() => zoomedAbout(fitted, Math.max(0, level + 1 - fitted.zoom), middleOf(size)));
  };

  const Canvas = (hasPlatformMap && PlatformMap) || Atlas;
  // The overview joins towns with straight lines, which among streets would cut through buildings.
  const shownLine = line.properties.detailed || view.zoom < ZOOM.streets ? line : null;
  return (
    <>
      <Canvas {...{ view, steer, groups }} {...marks} line={shownLine} onPressGroup={open} />
      <MapButtons steering={steering} />
    </>
  );
};

/**
 * Fills the room above a sheet with the platform's map, or with the drawn atlas where that cannot be shown. Only the
 * atlas's overhang reaches under the sheet's round corners, so nothing covers a platform map's credit.
 */
export const RouteMap = (map: RouteMapProps): ReactElement => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View className="flex-1 overflow-hidden bg-fill" style={{ marginBottom: -radii.sheet, paddingBottom: radii.sheet }}>
      <View
        testID="route-map"
        className="flex-1"
        // A hidden tab is laid out with no size on the web.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && <SizedMap size={size} {...map} />}
      </View>
    </View>
  );
};
