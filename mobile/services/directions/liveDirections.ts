import { trackOf } from "@passport/core/guidance/track";
import type { AnonymousClient } from "@/services/anonymous/anonymousClient";
import type { Clock } from "@/services/device/device";
import { type Directions, UNAVAILABLE } from "./directions";

const TIMEOUT_MS = 8000;

/** Routes from the app's own server. */
export const liveDirections = (client: AnonymousClient, clock: Clock): Directions => ({
  route: async (from, to, style) => {
    const deadline = new AbortController();
    const cancelDeadline = clock.after(TIMEOUT_MS, () => deadline.abort());
    const answer = await client.directions({ from, to, style }, deadline.signal);
    cancelDeadline();
    if (answer.kind === "refused" && answer.code === "no_route") return { kind: "noRoute" };
    const track = answer.kind === "ok" ? trackOf(answer.data) : null;
    return track ? { kind: "route", track, source: "live" } : UNAVAILABLE;
  },
});
