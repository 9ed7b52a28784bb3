import { trackOf } from "@passport/core/guidance/track";
import type { DirectionsRequest, Route } from "@passport/core/wire/directions";
import type { Answer } from "@/services/backend/answer";
import type { Clock } from "@/services/device/device";
import { type Directions, UNAVAILABLE } from "./directions";

export const DIRECTIONS_TIMEOUT_MS = 8000;

type AskForRoute = (request: DirectionsRequest, signal: AbortSignal) => Promise<Answer<Route>>;

/** Routes from the app's own server. */
export const liveDirections = (ask: AskForRoute, clock: Clock): Directions => ({
  route: async (from, to, style) => {
    const deadline = new AbortController();
    const cancelDeadline = clock.after(DIRECTIONS_TIMEOUT_MS, () => deadline.abort());
    // Only the figures travel, whatever else a fix or a stop carries.
    const request = {
      from: { lat: from.lat, lng: from.lng, heading: from.heading },
      to: { lat: to.lat, lng: to.lng },
      style,
    };
    const answer = await ask(request, deadline.signal);
    cancelDeadline();
    if (answer.kind === "refused" && answer.code === "no_route") return { kind: "noRoute" };
    const track = answer.kind === "ok" ? trackOf(answer.data) : null;
    return track ? { kind: "route", track, source: "live" } : UNAVAILABLE;
  },
});
