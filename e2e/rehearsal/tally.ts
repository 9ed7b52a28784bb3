import type { Call } from "./plans";
import type { Road, RoadStop } from "./road";

// The rules are written again here on purpose: an expected figure from the product's code would agree with its faults.

export const entryAt = (stop: RoadStop) => ({
  title: `Mile ${stop.mile}`,
  body: `We pulled in at ${stop.name}, and stayed longer than we meant to.`,
  stopId: stop.id,
});

/** Each picture of the trip has a size of its own, by which it is known wherever it turns up. */
export const picturesAt = ({ stop, photos = 0, secondPhonePhotos = 0 }: Call) =>
  Array.from({ length: photos + secondPhonePhotos }, (_, index) => ({ width: 100 + stop, height: 80 + index }));

const milesText = (miles: number) =>
  miles.toLocaleString("en-US", {
    maximumFractionDigits: miles < 10 ? 1 : 0,
    minimumFractionDigits: +(miles > 0 && miles < 10),
  });

/** What the account must hold after these calls. */
export const tallyOf = (calls: Call[], road: Road) => {
  const stamped = road.stops.filter((_, index) => calls.some(({ stop, act }) => stop === index + 1 && act !== "skip"));
  const miles = stamped.slice(1).reduce((sum, stop, index) => sum + stop.mile - stamped[index]!.mile, 0);
  const photos = calls.flatMap((call) =>
    picturesAt(call).map((size) => ({ stopId: road.stop(call.stop).id, ...size })),
  );
  const unfinishedStates = new Set(road.stops.filter((stop) => !stamped.includes(stop)).map(({ state }) => state));
  const finishedStates = [...new Set(stamped.map(({ state }) => state))].filter(
    (state) => !unfinishedStates.has(state),
  );
  const badges = [
    ...(stamped.length > 0 ? ["first-stamp"] : []),
    ...[10, 25, 50].filter((count) => stamped.length >= count).map((count) => `stamps-${count}`),
    ...finishedStates.map((state) => `state-${state.toLowerCase()}`),
    ...(unfinishedStates.size === 0 ? ["whole-route"] : []),
    ...[1, 25, 100].filter((count) => photos.length >= count).map((count) => `photos-${count}`),
  ];
  const furthest = Math.max(...calls.map(({ stop }) => stop));
  return {
    stamps: stamped.map(({ id }) => id),
    skipped: road.stops.slice(0, furthest).flatMap((stop) => (stamped.includes(stop) ? [] : [stop.id])),
    isComplete: stamped.includes(road.stops.at(-1)!),
    miles,
    milesText: milesText(miles),
    badges,
    photos,
    entries: calls.filter(({ entry }) => entry).map(({ stop }) => entryAt(road.stop(stop))),
  };
};

export type Tally = ReturnType<typeof tallyOf>;
