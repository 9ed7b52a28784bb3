import type { Position } from "@passport/core/geo/position";
import type { Track } from "@passport/core/guidance/track";
import type { DirectionsRequest, RouteStyle } from "@passport/core/wire/directions";

export type RouteSource = "live" | "saved" | "fixed";

export type DirectionsAnswer =
  /** The steps, already checked and measured. */
  | { kind: "route"; track: Track; source: RouteSource }
  /** "noRoute" is about these two places. "unavailable" is an error, a timeout, or an answer that is no route. */
  | { kind: "noRoute" | "unavailable" };

export interface Directions {
  /** Never throws. */
  route(from: DirectionsRequest["from"], to: Position, style?: RouteStyle): Promise<DirectionsAnswer>;
}

export const UNAVAILABLE: DirectionsAnswer = { kind: "unavailable" };
