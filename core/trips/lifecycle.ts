import type { Stop } from "../wire/stops";
import type { NewTrip, Trip, TripPatch } from "../wire/trips";
import { isFinalStop } from "./stopOrder";

export const plannedTrip = (body: NewTrip, userId: string, now: string): Trip => ({
  id: body.id,
  userId,
  title: body.title,
  direction: body.direction,
  status: "planning",
  startDate: body.startDate ?? null,
  startedAt: null,
  activatedAt: null,
  endedAt: null,
  currentTargetStopId: null,
  createdAt: body.createdAt ?? now,
});

const started = (trip: Trip, at: string, active: Trip | undefined): Trip[] => {
  const begun: Trip = { ...trip, status: "active", startedAt: trip.startedAt ?? at, activatedAt: at, endedAt: null };
  if (!active || active.id === trip.id) return [begun];
  const otherStartedLater = Date.parse(active.activatedAt ?? at) > Date.parse(at);
  return otherStartedLater ? [{ ...begun, status: "planning" }] : [{ ...active, status: "planning" }, begun];
};

/** The trips that a patch changes, the patched one last. Starting a trip returns the `active` one to planning. */
export const patchedTrips = (trip: Trip, patch: TripPatch, active: Trip | undefined, now: string): Trip[] => {
  const { status, startedAt = now, endedAt = now, ...fields } = patch;
  const edited = { ...trip, ...fields };
  if (status === "active") return started(edited, startedAt, active);
  if (status === undefined || status === trip.status) return [edited];
  if (status === "planning") return [{ ...edited, status, endedAt: null }];
  return [{ ...edited, status, endedAt, currentTargetStopId: null }];
};

/** A detour ends when its stop is stamped or skipped. Returns the same object when nothing changes. */
export const tripLeavingStop = (trip: Trip, stopId: string): Trip =>
  trip.currentTargetStopId === stopId ? { ...trip, currentTargetStopId: null } : trip;

/** The stamp of the final stop completes a trip that has not ended. Returns the same object when nothing changes. */
export const tripAfterStamp = (trip: Trip, stops: readonly Stop[], stopId: string, at: string): Trip =>
  trip.endedAt === null && isFinalStop(stops, trip.direction, stopId)
    ? { ...trip, status: "completed", endedAt: at, currentTargetStopId: null }
    : tripLeavingStop(trip, stopId);
