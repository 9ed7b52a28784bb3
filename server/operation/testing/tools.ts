import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Command } from "commander";
import { onTestFinished, vi } from "vitest";
import type { Environment, Settings } from "../../settings";

/** Removed when the current test ends. */
export const scratchFolder = (): string => {
  const folder = mkdtempSync(join(tmpdir(), "passport-operation-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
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
