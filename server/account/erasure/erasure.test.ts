import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { saveFile } from "../../files/fileStore";
import { userFolder } from "../../files/userFiles";
import { databaseRows } from "../../testing/databaseRows";
import { furnishedTraveler } from "../../testing/sampleRequests";
import { ownServer } from "../../testing/suiteServer";
import { ON_POSTGRES } from "../../testing/testDatabase";
import type { TestServer } from "../../testing/testServer";
import { befriend, stamp, stopAt, writeEntry } from "../../testing/travel";
import { startChores } from "../chores";
import { DAY_MS, MINUTE_MS } from "../durations";
import { keysNaming } from "../photos/testing/uploading";

const runChores = (server: TestServer) => startChores(server.services)();

const everythingStored = async ({ db, settings }: TestServer) => {
  const files = readdirSync(settings.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const contents = files.map(
    ({ parentPath, name }) => join(parentPath, name) + readFileSync(join(parentPath, name), "latin1"),
  );
  return [JSON.stringify(await databaseRows(db)), ...contents].join();
};

test("ruling 29: deletion takes effect at once, and leaves nothing in rows, files or the database's raw bytes", async () => {
  const server = await ownServer({ onDisk: true });
  const [traveler, friend] = [await furnishedTraveler(server), await furnishedTraveler(server)];
  const { id, email } = traveler.user;
  await befriend(traveler, friend);
  await traveler.put("/me", { displayName: "zanzibar", isPublic: true, onLeaderboard: true });
  const entry = await writeEntry(traveler, traveler.ids.tripId!, { body: "A first draft" });
  await traveler.patch(`/journal/${entry.id}`, { body: "Secret words ".repeat(300) }, { "idempotency-key": entry.id });
  await server.post("/auth/link", { email });
  const traces = [email, "zanzibar", "Secret words", traveler.ids.tripId!, traveler.ids["/photos"]!];
  const before = await everythingStored(server);
  expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);

  expect((await traveler.delete("/me")).status).toBe(204);
  const after = await everythingStored(server);
  expect([...traces, "A first draft"].filter((trace) => after.includes(trace))).toEqual([]);
  for (const path of ["/friends", "/leaderboard", "/travelers?name=zan"])
    expect((await friend.get(path)).body.items).toEqual([]);
  expect((await friend.get(`/photos/${friend.ids["/photos"]}/file`)).status).toBe(200);

  server.advance(30 * MINUTE_MS);
  await runChores(server);
  expect(JSON.stringify(await databaseRows(server.db))).not.toContain(id);
});

test("ruling 29: every session says account_deleted for 90 days, and the address can start afresh", async () => {
  const server = await ownServer();
  const traveler = await furnishedTraveler(server);
  const otherPhone = await server.signIn(traveler.user.email);
  server.advance(60 * DAY_MS);
  const racing = Array.from({ length: 8 }, (_, index) =>
    index === 3 ? traveler.delete("/me") : stamp(traveler, traveler.ids.tripId!, stopAt(index + 1)),
  );
  for (const { status } of await Promise.all(racing)) expect([201, 204, 401]).toContain(status);
  expect(await server.db.selectFrom("visits").select("id").execute()).toEqual([]);

  const afresh = await server.signIn(traveler.user.email);
  expect(afresh.user.id).not.toBe(traveler.user.id);
  expect((await stamp(afresh, traveler.ids.tripId!, stopAt(1))).status).toBe(404);
  server.advance(89 * DAY_MS);
  await runChores(server);
  expect(await otherPhone.get("/changes")).toMatchObject({ status: 401, body: { error: { code: "account_deleted" } } });
  server.advance(DAY_MS);
  expect((await otherPhone.get("/changes")).body.error.code).toBe("signed_out");
});

test("files that a failing store kept, or that a late upload landed, are removed after a restart", async () => {
  const server = await ownServer();
  const traveler = await furnishedTraveler(server);
  const filesLeft = () => keysNaming(server.memoryFiles, traveler.user.id);
  server.memoryFiles.failNext(Infinity, "remove");
  expect((await traveler.delete("/me")).status).toBe(204);
  expect(await filesLeft()).not.toEqual([]);

  server.memoryFiles.failNext(0, "remove");
  await server.restart();
  await Promise.all([runChores(server), runChores(server)]);
  expect(await filesLeft()).toEqual([]);

  await saveFile(server.memoryFiles, `${userFolder(traveler.user.id)}late.jpg`, [Buffer.from("late")]);
  server.advance(30 * MINUTE_MS);
  await runChores(server);
  expect([await filesLeft(), await server.db.selectFrom("erasures").selectAll().execute()]).toEqual([[], []]);
});

if (!ON_POSTGRES) {
  test("a copy that SQLite did not overwrite is gone once the erasure has finished", async () => {
    const server = await ownServer({ onDisk: true });
    const traveler = await server.signIn();
    await sql`pragma secure_delete = off`.execute(server.db);
    await traveler.delete("/me");
    expect((await everythingStored(server)).includes(traveler.user.email)).toBe(true);
    server.advance(30 * MINUTE_MS);
    await runChores(server);
    expect((await everythingStored(server)).includes(traveler.user.email)).toBe(false);
  });
}
