import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "@/theme/tokens";
import { mapColors } from "./mapColors";

export const DOT_SIZE = 44;

/** A dot, or an arrow where the heading is known. North is always up. */
export const HereDot = ({ heading }: { heading: number | null }): ReactElement => (
  <Svg width={DOT_SIZE} height={DOT_SIZE} viewBox="-22 -22 44 44">
    <Circle r={21} fill={mapColors.guided} fillOpacity={0.18} />
    <Circle r={heading === null ? 8 : 14} fill={mapColors.guided} stroke={colors.page} strokeWidth={3} />
    {heading !== null && <Path d="M0-9L7 7L0 3.5L-7 7Z" fill={colors.page} transform={`rotate(${heading})`} />}
  </Svg>
);
