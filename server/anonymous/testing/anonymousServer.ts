import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { BUNDLED_STOPS } from "@passport/core/catalogue/bundledStops";
import { onTestFinished } from "vitest";
import { createApp } from "../../http/createApp";
import { logTo } from "../../log";
import { type Environment, readSettings } from "../../settings";
import { testDatabaseUrl } from "../../testing/testDatabase";
import { addAnonymousHalf } from "../anonymousHalf";
import { openReadingsDatabase } from "../readings/readingsDatabase";

/** The anonymous half on disk, closed when the test ends. `db` is a second connection to its database. */
export const startAnonymousServer = async (env: Environment = {}, clock = { ms: Date.now() }) => {
  const dataDir = await mkdtemp(join(tmpdir(), "anonymous-"));
  const settings = readSettings({ DATA_DIR: dataDir, READINGS_DATABASE_URL: await testDatabaseUrl(), ...env });
  const logs: string[] = [];
  const log = logTo((line) => logs.push(line));
  const app = createApp(settings, log);
  const catalogue = { stops: async () => BUNDLED_STOPS, line: async () => undefined };
  addAnonymousHalf(app, { settings, catalogue, log, now: () => clock.ms });
  await app.ready();
  const db = await openReadingsDatabase(settings);
  onTestFinished(async () => {
    await Promise.all([app.close(), db.destroy()]);
    await rm(dataDir, { recursive: true });
  });
  const post = async (url: string, payload: object, request: object = {}) => {
    const reply = await app.inject({ method: "POST", url, payload, ...request });
    return { status: reply.statusCode, headers: reply.headers, body: reply.payload ? reply.json() : null };
  };
  return { post, db, logs, settings, rows: () => db.selectFrom("readingCounts").selectAll().execute() };
};
