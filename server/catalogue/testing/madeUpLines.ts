import { OVERVIEW_LINE } from "@passport/core/catalogue/overviewLine";
import type { Point } from "../line/linePoints";

/** The overview with `steps` points to each of its legs, weaving up to `weaveM` to either side. */
export const madeUpLine = (steps: number, weaveM = 0): Point[] => {
  const corners = OVERVIEW_LINE.geometry.coordinates;
  const points = corners.slice(1).flatMap(([lng, lat], leg) =>
    Array.from({ length: steps }, (_, step): Point => {
      const [[fromLng, fromLat], share] = [corners[leg]!, step / steps];
      const weave = (weaveM / 111_000) * Math.sin(share * 12 * Math.PI);
      return [fromLng + (lng - fromLng) * share, fromLat + (lat - fromLat) * share + weave];
    }),
  );
  return [...points, corners.at(-1)!]
    .map((point) => point.map((degrees) => Math.round(degrees * 1e5) / 1e5) as Point)
    .filter((point, index, all) => String(point) !== String(all[index - 1]));
};

/** Each piece starts on the last point of the one before, or `overlap` points sooner. */
export const inPieces = (line: Point[], size: number, overlap = 0): Point[][] =>
  Array.from({ length: Math.ceil((line.length - 1) / size) }, (_, index) =>
    line.slice(Math.max(0, index * size - overlap), (index + 1) * size + 1),
  );

export const asGeoJson = (pieces: number[][][]): string =>
  JSON.stringify({
    type: "FeatureCollection",
    features: pieces.map((coordinates) => ({ type: "Feature", geometry: { type: "LineString", coordinates } })),
  });

export const gpxPoints = (tag: string, line: Point[]): string =>
  line.map(([lng, lat]) => `<${tag} lat="${lat}" lon="${lng}"><ele>180</ele></${tag}>`).join("\n");

export const gpxFile = (inner: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${inner}</gpx>`;

export const gpxTrack = (pieces: Point[][]): string =>
  `<trk><name>Mom &amp; Dad</name>${pieces.map((piece) => `<trkseg>${gpxPoints("trkpt", piece)}</trkseg>`).join("")}</trk>`;
