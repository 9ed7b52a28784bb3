import { SaxesParser } from "saxes";

/** Text that is no number stays as it is, so that the refusal can quote it. */
const degreesIn = (text: string | undefined): unknown => (text?.trim() && Number.isFinite(+text) ? +text : text);

/** The tracks of a GPX file, or its routes if it has none. It builds no tree, since a recording can fill 50 MB. */
export const gpxLines = (text: string): unknown[][] => {
  const found = { trkseg: [] as unknown[][], rte: [] as unknown[][] };
  const parser = new SaxesParser();
  parser.on("opentag", ({ name, attributes: { lat, lon } }) => {
    if (name === "trkseg" || name === "rte") found[name].push([]);
    if (name === "trkpt" || name === "rtept") {
      found[name === "trkpt" ? "trkseg" : "rte"].at(-1)?.push([degreesIn(lon), degreesIn(lat)]);
    }
  });
  parser.write(text).close();
  // Planners save one road twice: as a track, and as a route of a few waypoints.
  return found.trkseg.some((line) => line.length > 1) ? found.trkseg : found.rte;
};
