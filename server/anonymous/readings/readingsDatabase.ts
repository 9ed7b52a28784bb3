import { join } from "node:path";
import type { CellCount } from "@passport/core/privacy/readingPins";
import type { Kysely } from "kysely";
import { type Migration, openDatabase } from "../../database/openDatabase";
import type { Settings } from "../../settings";

interface ReadingTables {
  /** `month` is when the readings arrived, written like 2027-05. */
  readingCounts: CellCount & { month: string };
}

export type ReadingsDatabase = Kysely<ReadingTables>;

// SQLite's row ids would record the order of arrival.
const countsMigration: Migration = (engine) => [
  `create table "readingCounts" (
    "stopId" text not null,
    "row" integer not null,
    "column" integer not null,
    "outcome" text not null,
    "month" text not null,
    "count" integer not null,
    primary key ("stopId", "row", "column", "outcome", "month")
  ) ${engine === "sqlite" ? "without rowid" : ""}`,
];

export const readingsDatabaseFile = ({ dataDir }: Pick<Settings, "dataDir">): string =>
  join(dataDir, "readings.sqlite");

export const openReadingsDatabase = (
  { dataDir, readingsDatabaseUrl }: Pick<Settings, "dataDir" | "readingsDatabaseUrl">,
  file = readingsDatabaseFile({ dataDir }),
): Promise<ReadingsDatabase> =>
  openDatabase({
    url: readingsDatabaseUrl,
    file,
    setting: "READINGS_DATABASE_URL",
    migrations: { "001-reading-counts": countsMigration },
  });
