import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import { basename, join } from "node:path";
import { type Kysely, sql } from "kysely";
import { openReadingsDatabase, readingsDatabaseFile } from "../anonymous/readings/readingsDatabase";
import { accountDatabaseFile, openAccountDatabase } from "../database/accountDatabase";
import { openFileStore } from "../files/openFileStore";
import { Outage } from "../http/errors";
import type { Settings } from "../settings";
import { StartError } from "../startError";
import { copyFile, forEachFile } from "./copyFiles";
import { type AnyDatabase, copyTables } from "./copyTables";

interface Part {
  /** What the part is in DATA_DIR. */
  path: string;
  /** Gives a line for the operator. */
  copy: () => Promise<string>;
}

const untyped = <Tables>(db: Kysely<Tables>): AnyDatabase => db as unknown as AnyDatabase;

/** SQLite grants this only when no other process has the file open, and keeps others out until it is closed. */
const holdAlone = async (sqlite: AnyDatabase): Promise<void> => {
  await sql`pragma busy_timeout = 0`.execute(sqlite);
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  await sqlite
    .transaction()
    .execute(() => Promise.resolve())
    .catch((error: unknown) => {
      throw error instanceof Outage
        ? new StartError("Stop the server first: what it saved meanwhile would be left behind.")
        : error;
    });
};

const databasesToMove = (settings: Settings) => [
  {
    setting: "DATABASE_URL",
    isSet: Boolean(settings.databaseUrl),
    path: accountDatabaseFile(settings),
    precious: "users",
    open: async (where: Settings) => untyped(await openAccountDatabase(where)),
  },
  {
    setting: "READINGS_DATABASE_URL",
    isSet: Boolean(settings.readingsDatabaseUrl),
    path: readingsDatabaseFile(settings),
    precious: "readingCounts",
    open: async (where: Settings) => untyped(await openReadingsDatabase(where)),
  },
];

const copyPhotos = async (settings: Settings): Promise<string> => {
  const [disk, bucket] = [openFileStore({ dataDir: settings.dataDir }), openFileStore(settings)];
  const arrived = new Map<string, number>();
  for await (const { key, size } of bucket.list("")) arrived.set(key, size);
  let count = 0;
  await forEachFile(disk.list(""), async ({ key, size }) => {
    if (arrived.get(key) === size || (await copyFile({ store: disk, key }, { store: bucket, key }))) count++;
  });
  return `Moved ${count} files to the S3 store.`;
};

/**
 * Moves each embedded part whose PostgreSQL or S3 setting is given. A part that has arrived is set aside in DATA_DIR,
 * so a move that was cut short goes on when it is run again. The history id moves too, and phones notice nothing.
 */
export const move = async (settings: Settings, report: (line: string) => void): Promise<void> => {
  const embedded = { ...settings, databaseUrl: undefined, readingsDatabaseUrl: undefined };
  const photosFolder = join(settings.dataDir, "photos");
  const parts: Part[] =
    settings.s3 && existsSync(photosFolder) ? [{ path: photosFolder, copy: () => copyPhotos(settings) }] : [];
  const opened: AnyDatabase[] = [];
  const closing = (db: AnyDatabase): AnyDatabase => (opened.push(db), db);

  try {
    for (const { setting, isSet, path, precious, open } of databasesToMove(settings)) {
      if (!existsSync(path)) continue;
      const sqlite = closing(await open(embedded));
      await holdAlone(sqlite);
      if (!isSet) continue;
      const postgres = closing(await open(settings));
      const refuseIfUsed = async (db: AnyDatabase): Promise<void> => {
        if (!(await db.selectFrom(precious).selectAll().limit(1).executeTakeFirst())) return;
        throw new StartError(
          `The database at ${setting} already holds data, and a move replaces none. Give an empty one.`,
        );
      };
      await refuseIfUsed(postgres);
      const copy = async (): Promise<string> => {
        const rows = await copyTables(sqlite, postgres, refuseIfUsed);
        await sqlite.destroy();
        return `Moved ${rows} rows to ${setting}.`;
      };
      parts.push({ path, copy });
    }
    if (parts.length === 0) {
      throw new StartError(
        `Nothing in ${settings.dataDir} has anywhere to move. Set DATABASE_URL, READINGS_DATABASE_URL or the S3_ settings.`,
      );
    }

    const aside = join(settings.dataDir, `moved-${new Date().toISOString().replaceAll(":", "")}`);
    for (const { path, copy } of parts) {
      report(await copy());
      await mkdir(aside, { recursive: true, mode: 0o700 });
      await rename(path, join(aside, basename(path)));
    }
    report(`Start the server with these settings. The old copies are in ${aside}: delete it within 30 days.`);
  } finally {
    for (const db of opened) await db.destroy();
  }
};
