import type { Position } from "@passport/core/geo/position";
import type { RouteLine, Stop } from "@passport/core/wire/stops";

export type PinState = "stamped" | "skipped" | "pending" | "target";

export interface MapPin {
  stop: Stop;
  state: PinState;
}

export interface Traveller extends Position {
  heading: number | null;
}

/** Compared by value. Moving the map by hand suspends it, until its `kind` changes or the traveller recentres. */
export type MapCamera =
  { kind: "fit"; around: readonly Position[]; closestZoom?: number } | { kind: "follow"; at: Position; zoom: number };

/** `line`, `pins` and `guidedRoute` are redrawn when their identity changes, so memoise them. */
export interface RouteMapProps {
  line: RouteLine;
  pins: readonly MapPin[];
  here: Traveller | null;
  guidedRoute?: readonly Position[] | null;
  /** Where there are no turns to follow, a dashed line is drawn from `here` to this place. */
  straightLineTo?: Position | null;
  camera: MapCamera;
  onPressStop: (stopId: string) => void;
}
