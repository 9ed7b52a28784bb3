import { STATE_NAMES } from "../catalogue/stateNames";
import type { Badge } from "../wire/badges";
import { ROUTE_STATES } from "../wire/stops";

const counted = (criteria: "stampsN" | "photosN", noun: string, thresholds: number[]): Badge[] =>
  thresholds.map((threshold) => ({
    id: `${noun}s-${threshold}`,
    name: threshold === 1 ? `First ${noun}` : `${threshold} ${noun}s`,
    criteria,
    threshold,
    state: null,
  }));

export const BADGES: readonly Badge[] = [
  { id: "first-stamp", name: "First stamp", criteria: "firstStamp", threshold: 1, state: null },
  ...counted("stampsN", "stamp", [10, 25, 50]),
  ...ROUTE_STATES.map((state): Badge => ({
    id: `state-${state.toLowerCase()}`,
    name: `All of ${STATE_NAMES[state]}`,
    criteria: "stateComplete",
    threshold: 1,
    state,
  })),
  { id: "whole-route", name: "The whole route", criteria: "routeComplete", threshold: 1, state: null },
  ...counted("photosN", "photo", [1, 25, 100]),
];
