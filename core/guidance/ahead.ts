import CheapRuler from "cheap-ruler";
import { METRES_PER_MILE } from "../geo/distanceText";
import { metresBetween, type Position } from "../geo/position";
import { type ItineraryStop, pendingStops } from "../trips/itinerary";
import type { Stop } from "../wire/stops";

export interface Leg {
  from: Stop;
  to: Stop;
}

const SAVED_AHEAD_MILES = 300;

export const legMiles = ({ from, to }: Leg): number => Math.abs(to.routeMile - from.routeMile);

/** The target, then the pending stops in the order that they will follow it. */
const stopsFrom = (itinerary: readonly ItineraryStop[], target: Stop): Stop[] => {
  const pending = pendingStops(itinerary);
  if (pending[0]?.id === target.id) return pending;
  const beyond = itinerary.slice(itinerary.findIndex(({ stop }) => stop.id === target.id) + 1);
  return [target, ...beyond.filter(({ state }) => state === "pending").map(({ stop }) => stop)];
};

/** The drives from stop to stop that start within 300 miles beyond the target. */
export const legsAhead = (itinerary: readonly ItineraryStop[], target: Stop): Leg[] => {
  const legs: Leg[] = [];
  let [from, miles] = [target, 0];
  for (const to of stopsFrom(itinerary, target).slice(1)) {
    if (miles >= SAVED_AHEAD_MILES) break;
    legs.push({ from, to });
    [from, miles] = [to, miles + legMiles({ from, to })];
  }
  return legs;
};

/** Farther than this from the line of stops, a traveller is not on the trip yet. */
const NEAR_ROUTE_M = 50_000;
const WELL_BEHIND_M = 5 * METRES_PER_MILE;
const STILL_HERE_M = METRES_PER_MILE;

/** The pending stops from the target up to where the traveller is, once the target is well behind. */
export const stopsLeftBehind = (itinerary: readonly ItineraryStop[], target: Stop, position: Position): Stop[] => {
  if (itinerary.length < 2 || metresBetween(position, target) < WELL_BEHIND_M) return [];
  const line = itinerary.map(({ stop }): [number, number] => [stop.lng, stop.lat]);
  const { point, index } = new CheapRuler(position.lat).pointOnLine(line, [position.lng, position.lat]);
  if (metresBetween(position, { lng: point[0], lat: point[1] }) > NEAR_ROUTE_M) return [];
  const targetIndex = itinerary.findIndex(({ stop }) => stop.id === target.id);
  // With nothing pending beyond it and a stamp there, the traveller is going back for the target on purpose.
  const beyond = new Set(itinerary.slice(targetIndex + 1).map(({ state }) => state));
  if (beyond.has("visited") && !beyond.has("pending")) return [];
  return itinerary
    .slice(targetIndex, index + 1)
    .filter(({ state, stop }) => state === "pending" && metresBetween(position, stop) > STILL_HERE_M)
    .map(({ stop }) => stop);
};
