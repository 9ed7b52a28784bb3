import type { ItineraryStop } from "./itinerary";

export interface Progress {
  stamps: number;
  total: number;
  /** From 0 to 1. */
  share: number;
  milesCovered: number;
}

export const progressOf = (itinerary: readonly ItineraryStop<unknown>[]): Progress => {
  const miles = itinerary.filter(({ state }) => state === "visited").map(({ stop }) => stop.routeMile);
  return {
    stamps: miles.length,
    total: itinerary.length,
    share: miles.length / Math.max(1, itinerary.length),
    // The spans between consecutive stamps in trip order add up to the span from the first to the last.
    milesCovered: Math.abs((miles.at(-1) ?? 0) - (miles[0] ?? 0)),
  };
};
