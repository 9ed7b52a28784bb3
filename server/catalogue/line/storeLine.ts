import { type RouteLine, routeLine } from "@passport/core/wire/stops";
import type { Database } from "../../database/accountDatabase";

export const storeLine = async (db: Database, line: RouteLine): Promise<void> => {
  const geojson = JSON.stringify(line);
  await db
    .insertInto("routeLine")
    .values({ id: 1, geojson })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ geojson }))
    .execute();
};

export const removeLine = async (db: Database): Promise<void> => void (await db.deleteFrom("routeLine").execute());

/** Null for text, put there by plain SQL, that no phone could draw. */
export const parseStoredLine = (geojson: string): RouteLine | null => {
  try {
    const line = routeLine.parse(JSON.parse(geojson));
    const { coordinates } = line.geometry;
    const onEarth = coordinates.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90);
    return coordinates.length > 1 && onEarth ? line : null;
  } catch {
    return null;
  }
};
