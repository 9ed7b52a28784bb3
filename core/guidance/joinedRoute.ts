import type { Route } from "../wire/directions";

/** One route, and then another from where it ends. The second's departure stays, since it may turn the car round. */
export const joinedRoute = (first: Route, second: Route): Route => ({
  distanceM: first.distanceM + second.distanceM,
  durationS: first.durationS + second.durationS,
  style: first.style === second.style ? first.style : "fastest",
  followsLine: first.followsLine && second.followsLine,
  steps: [...first.steps.slice(0, -1), ...second.steps],
});
