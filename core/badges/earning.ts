import type { Badge, UserBadge } from "../wire/badges";
import type { Stop } from "../wire/stops";
import type { Visit } from "../wire/visits";
import { BADGES } from "./badgeList";

type Stamp = Pick<Visit, "tripId" | "stopId" | "checkedInAt">;

/** Times are UTC with milliseconds, so that they sort as text. A caller may leave out the kind of act that did not change. */
export interface Deeds {
  visits?: readonly Stamp[];
  photoTimes?: readonly string[];
}

const byTime = (a: Stamp, b: Stamp): number =>
  a.checkedInAt < b.checkedInAt ? -1 : Number(a.checkedInAt > b.checkedInAt);

const firstStampTimes = (inTimeOrder: readonly Stamp[]): string[] => {
  const firstAt = new Map<string, string>();
  for (const { stopId, checkedInAt } of inTimeOrder) if (!firstAt.has(stopId)) firstAt.set(stopId, checkedInAt);
  return [...firstAt.values()];
};

const whenOneTripHadAll = (inTimeOrder: readonly Stamp[], wanted: readonly Stop[]): string | undefined => {
  if (inTimeOrder.length < wanted.length) return undefined;
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const countByTrip = new Map<string, number>();
  return inTimeOrder.find(({ tripId, stopId }) => {
    if (!wantedIds.has(stopId)) return false;
    const count = (countByTrip.get(tripId) ?? 0) + 1;
    countByTrip.set(tripId, count);
    return count === wantedIds.size;
  })?.checkedInAt;
};

/**
 * The badges that these deeds earn and that are not yet held, each dated by the act that earned it.
 * A held badge is never taken back, but an earlier act that syncs late moves its date back.
 */
export const badgesToAward = (deeds: Deeds, stops: readonly Stop[], held: readonly UserBadge[]): UserBadge[] => {
  const stamps = [...(deeds.visits ?? [])].sort(byTime);
  const stampTimes = firstStampTimes(stamps);
  const photoTimes = [...(deeds.photoTimes ?? [])].sort();
  const openStops = stops.filter(({ retired }) => !retired);

  const earnedAtOf = ({ criteria, threshold, state }: Badge): string | undefined => {
    if (criteria === "photosN") return photoTimes[threshold - 1];
    if (criteria === "firstStamp" || criteria === "stampsN") return stampTimes[threshold - 1];
    return whenOneTripHadAll(stamps, state ? openStops.filter((stop) => stop.state === state) : openStops);
  };

  const heldSince = new Map(held.map(({ badgeId, earnedAt }) => [badgeId, earnedAt]));
  return BADGES.flatMap((badge) => {
    const [earnedAt, since] = [earnedAtOf(badge), heldSince.get(badge.id)];
    return earnedAt && (!since || earnedAt < since) ? [{ badgeId: badge.id, earnedAt }] : [];
  });
};
