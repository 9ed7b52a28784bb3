import { z } from "zod";
import { stopId } from "./fields";

export const ROUTE_STATES = ["IL", "MO", "KS", "OK", "TX", "NM", "AZ", "CA"] as const;
export type RouteState = (typeof ROUTE_STATES)[number];

export const STOP_CATEGORIES = ["landmark", "diner", "museum", "motel", "roadside", "townstart", "townend"] as const;
export type StopCategory = (typeof STOP_CATEGORIES)[number];

export const stop = z.object({
  id: stopId,
  name: z.string(),
  town: z.string(),
  state: z.enum(ROUTE_STATES),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  category: z.enum(STOP_CATEGORIES),
  description: z.string(),
  routeMile: z.number(),
  stampArtKey: z.string(),
  timeZone: z.string(),
  /** A retired stop gives no new stamps, and stays in the passports that hold its stamp. */
  retired: z.boolean(),
});
export type Stop = z.infer<typeof stop>;

export const stopList = z.object({ items: z.array(stop) });

export const routeLine = z.object({
  type: z.literal("Feature"),
  /** False for the overview, which joins towns with straight lines and is no guide to streets. */
  properties: z.object({ detailed: z.boolean() }),
  geometry: z.object({
    type: z.literal("LineString"),
    /** Longitude first, from Chicago to Santa Monica. */
    coordinates: z.array(z.tuple([z.number(), z.number()])),
  }),
});
export type RouteLine = z.infer<typeof routeLine>;
