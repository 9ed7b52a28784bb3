import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Command } from "commander";
import { sql } from "kysely";
import { onTestFinished, vi } from "vitest";
import { openAccountDatabase } from "../../database/accountDatabase";
import type { Environment, Settings } from "../../settings";
import { spawnServer } from "../../testing/serverProcess";

/** Removed when the current test ends. */
export const scratchFolder = (): string => {
  const folder = mkdtempSync(join(tmpdir(), "passport-operation-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** A server process that is killed when the current test ends. */
export const scratchServer = (env: Environment) => {
  const server = spawnServer({ DATA_DIR: scratchFolder(), ...env });
  onTestFinished(() => server.stop("SIGKILL").then());
  return server;
};

/** Plain SQL on a connection of its own, as a maintainer would type it. */
export const typeSqlInto = async (settings: Settings, statement: string) => {
  const db = await openAccountDatabase(settings);
  await sql
    .raw(statement)
    .execute(db)
    .finally(() => db.destroy());
};

export const environmentOf = ({ dataDir, databaseUrl }: Settings): Environment => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

/** Runs a command in this process, on connections of its own, and gives what it printed. A refusal is thrown. */
export const runTool = async (command: Command, args: string[], env: Environment) => {
  const lines: string[] = [];
  const spies = (["log", "error"] as const).map((kind) =>
    vi.spyOn(console, kind).mockImplementation((line) => void lines.push(line)),
  );
  for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
  try {
    await command.parseAsync(args, { from: "user" });
    return { output: lines.join("\n"), exitCode: process.exitCode ?? 0 };
  } finally {
    process.exitCode = undefined;
    vi.unstubAllEnvs();
    for (const spy of spies) spy.mockRestore();
  }
};
