import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { positionAway } from "@passport/core/geo/position";
import { build } from "esbuild";
import { expect, onTestFinished, test } from "vitest";
import { pinsCommand } from "../cli/pins";
import { runTool, scratchFolder } from "../operation/testing/tools";
import { readSettings } from "../settings";
import { startTestServer } from "../testing/testServer";
import { STOPS } from "../testing/travel";
import { buildAnonymousApp } from "./anonymousApp";

const READING = { stopId: STOPS[3].id, ...positionAway(STOPS[3], 900, 0), outcome: "tooFar" };

const runAlone = async (CATALOGUE_URL: string) => {
  const DATA_DIR = scratchFolder();
  const app = await buildAnonymousApp(readSettings({ DATA_DIR, CATALOGUE_URL }), () => undefined);
  onTestFinished(() => app.close());
  const send = async () => (await app.inject({ method: "POST", url: "/readings", payload: READING })).statusCode;
  return { app, send, DATA_DIR };
};

test("nothing that the anonymous half loads, however indirectly, is the account's", async () => {
  const entryPoints = [fileURLToPath(new URL("../cli/serveAnonymous.ts", import.meta.url))];
  const { metafile } = await build({ entryPoints, bundle: true, packages: "external", write: false, metafile: true });
  const loaded = Object.keys(metafile.inputs);
  expect(loaded).toContain("server/anonymous/readings/counts.ts");
  expect(loaded.filter((file) => /account|\/(mail|files)\//i.test(file))).toEqual([]);
});

test("run alone, it counts readings and reports pins with no account database, and outlasts the main server", async () => {
  const main = await startTestServer({ env: { ANONYMOUS_URL: "http://127.0.0.1:1" } });
  const CATALOGUE_URL = await main.listen();
  const { app, send, DATA_DIR } = await runAlone(CATALOGUE_URL);
  expect((await main.post("/readings", READING)).status).toBe(404);
  expect((await app.inject("/me")).statusCode).toBe(404);
  for (let sent = 0; sent < 5; sent += 1) expect(await send()).toBe(204);

  const { output } = await runTool(pinsCommand, [], { DATA_DIR, CATALOGUE_URL });
  expect(output).toContain(`Database: ${DATA_DIR}`);
  expect(output).toMatch(/5 refused around .* north of the pin/);
  expect((await readdir(DATA_DIR)).filter((name) => !name.startsWith("readings.sqlite"))).toEqual([]);

  await main.close();
  expect(await send()).toBe(204);
  expect(await (await runAlone(CATALOGUE_URL)).send()).toBe(503);
});

test("it does not start without CATALOGUE_URL", async () => {
  await expect(buildAnonymousApp(readSettings({}), () => undefined)).rejects.toThrow("CATALOGUE_URL");
});
