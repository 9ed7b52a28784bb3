import { directionsRequest, route } from "@passport/core/wire/directions";
import type { App } from "../../http/createApp";
import { ApiError } from "../../http/errors";
import type { PublicCatalogue } from "../publicCatalogue";
import { type RoutingEngine, RoutingFailure } from "../valhalla/engine";
import { planRoute } from "./planRoute";

/** A coach party of 50, each saving 20 legs as they join one Wi-Fi. */
const ROUTES_PER_MINUTE = 1200;

const REFUSALS = {
  no_route: new ApiError(404, "no_route", "No road route was found between these places."),
  directions_off: new ApiError(503, "directions_off", "Directions are not available just now."),
};

export const directionRoutes = (app: App, engine: RoutingEngine, catalogue: PublicCatalogue): void => {
  app.post(
    "/directions",
    {
      schema: {
        summary: "A route, turn by turn. Nothing is stored",
        body: directionsRequest,
        response: { 200: route },
      },
      config: { rateLimit: { max: ROUTES_PER_MINUTE } },
    },
    async ({ body }) =>
      planRoute(engine, body, await catalogue.line()).catch((error: unknown) => {
        throw error instanceof RoutingFailure ? REFUSALS[error.reason] : error;
      }),
  );
};
