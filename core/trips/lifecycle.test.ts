import { expect, test } from "vitest";
import { BUNDLED_STOPS } from "../catalogue/bundledStops";
import { minute, tripWith } from "../testing/fixtures";
import { patchedTrips, tripAfterStamp, tripLeavingStop } from "./lifecycle";

const active = tripWith({ id: "old", status: "active", startedAt: minute(10), activatedAt: minute(10) });

test("ruling 4: starting a trip returns the active one to planning", () => {
  expect(patchedTrips(tripWith(), { status: "active" }, active, minute(20))).toMatchObject([
    { id: "old", status: "planning", startedAt: minute(10) },
    { id: "trip", status: "active", startedAt: minute(20) },
  ]);
});

test("ruling 4: an earlier start that syncs later does not take over", () => {
  expect(patchedTrips(tripWith(), { status: "active", startedAt: minute(5) }, active, minute(20))).toMatchObject([
    { id: "trip", status: "planning", startedAt: minute(5) },
  ]);
});

test("ruling 5: a reopened trip keeps its first start and loses its end", () => {
  const [ended] = patchedTrips(active, { status: "abandoned" }, active, minute(30));
  expect(ended).toMatchObject({ status: "abandoned", endedAt: minute(30) });
  expect(patchedTrips(ended!, { status: "active" }, undefined, minute(40))).toMatchObject([
    { status: "active", startedAt: minute(10), activatedAt: minute(40), endedAt: null },
  ]);
});

test("only the final stop in the trip's direction completes it", () => {
  const after = (stopId: string, trip = active) => tripAfterStamp(trip, BUNDLED_STOPS, stopId, minute(50));
  expect(after("santa-monica-pier")).toMatchObject({ status: "completed", endedAt: minute(50) });
  expect(after("route-66-begin-sign")).toBe(active);
  expect(after("route-66-begin-sign", { ...active, direction: "WB" }).status).toBe("completed");
  expect(after("santa-monica-pier", { ...active, status: "abandoned", endedAt: minute(30) }).status).toBe("abandoned");
});

test("when the final stop is retired, the one before it completes the trip", () => {
  const stops = BUNDLED_STOPS.map((stop) => ({ ...stop, retired: stop.id === "santa-monica-pier" }));
  expect(tripAfterStamp(active, stops, "mels-drive-in", minute(50)).status).toBe("completed");
});

test("ruling 2: a detour ends at its own stop and no other", () => {
  const detour = { ...active, currentTargetStopId: "pops" };
  expect(tripLeavingStop(detour, "pops").currentTargetStopId).toBeNull();
  expect(tripAfterStamp(detour, BUNDLED_STOPS, "pops", minute(50)).currentTargetStopId).toBeNull();
  expect(tripAfterStamp(detour, BUNDLED_STOPS, "rock-cafe", minute(50)).currentTargetStopId).toBe("pops");
});
