import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { outsideData } from "../../testing/needs";
import {
  at,
  buildMadeUpRoads,
  eastward,
  lineThrough,
  motorway,
  road,
  shareAlong,
  type Spot,
} from "../testing/madeUpRoads";
import { cachedRoads, lacksRoads, lacksValhalla } from "../testing/roads";
import { type RoutingEngine, RoutingFailure } from "../valhalla/engine";
import { localEngine } from "../valhalla/localEngine";
import { planRoute } from "./planRoute";

// Four separate little worlds, one above the other.
const [BESIDE, BROKEN, TOWN, PAVED_OVER] = [0, 20_000, 40_000, 60_000];
const EXITS = [0, 10_000, 20_000, 30_000, 40_000];
const TOWN_LOOP: Spot[] = [[5000, TOWN], ...eastward(6000, 14_000, TOWN + 2000), [15_000, TOWN]];

describe.skipIf(lacksValhalla())("on made-up roads", () => {
  let dataDir: string;
  let engine: RoutingEngine;

  beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), "roads-"));
    await buildMadeUpRoads(dataDir, [
      ...motorway(40_000, BESIDE, EXITS),
      road("Old Road", eastward(0, 40_000, BESIDE + 45)),

      ...motorway(40_000, BROKEN, EXITS),
      road("Old Road", eastward(0, 23_000, BROKEN + 45)),
      road("Old Road", eastward(30_000, 40_000, BROKEN + 45)),

      road("Bypass", eastward(0, 20_000, TOWN), "primary"),
      road("Main Street", TOWN_LOOP),
      road("Farm Lane", [
        [10_000, TOWN],
        [10_000, TOWN - 1500],
        [10_500, TOWN - 1500],
        [12_000, TOWN - 1500],
      ]),

      ...motorway(20_000, PAVED_OVER, [0, 20_000]),
      road("Long Way Round", [
        [0, PAVED_OVER + 45],
        [0, 72_000],
        [20_000, 72_000],
        [20_000, PAVED_OVER + 45],
      ]),
    ]);
    engine = localEngine(dataDir);
  });

  afterAll(async () => {
    engine.close();
    await rm(dataDir, { recursive: true });
  });

  const across = (north: number, lengthM = 40_000) => ({ from: at([0, north]), to: at([lengthM, north]) });

  test("Fastest takes the motorway", async () => {
    const route = await planRoute(engine, { ...across(45), style: "fastest" });
    expect(route.style).toBe("fastest");
    expect(shareAlong(route, 45)).toBeLessThan(0.1);
  });

  test("by default the route keeps to the old road 45 m beside the motorway", async () => {
    const route = await planRoute(engine, across(45));
    expect(route.style).toBe("oldRoad");
    expect(route.followsLine).toBeUndefined();
    expect(shareAlong(route, 45)).toBe(1);
  });

  test.each([
    ["exactly on it", 45],
    ["60 m off, between the motorway's carriageways", -15],
    ["60 m off, away from the motorway", 105],
  ])("it keeps to the old road, both ways, with a line %s", async (_, north) => {
    const { from, to } = across(45);
    for (const request of [
      { from, to },
      { from: to, to: from },
    ]) {
      const route = await planRoute(engine, request, lineThrough(eastward(0, 40_000, north)));
      expect(route).toMatchObject({ style: "oldRoad", followsLine: true });
      expect(shareAlong(route, 45)).toBe(1);
      expect(route.distanceM).toBeCloseTo(40_000, -3);
      expect(route.steps.map((step) => step.maneuver)).toEqual(["depart", "arrive"]);
    }
  });

  test("where the old road comes to a dead end, the route takes the motorway for that gap only", async () => {
    const route = await planRoute(engine, across(BROKEN + 45), lineThrough(eastward(0, 40_000, BROKEN + 45)));
    expect(route.distanceM).toBeLessThan(40_600);
    expect(shareAlong(route, BROKEN + 45)).toBeCloseTo(0.75, 1);
    expect(route.steps.map((step) => step.maneuver)).not.toContain("uTurn");
  });

  test("a detailed line takes the route through the town that the bypass misses, and an overview does not", async () => {
    const spots: Spot[] = [[0, TOWN], ...TOWN_LOOP, [20_000, TOWN]];
    const roadsOn = async (detailed: boolean) =>
      (await planRoute(engine, across(TOWN, 20_000), lineThrough(spots, detailed))).steps.map((step) => step.roadName);
    expect(await roadsOn(true)).toContain("Main Street");
    expect(await roadsOn(false)).not.toContain("Main Street");
  });

  test("a line that strays down a dead end does not send the traveller there and back", async () => {
    const strays: Spot[] = [
      [0, TOWN],
      [10_000, TOWN],
      [10_000, TOWN - 1500],
      [12_000, TOWN - 1500],
      [12_000, TOWN],
      [20_000, TOWN],
    ];
    const route = await planRoute(engine, across(TOWN, 20_000), lineThrough(strays));
    expect(shareAlong(route, TOWN)).toBe(1);
    expect(route.distanceM).toBeCloseTo(20_000, -3);
  });

  test("an engine that fails on every route through waypoints still gives one off the motorways", async () => {
    const ask: RoutingEngine["ask"] = (action, query) =>
      action === "route" && JSON.stringify(query).includes("through")
        ? Promise.reject(new RoutingFailure("directions_off"))
        : engine.ask(action, query);
    const route = await planRoute({ ...engine, ask }, across(45), lineThrough(eastward(0, 40_000, 45)));
    expect([route.followsLine, shareAlong(route, 45)]).toEqual([undefined, 1]);
  });

  test("a line far from every road is ignored", async () => {
    const route = await planRoute(engine, across(45), lineThrough(eastward(0, 40_000, 3000)));
    expect(route.followsLine).toBeUndefined();
    expect(shareAlong(route, 45)).toBe(1);
  });

  test("where only the motorway serves, the answer is the fastest route and says so", async () => {
    const route = await planRoute(engine, across(PAVED_OVER + 45, 20_000));
    expect(route.style).toBe("fastest");
    expect(route.distanceM).toBeLessThan(21_000);
  });

  test("a heading picks the carriageway", async () => {
    const between = at([15_000, -10]);
    const lengthHeading = async (heading: number) =>
      (await planRoute(engine, { from: { ...between, heading }, to: at([20_000, 45]), style: "fastest" })).distanceM;
    expect(await lengthHeading(90)).toBeLessThan(5500);
    expect(await lengthHeading(270)).toBeGreaterThan(15_000);
  });

  test("an end more than a kilometre from any road has no route", async () => {
    await expect(planRoute(engine, { from: at([0, 45]), to: at([40_000, 2500]) })).rejects.toThrow("no_route");
  });
});

