import type { DirectionsRequest, Route } from "@passport/core/wire/directions";
import type { RouteLine } from "@passport/core/wire/stops";
import type { RoutingEngine } from "../valhalla/engine";
import { routeFromOsrm } from "../valhalla/osrmReply";
import { stretchBetween } from "./lineStretch";
import { ACCEPT_MOTORWAYS, AVOID_MOTORWAYS, routeQuery } from "./routeQuery";
import { shapedRoute } from "./shapedRoute";

const BACK_ROADS_LONGER_MOST = 1.6;
const BACK_ROADS_SLACK_M = 8000;

/** The route along the detailed line; failing that, one off the motorways; failing that, the fastest. */
export const planRoute = async (
  engine: RoutingEngine,
  request: DirectionsRequest,
  line?: RouteLine,
): Promise<Route> => {
  const fastest = routeFromOsrm(await engine.ask("route", routeQuery(request, ACCEPT_MOTORWAYS)), "fastest");
  if (request.style === "fastest") return fastest;

  if (line?.properties.detailed) {
    const stretch = stretchBetween(line.geometry.coordinates, request.from, request.to);
    const shaped = await shapedRoute(engine, request, stretch);
    if (shaped) return shaped;
  }

  const backRoads = routeFromOsrm(await engine.ask("route", routeQuery(request, AVOID_MOTORWAYS)), "oldRoad");
  // Where the motorway was laid over the old road, keeping off it can mean a day's drive round.
  const serves = backRoads.distanceM <= fastest.distanceM * BACK_ROADS_LONGER_MOST + BACK_ROADS_SLACK_M;
  return serves ? backRoads : fastest;
};
