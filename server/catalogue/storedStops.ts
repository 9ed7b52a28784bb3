import { inTripOrder } from "@passport/core/trips/stopOrder";
import type { Stop } from "@passport/core/wire/stops";
import type { Database } from "../database/accountDatabase";

/** The stops from Chicago as the table holds them, slips included. */
export const storedStops = async (db: Database): Promise<Stop[]> => {
  const rows = await db.selectFrom("stops").selectAll().execute();
  return inTripOrder(
    rows.map((row) => ({ ...row, retired: row.retired === 1 })),
    "EB",
  );
};