describe.skipIf(lacksRoads())("on the outside data", () => {
  test("the Begin Sign to Willis Tower has named turns, and Lou Mitchell's is reached over the drawbridge", async () => {
    const engine = localEngine(await cachedRoads());
    const from = { lat: 41.87956, lng: -87.62445 };
    const toTower = await planRoute(engine, { from, to: { lat: 41.8789, lng: -87.6358 } });
    const overRiver = await planRoute(engine, { from, to: { lat: 41.87791, lng: -87.64193 } });
    engine.close();
    expect(toTower.steps.length).toBeGreaterThan(2);
    expect(toTower.steps.slice(1, -1).every((step) => step.instruction.includes(step.roadName) && step.roadName)).toBe(
      true,
    );
    expect(overRiver.distanceM).toBeLessThan(2100);
  });

  test("a long leg follows the real line in both directions, as does one with a marker at a junction", async () => {
    const engine = localEngine(await cachedRoads("wholeLine"));
    const file = JSON.parse(await readFile(outsideData("route66-line.geojson"), "utf8"));
    const line = { ...lineThrough([]), geometry: (file.features?.[0] ?? file).geometry };
    const [joliet, dwight] = [
      { lat: 41.52899, lng: -88.083 },
      { lat: 41.0942, lng: -88.4406 },
    ];
    const routes = [
      await planRoute(engine, { from: joliet, to: dwight }, line),
      await planRoute(engine, { from: dwight, to: joliet }, line),
    ];
    const inTheOzarks = {
      from: { lat: 38.17147837236131, lng: -91.21453689138785 },
      to: { lat: 38.03696689353566, lng: -91.51663366828376 },
    };
    expect((await planRoute(engine, inTheOzarks, line).finally(engine.close)).followsLine).toBe(true);
    for (const route of routes) {
      expect(route.followsLine).toBe(true);
      expect(route.distanceM / 1609.344).toBeCloseTo(81.5 - 41.4, 0);
    }
  });
});
