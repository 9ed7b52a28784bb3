import { dateAtStop } from "@passport/core/catalogue/dateAtStop";
import { format, parseISO } from "date-fns";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { colors } from "@/theme/tokens";
import { Drawing } from "../art/Drawing";
import type { Mark, Palette } from "../art/marks";
import { STATE_INKS, UNSTAMPED } from "../art/palettes";
import type { Slot } from "./frames";
import { SlotText } from "./SlotText";
import { stampDesignOf, type StampedStop } from "./stampDesign";

export interface StampProps {
  stop: StampedStop;
  size: number;
  /** The instant of the check-in, or null for the faint outline of a stamp not yet earned. */
  stampedAt: string | null;
}

const FAINT: Palette = { ink: UNSTAMPED.outline, tint: colors.page, wash: colors.page, paper: colors.page };

const outlined = (mark: Mark): Mark => ({ ...mark, fill: mark.fill && "paper", stroke: "ink", width: 1.5 });

/** A picture only: whatever holds it names the stop and its state for a screen reader. */
export const Stamp = memo(function Stamp({ stop, size, stampedAt }: StampProps): ReactElement {
  const { frame, motif, wear, tilt } = stampDesignOf(stop);
  const palette = stampedAt ? STATE_INKS[stop.state] : FAINT;
  const marks = stampedAt
    ? [...frame.paper, ...frame.backdrop, ...motif, ...frame.trim, wear]
    : [...frame.paper, ...motif, ...frame.trim].map(outlined);
  const lettered = (text: string, slot: Slot): ReactElement => {
    const ink = slot.reversed ? palette.paper : palette.ink;
    return <SlotText text={text} slot={slot} color={stampedAt ? ink : UNSTAMPED.lettering} />;
  };
  return (
    <View aria-hidden testID={`stamp-${stop.id}`} style={{ width: size, height: size, pointerEvents: "none" }}>
      <Svg width={size} height={size} viewBox="-4 -4 208 208">
        <G transform={`rotate(${stampedAt ? tilt : 0} 100 100)`}>
          <Drawing marks={marks} palette={palette} />
          {lettered(stop.name, frame.name)}
          {lettered(`${stop.town}, ${stop.state}`, frame.town)}
          {stampedAt && lettered(format(parseISO(dateAtStop(stampedAt, stop)), "MMM d yyyy"), frame.date)}
        </G>
      </Svg>
    </View>
  );
});
