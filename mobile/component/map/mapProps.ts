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
export type MapCamera = { kind: "fit"; around: readonly Position[] } | { kind: "follow"; at: Position; zoom: number };

/** Points of each edge that overlays cover. The camera and the map's own buttons keep clear of them. */
export type MapPadding = Partial<Record<"top" | "right" | "bottom" | "left", number>>;

/** `line`, `pins` and `guidedRoute` are redrawn when their identity changes, so memoise them. */
export interface RouteMapProps {
  line: RouteLine;
  pins: readonly MapPin[];
  here: Traveller | null;
  guidedRoute?: readonly Position[] | null;
  camera: MapCamera;
  padding?: MapPadding;
  onPressStop: (stopId: string) => void;
}
