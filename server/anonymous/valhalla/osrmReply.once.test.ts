import { route } from "@passport/core/wire/directions";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { lacksOutsideData, outsideData } from "../../testing/needs";
import { routeFromOsrm } from "./osrmReply";

const recorded = (name: string) =>
  routeFromOsrm(JSON.parse(readFileSync(outsideData("routes", `ferrostar-valhalla_${name}.json`), "utf8")), "fastest");

describe.skipIf(lacksOutsideData())("recorded replies", () => {
  test("ramps, forks and turns keep their side, and a road with no name goes by its number", () => {
    const { steps } = route.parse(recorded("extended_osrm_response"));
    expect(steps.map((step) => `${step.maneuver} ${step.roadName}`.trim())).toEqual([
      "depart",
      "right John F. Kennedy Boulevard",
      "slightLeft",
      "keepRight NJ 495",
      "slightRight Tonnelle Avenue",
      "slightRight 29th Street",
      "right Dell Avenue",
      "arrive Dell Avenue",
    ]);
  });

  test("two legs become one route with one departure and one arrival", () => {
    const { steps, distanceM } = recorded("osrm_with_roundabouts");
    const maneuvers = steps.map((step) => step.maneuver);
    expect([maneuvers.lastIndexOf("depart"), maneuvers.indexOf("arrive")]).toEqual([0, steps.length - 1]);
    expect(maneuvers).toEqual(expect.arrayContaining(["roundabout", "uTurn"]));
    expect(steps.reduce((sum, step) => sum + step.distanceM, 0)).toBeCloseTo(distanceM, -1);
  });
});

test.each([
  [{ routes: [] }, "no_route"],
  [{ routes: [{ distance: 1, duration: 1, geometry: "", legs: [{ steps: [] }] }] }, "directions_off"],
  ["<html>", "directions_off"],
  [null, "directions_off"],
])("the reply %j is the failure %s", (reply, reason) => {
  expect(() => routeFromOsrm(reply, "oldRoad")).toThrow(reason);
});
