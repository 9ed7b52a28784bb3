import { randomUUID } from "node:crypto";
import { BUNDLED_STOPS } from "@passport/core/catalogue/bundledStops";
import { inTripOrder } from "@passport/core/trips/stopOrder";
import type { Traveler } from "./testServer";

/** From Chicago. */
export const STOPS = inTripOrder(BUNDLED_STOPS, "EB");

export const stopAt = (index: number): string => STOPS.at(index)!.id;

/** Creates and starts a trip, and gives its id. */
export const startTrip = async (traveler: Traveler, direction = "EB"): Promise<string> => {
  const id = randomUUID();
  await traveler.post("/trips", { id, title: "The long way", direction });
  await traveler.patch(`/trips/${id}`, { status: "active" });
  return id;
};

/** The body of a check-in that passes. */
export const visitBody = (tripId: string, stopId: string, changes: object = {}) => ({
  id: randomUUID(),
  tripId,
  stopId,
  checkedInAt: new Date().toISOString(),
  distanceM: 50,
  accuracyM: 20,
  fixAgeMs: 1000,
  ...changes,
});

export const stamp = (traveler: Traveler, tripId: string, stopId: string, changes?: object) =>
  traveler.post("/visits", visitBody(tripId, stopId, changes));
