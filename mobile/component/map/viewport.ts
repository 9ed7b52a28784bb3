import type { Position } from "@passport/core/geo/position";
import { geoMercator } from "d3-geo";
import type { MapCamera } from "./mapProps";

export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** A window on the world: its size in points, its centre in world units, and a web map's zoom level. */
export interface Viewport extends Size {
  x: number;
  y: number;
  zoom: number;
}

/** The side of the Mercator square in world units, of which one is about 125 m on the route. */
const WORLD = 2 ** 18;
export const ZOOM = { least: 3, most: 18, closestFit: 16.5, streets: 12.5 } as const;

const EQUATOR_M = 40_075_017;
/** They clear the target's pin above and the scale bar and buttons below. A short map has its buttons at the side. */
const FIT_MARGINS = {
  usual: { top: 54, right: 32, bottom: 76, left: 32 },
  short: { top: 48, right: 80, bottom: 16, left: 32 },
};
const LEAST_ROOM = 24;

/** A short map has no scale bar, which would hide too much of it. */
export const isShort = ({ height }: Size): boolean => height < 200;

export const mercator = geoMercator()
  .scale(WORLD / (2 * Math.PI))
  .translate([WORLD / 2, WORLD / 2]);

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export const toWorld = ({ lng, lat }: Position): Point => mercator([lng, clamp(lat, -85, 85)]) ?? [0, 0];

export const toPosition = (point: Point): Position => {
  const [lng, lat] = mercator.invert?.(point) ?? [0, 0];
  return { lat, lng };
};

export const pointsPerUnit = (zoom: number): number => (256 * 2 ** zoom) / WORLD;

export const zoomShowing = (units: number, points: number): number => Math.log2(points / units / pointsPerUnit(0));

export const metresPerPoint = ({ x, y, zoom }: Viewport): number =>
  (EQUATOR_M * Math.cos((toPosition([x, y]).lat * Math.PI) / 180)) / WORLD / pointsPerUnit(zoom);

export const onScreen = (view: Viewport, [x, y]: Point): Point => {
  const scale = pointsPerUnit(view.zoom);
  return [(x - view.x) * scale + view.width / 2, (y - view.y) * scale + view.height / 2];
};

export const underScreen = (view: Viewport, [x, y]: Point): Point => {
  const scale = pointsPerUnit(view.zoom);
  return [(x - view.width / 2) / scale + view.x, (y - view.height / 2) / scale + view.y];
};

export const isInside = ({ width, height }: Size, [x, y]: Point, margin = 0): boolean =>
  x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;

/** The viewport that shows a point of the world at a given spot on the screen. */
const holding = ({ width, height }: Size, zoom: number, [x, y]: Point, spot: Point): Viewport => {
  const allowed = clamp(zoom, ZOOM.least, ZOOM.most);
  const scale = pointsPerUnit(allowed);
  return {
    width,
    height,
    zoom: allowed,
    x: clamp(x - (spot[0] - width / 2) / scale, 0, WORLD),
    y: clamp(y - (spot[1] - height / 2) / scale, 0, WORLD),
  };
};

export const pannedBy = (view: Viewport, [right, down]: Point): Viewport =>
  holding(view, view.zoom, underScreen(view, [0, 0]), [right, down]);

export const zoomedAbout = (view: Viewport, levels: number, spot: Point): Viewport =>
  holding(view, view.zoom + levels, underScreen(view, spot), spot);

export const middleOf = ({ width, height }: Size): Point => [width / 2, height / 2];

export const boundsOf = (points: readonly Point[]): [least: Point, most: Point] => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return [
    [left, top],
    [right, bottom],
  ];
};

const MIDDLE_OF_THE_ROUTE: MapCamera = { kind: "follow", at: { lat: 37, lng: -103 }, zoom: 4 };

export const viewportFor = (camera: MapCamera, size: Size): Viewport => {
  if (camera.kind === "follow") return holding(size, camera.zoom, toWorld(camera.at), middleOf(size));
  if (camera.around.length === 0) return viewportFor(MIDDLE_OF_THE_ROUTE, size);
  const [[left, top], [right, bottom]] = boundsOf(camera.around.map(toWorld));
  const margin = FIT_MARGINS[isShort(size) ? "short" : "usual"];
  const [across, down] = [size.width - margin.left - margin.right, size.height - margin.top - margin.bottom];
  const zoom = Math.min(
    camera.closestZoom ?? ZOOM.closestFit,
    zoomShowing(right - left, Math.max(LEAST_ROOM, across)),
    zoomShowing(bottom - top, Math.max(LEAST_ROOM, down)),
  );
  const middle: Point = [margin.left + across / 2, margin.top + down / 2];
  // In steps, so that fitting a moving traveller does not change the scale at every fix.
  return holding(size, Math.floor(zoom * 8) / 8, [(left + right) / 2, (top + bottom) / 2], middle);
};
