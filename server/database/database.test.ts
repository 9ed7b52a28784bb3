import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { databaseRows } from "../testing/databaseRows";
import { freePort } from "../testing/freePorts";
import { runSql } from "../testing/postgres";
import { ownServer } from "../testing/suiteServer";
import { ON_POSTGRES, testDatabaseUrl } from "../testing/testDatabase";
import { stamp, startTrip, stopAt, writeEntry } from "../testing/travel";
import { openAccountDatabase } from "./accountDatabase";
import { inTransaction } from "./inTransaction";
import { type Migration, openDatabase } from "./openDatabase";

const newPlace = async () => {
  const folder = mkdtempSync(join(tmpdir(), "passport-database-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return { url: await testDatabaseUrl(), file: join(folder, "test.sqlite"), setting: "DATABASE_URL" };
};
const table =
  (name: string): Migration =>
  () => [`create table ${name} (word text)`, `insert into ${name} values ('kept')`];

test("data from a newer version is refused untouched, and a failed migration leaves nothing of itself", async () => {
  const place = await newPlace();
  const newer = { a: table("one"), b: table("two") };
  await (await openDatabase({ ...place, migrations: newer })).destroy();
  const bytes = () => (ON_POSTGRES ? "" : readFileSync(place.file, "base64"));
  const before = bytes();
  await expect(openDatabase({ ...place, migrations: { a: newer.a } })).rejects.toThrow("newer version");
  expect(bytes()).toBe(before);

  const broken: Migration = () => ["create table three (word text)", "no such statement"];
  await expect(openDatabase({ ...place, migrations: { ...newer, c: broken } })).rejects.toThrow("could not be opened");
  const db = await openDatabase<never>({ ...place, migrations: newer });
  expect(await databaseRows(db)).toEqual({ one: ['{"word":"kept"}'], two: ['{"word":"kept"}'] });
  await db.destroy();
});

test("a database that cannot be reached stops the start by its setting's name", async () => {
  const databaseUrl = `postgres://me:hunter2@127.0.0.1:${await freePort()}/none`;
  await expect(openAccountDatabase({ dataDir: "", databaseUrl })).rejects.toThrow(
    /^The database at DATABASE_URL (?!.*hunter2)/,
  );
});

test("a database that is down or full gives 503 and loses nothing, and the server recovers by itself", async () => {
  const server = await ownServer({ onDisk: true });
  const traveler = await server.signIn();
  const tripId = await startTrip(traveler);
  await stamp(traveler, tripId, stopAt(0));
  const setWorking = async (working: boolean) => {
    if (!ON_POSTGRES) return void (await sql.raw(`pragma max_page_count = ${working ? 1e6 : 1}`).execute(server.db));
    const name = new URL(server.settings.databaseUrl!).pathname.slice(1);
    await runSql(process.env.TEST_POSTGRES_URL!, `alter database ${name} allow_connections ${working}`);
    await runSql(
      process.env.TEST_POSTGRES_URL!,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
  };
  const long = { body: "🚗".repeat(5000) };
  await setWorking(false);
  expect((await writeEntry(traveler, tripId, long)).error.code).toBe("unavailable");
  await setWorking(true);
  expect(await writeEntry(traveler, tripId, long)).toMatchObject(long);
  expect([
    (await traveler.get("/journal")).body.items.length,
    (await traveler.get("/visits")).body.items.length,
  ]).toEqual([1, 1]);
});

test("writes that arrive together succeed or fail alone, and none answers before another process can read it", async () => {
  const place = { ...(await newPlace()), migrations: { a: table("one") } };
  const [db, other] = [await openDatabase<never>(place), await openDatabase<never>(place)];
  const write = async (word: string) => {
    await inTransaction(db, async (transaction) => {
      await sql`insert into one values (${word})`.execute(transaction);
      if (word === "refused") throw new Error(word);
    });
    return (await sql`select word from one where word = ${word}`.execute(other)).rows;
  };
  expect(await Promise.allSettled(["first", "refused", "last"].map(write))).toMatchObject([
    { value: [{ word: "first" }] },
    { reason: { message: "refused" } },
    { value: [{ word: "last" }] },
  ]);
  expect(String((await databaseRows(other)).one)).not.toContain("refused");
  await Promise.all([db.destroy(), other.destroy()]);
});

if (ON_POSTGRES) {
  test("a connection whose query timed out is not used again, since its transaction may still be open", async () => {
    const db = await openDatabase({ ...(await newPlace()), migrations: { a: table("one") } });
    await db.connection().execute(async (connection) => {
      await sql`begin; set local statement_timeout = 10`.execute(connection);
      await expect(sql`select pg_sleep(5)`.execute(connection)).rejects.toThrow("database cannot be used");
    });
    expect((await sql`select word from one`.execute(db)).rows).toEqual([{ word: "kept" }]);
    await db.destroy();
  });

  test("every text column has the same bytewise collation, so that joins can use indexes", async () => {
    const { rows } = await sql`
      select distinct collation_name from information_schema.columns where table_schema = 'public' and data_type = 'text'
    `.execute((await ownServer()).db);
    expect(rows).toEqual([{ collation_name: "C" }]);
  });
} else {
  test("SQLite syncs each commit, overwrites what is deleted, and keeps its file from other users", async () => {
    const place = await newPlace();
    const db = await openDatabase({ ...place, migrations: {} });
    const { rows } = await sql`select * from pragma_synchronous, pragma_secure_delete`.execute(db);
    expect([rows, statSync(place.file).mode & 0o777]).toEqual([[{ synchronous: 2, secure_delete: 1 }], 0o600]);
    await db.destroy();
  });
}
