import type { DirectionsRequest, Route } from "@passport/core/wire/directions";
import type { RoutingEngine } from "../valhalla/engine";
import { routeFromOsrm } from "../valhalla/osrmReply";
import { routeQuery } from "./routeQuery";

export const planRoute = async (engine: RoutingEngine, request: DirectionsRequest): Promise<Route> => {
  const style = request.style ?? "oldRoad";
  return routeFromOsrm(await engine.ask("route", routeQuery(request, style === "oldRoad" ? 0 : 0.5)), style);
};
