import { OVERVIEW_LINE } from "@passport/core/catalogue/overviewLine";
import type { Database } from "../../database/accountDatabase";
import { parseStoredLine } from "../line/storeLine";
import { storedStops } from "../storedStops";
import { stopDoubts } from "./stopDoubts";
import { stopFaults } from "./stopFaults";

export interface CatalogueCheck {
  summary: string;
  faults: string[];
  doubts: string[];
}

export const checkCatalogue = async (db: Database): Promise<CatalogueCheck> => {
  const stops = await storedStops(db);
  const stored = await db.selectFrom("routeLine").select("geojson").executeTakeFirst();
  const line = stored ? parseStoredLine(stored.geojson) : OVERVIEW_LINE;
  const judged = stops.map((stop) => ({ stop, faults: stopFaults(stop) }));

  const faults = judged.flatMap(({ stop, faults }) =>
    faults.map(({ field, message }) => `${stop.id}, ${field} (${JSON.stringify(stop[field])}): ${message}`),
  );
  if (!line) faults.push('The stored route line is not valid, so the overview is served. Load one with "line FILE".');
  const sound = judged.filter(({ faults }) => faults.length === 0).map(({ stop }) => stop);
  const retired = stops.filter((stop) => stop.retired).length;
  return {
    summary: `${stops.length} stops, ${retired} retired, and ${line?.properties.detailed ? "a detailed" : "the overview"} line.`,
    faults,
    doubts: stopDoubts(sound, line ?? OVERVIEW_LINE),
  };
};
