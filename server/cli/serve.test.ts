import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { openAccountDatabase } from "../database/accountDatabase";
import { scratchFolder, scratchServer } from "../operation/testing/tools";
import { ON_POSTGRES, testDatabaseUrl } from "../testing/testDatabase";
import { STOPS, visitBody } from "../testing/travel";

const post = async (url: string, body: object, token = "") => {
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
  const reply = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  return { status: reply.status, body: await reply.json() };
};

test("two processes start on one new database, and kill -9 of one under load loses no acknowledged visit", async () => {
  const dataDir = scratchFolder();
  const env = { DATA_DIR: dataDir, DATABASE_URL: await testDatabaseUrl() };
  const [doomed, survivor] = [scratchServer(env), scratchServer(env)];
  const urls = await Promise.all([doomed.listening, survivor.listening]);

  await post(`${urls[0]}/auth/link`, { email: "driver@example.com" });
  const link = await vi.waitFor(
    () => new RegExp(`${urls[0]}/sign-in#token=(\\S+)\nSign-in code: \\d{6}`).exec(doomed.output())![1],
  );
  const { token } = (await post(`${urls[1]}/auth/link/confirm`, { token: link })).body;

  const acknowledged: string[] = [];
  const drive = async (url: string) => {
    const tripId = randomUUID();
    await post(`${url}/trips`, { id: tripId, title: "Load", direction: "EB" }, token);
    for (const { id } of STOPS.slice(0, 40)) {
      const reply = await post(`${url}/visits`, visitBody(tripId, id), token).catch(() => null);
      if (!reply) return "cut off";
      expect(reply.status).toBe(201);
      acknowledged.push(reply.body.id);
      if (url === urls[0] && id === STOPS[15]!.id) void doomed.stop("SIGKILL");
    }
    return "finished";
  };
  const endings = await Promise.all([0, 0, 0, 0, 0, 0, 1, 1].map((index) => drive(urls[index]!)));
  expect(endings).toEqual([...Array(6).fill("cut off"), "finished", "finished"]);
  expect(await survivor.stop()).toBe(0);

  const db = await openAccountDatabase({ dataDir, databaseUrl: env.DATABASE_URL });
  const stored = await db.selectFrom("visits").select("id").execute();
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(await db.selectFrom("users").select("stampCount").execute()).toEqual([{ stampCount: 40 }]);
  await db.destroy();
  expect(doomed.output() + survivor.output()).not.toMatch(new RegExp(`driver@|${token}`));
});

if (!ON_POSTGRES) {
  test("a bad setting stops the start with one line that names it", async () => {
    await expect(scratchServer({ PORT: "eighty" }).listening).rejects.toThrow(
      /^Exit 1: PORT must be a whole number from 0 to 65535.\n$/,
    );
  });
}
