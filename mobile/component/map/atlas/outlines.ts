import { geoIdentity, geoPath } from "d3-geo";
import { boundsOf, onScreen, pointsPerUnit, underScreen, type Point, type Viewport } from "../viewport";

/** A line or a clockwise ring, in world units. */
export interface Outline {
  points: Point[];
  bounds: [least: Point, most: Point];
}

const FINEST_POINTS = 1.5;
const BLEED = 16;

export const outlineOf = (points: Point[]): Outline => ({ points, bounds: boundsOf(points) });

/** Keeps both ends, and between them only points that lie at least `gapAt` from the last one kept. */
export const thinned = (points: readonly Point[], gapAt: (point: Point) => number): Point[] => {
  let kept: Point = [Infinity, Infinity];
  return points.filter((point, index) => {
    if (index < points.length - 1 && Math.abs(point[0] - kept[0]) + Math.abs(point[1] - kept[1]) < gapAt(point))
      return false;
    kept = point;
    return true;
  });
};

/** Twice the area, positive for a ring that runs clockwise on the screen. */
export const windingOf = (ring: readonly Point[]): number =>
  ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);

/** Path data for what falls on the sheet, with no more detail than its scale can show. */
export const pathOn = (sheet: Viewport, outlines: readonly Outline[], kind: "lines" | "areas"): string => {
  const extent: [Point, Point] = [
    [-BLEED, -BLEED],
    [sheet.width + BLEED, sheet.height + BLEED],
  ];
  const [[left, top], [right, bottom]] = [underScreen(sheet, extent[0]), underScreen(sheet, extent[1])];
  const gap = FINEST_POINTS / pointsPerUnit(sheet.zoom);
  const coordinates = outlines
    .filter(({ bounds: [least, most] }) => least[0] <= right && most[0] >= left && least[1] <= bottom && most[1] >= top)
    .map(({ points }) => thinned(points, () => gap).map((point) => onScreen(sheet, point)));
  const path = geoPath(geoIdentity().clipExtent(extent)).digits(1);
  if (kind === "lines") return path({ type: "MultiLineString", coordinates }) ?? "";
  // To d3, a ring that thinning has turned inside out means everything but itself.
  return (
    path({
      type: "MultiPolygon",
      coordinates: coordinates.filter((ring) => windingOf(ring) > 0).map((ring) => [ring]),
    }) ?? ""
  );
};
