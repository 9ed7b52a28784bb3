import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { listOf } from "@passport/core/sync/records";
import Sqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";
import { fileName } from "@/services/photos/fileNotes";
import { selectRecords } from "@/store/records/ledgerSlice";
import { selectOnlyHereCount, selectUnsentFileCount } from "@/store/sync/outboxSelectors";
import { letPass } from "@/store/vault/testing/photoSteps";
import { injectAdapter } from "@/testing/injectAdapter";
import { launchPhone } from "@/testing/testPhone";
import { openReadingsDatabase } from "../anonymous/readings/readingsDatabase";
import { ownServer } from "../testing/suiteServer";
import { stopAt } from "../testing/travel";
import { FIXTURES, schemaOf, unpackFolder } from "./testing/fixtureFiles";
import { scratchFolder } from "./testing/tools";

describe.each(readdirSync(FIXTURES))("data stored by version %s", (version) => {
  const facts = JSON.parse(readFileSync(join(FIXTURES, version, "facts.generated.json"), "utf8"));
  const unpacked = (part: string) => unpackFolder(join(FIXTURES, version, part), scratchFolder());
  const serve = (dataDir = unpacked("server")) =>
    ownServer({ onDisk: true, env: { DATA_DIR: dataDir }, now: () => facts.madeAt + 60_000 });
  const signIn = async (server) =>
    server.withToken(
      (await server.post("/auth/password", { email: facts.email, password: facts.password })).body.token,
    );

  test("the server migrates its databases to today's schema, and reads them whole", async () => {
    const [server, fresh] = [await serve(), await serve(scratchFolder())];
    const traveler = await signIn(server);
    expect((await traveler.get("/changes")).body.items).toMatchObject(facts.onServer);
    expect(JSON.stringify((await traveler.get("/friends")).body)).toContain('"displayName":"Friend"');
    const { byId, routeLineReply } = await server.services.readCatalogue(server.db);
    expect(byId.get(stopAt(1))).toMatchObject({ radiusM: 100, widestRadiusM: 300 });
    expect(JSON.parse(routeLineReply.json).geometry.coordinates).toHaveLength(5);
    const readings = await openReadingsDatabase(server.settings);
    const counts = await readings
      .selectFrom("readingCounts")
      .selectAll()
      .execute()
      .finally(() => readings.destroy());
    expect(counts).toContainEqual(expect.objectContaining({ stopId: stopAt(0), outcome: "stamped" }));

    for (const file of ["accounts.sqlite", "readings.sqlite"]) {
      const [migrated, made] = [server, fresh].map(({ settings }) => schemaOf(join(settings.dataDir, file)));
      expect(migrated, "A released migration was edited. Add a new one instead.").toEqual(made);
    }
  });

  test("a phone opens its records, and sends its unsent writes and photo", async () => {
    const server = await serve();
    let hasSignal = false;
    const phone = await launchPhone({
      folder: unpacked("phone"),
      keychain: { read: async () => facts.keychain, write: async () => undefined, clear: async () => undefined },
      httpAdapter: (call) => (hasSignal ? injectAdapter(server)(call) : Promise.reject(new Error("No network"))),
    });
    onTestFinished(phone.kill);
    expect(phone.select(selectRecords)).toMatchObject(facts.onPhone);
    expect([phone.select(selectOnlyHereCount), phone.select(selectUnsentFileCount)]).toEqual([4, 1]);
    const photos = listOf(phone.select(selectRecords).photo);
    const files = await Promise.all(
      photos.map(({ id, userId }) => phone.photos.filesOf(userId).read(fileName(id, "full"))),
    );

    hasSignal = true;
    await phone.sync();
    await letPass(phone, 60_000);
    expect(phone.select(selectOnlyHereCount)).toBe(0);
    const traveler = await signIn(server);
    const all = async (path: string, field: string) =>
      (await traveler.get(path)).body.items.map((item) => item[field]).sort();
    expect(await all("/visits", "stopId")).toEqual([stopAt(0), stopAt(1)].sort());
    expect(await all("/journal", "title")).toEqual(["Sent", "Unsent"]);
    const served = await Promise.all(photos.map(async ({ id }) => (await traveler.get(`/photos/${id}/file`)).bytes));
    expect([served.length, served]).toEqual([2, files.map((file) => Buffer.from(file!))]);
  });

  test.each([
    ["server", /^accounts/, "insert into kysely_migration values ('999-later', '2999-01-01')"],
    ["server", /^readings/, "insert into kysely_migration values ('999-later', '2999-01-01')"],
    ["phone", /^account-/, "pragma user_version = 999"],
  ])("the %s refuses %s once a newer version has migrated it, and leaves it untouched", async (part, name, upgrade) => {
    const folder = unpacked(part);
    const file = join(
      folder,
      readdirSync(folder).find((found) => name.test(found))!,
    );
    new Sqlite(file).exec(`${upgrade}; ${part === "server" ? "pragma journal_mode = wal" : ""}`).close();
    const before = readFileSync(file);
    await expect(part === "server" ? serve(folder) : launchPhone({ folder })).rejects.toThrow("newer version");
    expect(readFileSync(file).equals(before)).toBe(true);
  });
});
