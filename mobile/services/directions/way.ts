import type { Fix } from "@passport/core/geo/fix";
import { bearingBetween, metresBetween, type Position } from "@passport/core/geo/position";
import { isAtStop } from "@passport/core/guidance/arrival";
import { type Guidance, isNearStart } from "@passport/core/guidance/guidance";
import { type Outlook, outlookOf } from "@passport/core/guidance/outlook";
import type { RouteStep } from "@passport/core/wire/directions";
import type { Stop } from "@passport/core/wire/stops";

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
  | ({ kind: "arrived" } & StraightLine)
  | ({ kind: "straightLine"; reason: NoTurnReason } & StraightLine);

const straightLine = (from: Position, to: Position): StraightLine => ({
  bearing: bearingBetween(from, to),
  distanceM: metresBetween(from, to),
});

export const wayFrom = (fix: Fix, target: Stop, guidance: Guidance | null, reason: NoTurnReason): Way => {
  const outlook = guidance && outlookOf(guidance);
  if (outlook && guidance.status === "onRoute") return { kind: "turn", outlook };
  if (isAtStop(fix, target)) return { kind: "arrived", ...straightLine(fix, target) };
  const departure = guidance?.track.steps[0];
  if (outlook && departure && guidance.status === "joining" && isNearStart(guidance.track, fix)) {
    return { kind: "toStart", outlook, departure, ...straightLine(fix, guidance.track.start) };
  }
  const why = guidance?.status === "arrived" ? "routeEnded" : reason;
  return { kind: "straightLine", reason: why, ...straightLine(fix, target) };
};
