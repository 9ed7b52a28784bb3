import { z } from "zod";

export const position = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

const routeStyle = z.enum(["oldRoad", "fastest"]);
export type RouteStyle = z.infer<typeof routeStyle>;

export const directionsRequest = z.strictObject({
  from: z.strictObject({ ...position, heading: z.number().min(0).max(360).optional() }),
  to: z.strictObject(position),
  style: routeStyle.optional(),
});
export type DirectionsRequest = z.infer<typeof directionsRequest>;

const maneuver = z.enum([
  "depart",
  "straight",
  "slightLeft",
  "left",
  "sharpLeft",
  "slightRight",
  "right",
  "sharpRight",
  "uTurn",
  "keepLeft",
  "keepRight",
  "merge",
  "roundabout",
  "arrive",
]);
export type Maneuver = z.infer<typeof maneuver>;

/** A step starts with its manoeuvre and runs to the next one. */
const routeStep = z.object({
  instruction: z.string(),
  roadName: z.string(),
  maneuver,
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Encoded with six decimals (polyline6). */
  polyline: z.string(),
});
export type RouteStep = z.infer<typeof routeStep>;

export const route = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  style: routeStyle,
  /** True when an old-road route was shaped along the detailed route line. */
  followsLine: z.boolean().optional(),
  steps: z.array(routeStep).min(1),
});
export type Route = z.infer<typeof route>;
