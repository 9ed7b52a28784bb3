import type { DirectionsRequest } from "@passport/core/wire/directions";

/** Left alone, Valhalla starts or ends a route at any road within 35 km, such as the edge of its data. */
const ROAD_WITHIN_M = 1000;
/** A heading only chooses among the roads within this radius, such as the two sides of a divided highway. */
const FIX_ERROR_M = 30;

/** Values of Valhalla's `use_highways`: its strongest dislike, and its default. */
export const AVOID_MOTORWAYS = 0;
export const ACCEPT_MOTORWAYS = 0.5;

export const routeQuery = (
  { from, to }: DirectionsRequest,
  motorwayLiking: number,
  through: object[] = [],
): object => ({
  locations: [
    {
      lat: from.lat,
      lon: from.lng,
      search_cutoff: ROAD_WITHIN_M,
      ...(from.heading !== undefined && { heading: Math.round(from.heading) % 360, radius: FIX_ERROR_M }),
    },
    ...through,
    { lat: to.lat, lon: to.lng, search_cutoff: ROAD_WITHIN_M },
  ],
  costing: "auto",
  // Chicago's drawbridges are mapped with gates, which would send every route round the river.
  costing_options: { auto: { use_highways: motorwayLiking, gate_cost: 0, gate_penalty: 0, exclude_unpaved: true } },
  format: "osrm",
  language: "en-US",
});
