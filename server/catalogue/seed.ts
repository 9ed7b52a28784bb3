import { BUNDLED_STOPS } from "@passport/core/catalogue/bundledStops";
import type { Database } from "../database/accountDatabase";
import { flag } from "../database/columns";

/** Adds the bundled stops that the database lacks. One that it has is the maintainer's, and stays as it is. */
export const seedStops = async (db: Database): Promise<void> => {
  await db
    .insertInto("stops")
    .values(BUNDLED_STOPS.map((stop) => ({ ...stop, retired: flag(stop.retired) })))
    .onConflict((conflict) => conflict.column("id").doNothing())
    .execute();
};
