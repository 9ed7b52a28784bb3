import type { Position } from "@passport/core/geo/position";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { mapColors } from "../mapColors";
import { toWorld, type Viewport } from "../viewport";
import { outlineOf, pathOn } from "./outlines";

interface StraightLineProps {
  view: Viewport;
  from: Position;
  to: Position;
}

/** Dashed, so that nobody takes it for a road. It moves with each fix, so it is no part of the sheet. */
export const StraightLine = ({ view, from, to }: StraightLineProps): ReactElement => (
  <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
    <Svg width={view.width} height={view.height}>
      <Path
        testID="straight-line"
        d={pathOn(view, [outlineOf([to, from].map(toWorld))], "lines")}
        stroke={mapColors.guided}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[3, 7]}
      />
    </Svg>
  </View>
);
