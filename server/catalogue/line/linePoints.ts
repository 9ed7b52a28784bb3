import { metresBetween, type Position } from "@passport/core/geo/position";

/** Longitude first, as in GeoJSON. */
export type Point = [lng: number, lat: number];

const positionOf = ([lng, lat]: Point): Position => ({ lat, lng });

export const metresApart = (from: Point, to: Point): number => metresBetween(positionOf(from), positionOf(to));

export const lengthOf = (line: readonly Point[]): number =>
  line.reduce((sum, point, index) => sum + metresApart(line[index - 1] ?? point, point), 0);

const METRES_PER_DEGREE = 111_195;
const EASTWARD_SHRINK = Math.cos((38 * Math.PI) / 180);

/** Metres on a flat map, true to within a tenth between Chicago and Santa Monica. */
export const flattened = ([lng, lat]: Point): { x: number; y: number } => ({
  x: lng * EASTWARD_SHRINK * METRES_PER_DEGREE,
  y: lat * METRES_PER_DEGREE,
});

export const pointText = ([lng, lat]: Point): string => `latitude ${lat.toFixed(4)}, longitude ${lng.toFixed(4)}`;

export const kmText = (metres: number): string => `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
