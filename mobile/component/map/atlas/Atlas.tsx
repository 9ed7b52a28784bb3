import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TOUCH_TARGET } from "@/theme/tokens";
import type { CanvasProps } from "../canvasProps";
import { DOT_SIZE, HereDot } from "../HereDot";
import { PinFace, pinFoot, pinLabel } from "../PinFace";
import { isInside, isShort, onScreen, pannedBy, toWorld, zoomedAbout, type Point } from "../viewport";
import { ScaleBar } from "./ScaleBar";
import { Sheet } from "./Sheet";
import { sheetFor } from "./sheetFor";
import { StraightLine } from "./StraightLine";
import { useWheel } from "./useWheel";

/** A browser ends a drag that began on a pin with a click on it. */
const CLICK_AFTER_DRAG_MS = 150;

const at = (x: number, y: number, scale = 1): ViewStyle => ({
  position: "absolute",
  transform: [{ translateX: x }, { translateY: y }, { scale }],
});

/** The map that needs no signal and no key. */
export const Atlas = (canvas: CanvasProps): ReactElement => {
  const { view, steer, line, groups, here, guidedRoute, straightLineTo, onPressGroup } = canvas;
  const { t } = useTranslation("map");
  const surface = useRef<View>(null);
  const draggedAt = useRef(-Infinity);
  const [pinching, setPinching] = useState(false);
  const [drawn, setDrawn] = useState(() => sheetFor(view, null, false));
  const sheet = sheetFor(view, drawn, pinching);
  if (sheet !== drawn) setDrawn(sheet);

  const zoom = (levels: number, spot: Point): void => steer((before) => zoomedAbout(before, levels, spot));
  useWheel(surface, zoom);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => steer((before) => pannedBy(before, [changeX, changeY])))
    .onEnd(() => void (draggedAt.current = performance.now()));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setPinching(true))
    .onChange(({ scaleChange, focalX, focalY }) => zoom(Math.log2(scaleChange), [focalX, focalY]))
    .onFinalize(() => setPinching(false));

  const [sheetX, sheetY] = onScreen(view, [sheet.x, sheet.y]);
  const dot = here && onScreen(view, toWorld(here));
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View ref={surface} testID="atlas" collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            aria-hidden
            style={[
              at(sheetX - sheet.width / 2, sheetY - sheet.height / 2, 2 ** (view.zoom - sheet.zoom)),
              { pointerEvents: "none" },
            ]}
          >
            <Sheet sheet={sheet} line={line} guidedRoute={guidedRoute} groups={groups} />
          </View>
          {here && straightLineTo && <StraightLine view={view} from={here} to={straightLineTo} />}
          {groups.map((group) => {
            const [x, y] = onScreen(view, group.point);
            if (!isInside(view, [x, y], TOUCH_TARGET / 4)) return null;
            return (
              <View key={group.key} style={at(x - TOUCH_TARGET / 2, y - TOUCH_TARGET * pinFoot(group))}>
                <Pressable
                  role="button"
                  aria-label={pinLabel(group, t)}
                  className="active:opacity-60"
                  onPress={() => performance.now() - draggedAt.current > CLICK_AFTER_DRAG_MS && onPressGroup(group)}
                >
                  <PinFace group={group} />
                </Pressable>
              </View>
            );
          })}
          {dot && isInside(view, dot, DOT_SIZE) && (
            <View
              accessible
              role="img"
              aria-label={t("here")}
              style={[at(dot[0] - DOT_SIZE / 2, dot[1] - DOT_SIZE / 2), { pointerEvents: "none" }]}
            >
              <HereDot heading={here.heading} />
            </View>
          )}
        </View>
      </GestureDetector>
      {!isShort(view) && <ScaleBar view={view} />}
    </>
  );
};
