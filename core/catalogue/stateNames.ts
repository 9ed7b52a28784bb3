import type { RouteState } from "../wire/stops";

export const STATE_NAMES: Record<RouteState, string> = {
  IL: "Illinois",
  MO: "Missouri",
  KS: "Kansas",
  OK: "Oklahoma",
  TX: "Texas",
  NM: "New Mexico",
  AZ: "Arizona",
  CA: "California",
};
