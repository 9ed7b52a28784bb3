import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import type { Environment } from "../settings";

const MAIN = fileURLToPath(new URL("../cli/main.ts", import.meta.url));

/** The real command in its own process. `listening` gives its address, or fails with what it printed. */
export const spawnServer = (env: Environment, command = ["--import", "tsx", MAIN, "serve", "--no-web"]) => {
  const child = spawn(process.execPath, command, { env: { PATH: process.env.PATH, PORT: "0", ...env } });
  const exited = once(child, "close");
  let output = "";
  const listening = new Promise<string>((resolve, reject) => {
    let url: string | undefined;
    const hear = (chunk: Buffer) => {
      output += chunk;
      url ??= /listening at (\S+)/.exec(output)?.[1];
      if (url) resolve(url);
    };
    child.stdout.on("data", hear);
    child.stderr.on("data", hear);
    void exited.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return {
    listening,
    pid: child.pid!,
    output: () => output,
    /** Gives the exit code. */
    stop: async (signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
