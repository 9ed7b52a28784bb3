import { bearingBetween, metresBetween, type Position } from "@passport/core/geo/position";
import { type Guidance, isNearStart } from "@passport/core/guidance/guidance";
import { type Outlook, outlookOf } from "@passport/core/guidance/outlook";
import type { RouteStep } from "@passport/core/wire/directions";

interface StraightLine {
  bearing: number;
  distanceM: number;
}

/** Why there is no turn to show. */
export type NoTurnReason = "finding" | "unavailable" | "offRoute" | "routeEnded" | "weakSignal";

/** What Road Trip Mode tells the traveller to do. */
export type Way =
  | { kind: "turn"; outlook: Outlook }
  | ({ kind: "toStart"; outlook: Outlook; departure: RouteStep } & StraightLine)
  | ({ kind: "straightLine"; reason: NoTurnReason } & StraightLine);

const straightLine = (from: Position, to: Position): StraightLine => ({
  bearing: bearingBetween(from, to),
  distanceM: metresBetween(from, to),
});

export const wayFrom = (position: Position, target: Position, guidance: Guidance | null, reason: NoTurnReason): Way => {
  const outlook = guidance && outlookOf(guidance);
  if (outlook && guidance.status === "onRoute") return { kind: "turn", outlook };
  const departure = guidance?.track.steps[0];
  if (outlook && departure && guidance.status === "joining" && isNearStart(guidance.track, position)) {
    return { kind: "toStart", outlook, departure, ...straightLine(position, guidance.track.start) };
  }
  const why = guidance?.status === "arrived" ? "routeEnded" : reason;
  return { kind: "straightLine", reason: why, ...straightLine(position, target) };
};
