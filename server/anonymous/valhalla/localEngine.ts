import { type ChildProcess, spawn } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { ENGINE_DEADLINE_MS, type RoutingEngine, RoutingFailure } from "./engine";
import { enginePackage, liveConfigFile, roadsFolder, type ValhallaConfig } from "./roadData";

// Given as text so that it runs alike from the sources and from a bundle. Requests arrive over the
// process channel, never as arguments or files. Valhalla gives a 400 to a request that it cannot route.
const ENGINE_PROGRAM = `
  const actor = new (require(process.argv[1]).Actor)(process.argv[2]);
  process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));
  process.on("message", ({ action, query }) =>
    actor[action](query).then(
      (reply) => process.send({ reply }),
      (error) => process.send({ failure: error.httpCode === 400 ? "no_route" : "directions_off" })));
`;

type Answer = { reply: unknown } | { failure: RoutingFailure["reason"] };
const UNAVAILABLE: Answer = { failure: "directions_off" };

const WAITING_MOST = 64;

const startEngine = (entry: string, dataDir: string, liveConfig: string): ChildProcess => {
  const config = JSON.parse(liveConfig) as ValhallaConfig;
  config.mjolnir.tile_dir = join(roadsFolder(dataDir), config.mjolnir.tile_dir);
  config.logging = { type: "" };
  // Whatever the native code prints may quote a position, so it has nowhere to print.
  const child = spawn(
    process.execPath,
    ["--input-type=commonjs", "-e", ENGINE_PROGRAM, entry, JSON.stringify(config)],
    {
      stdio: ["ignore", "ignore", "ignore", "ipc"],
      env: {},
    },
  );
  child.on("error", () => child.kill("SIGKILL"));
  child.unref();
  child.channel?.unref();
  return child;
};

const exchange = (child: ChildProcess, question: object, deadlineMs: number): Promise<Answer> =>
  new Promise((resolve) => {
    const finish = (answer: Answer): void => {
      clearTimeout(deadline);
      child.off("message", finish).off("exit", giveUp);
      resolve(answer);
    };
    const giveUp = (): void => {
      child.kill("SIGKILL");
      finish(UNAVAILABLE);
    };
    const deadline = setTimeout(giveUp, deadlineMs);
    child.on("message", finish).on("exit", giveUp);
    child.send(question, (error) => error && giveUp());
  });

/**
 * Valhalla on the data that `roads` built. It runs in a child of this process, started at the first request,
 * so a slow search blocks nothing and a crash costs one answer. New data is picked up without a restart.
 */
export const localEngine = (dataDir: string, deadlineMs = ENGINE_DEADLINE_MS): RoutingEngine => {
  let running: { child: ChildProcess; liveConfig: string } | null = null;
  let lastInLine: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  let isClosed = false;

  const answer = async (question: object, askedAt: number): Promise<Answer> => {
    const liveConfig = await readFile(liveConfigFile(dataDir), "utf8");
    const entry = enginePackage();
    if (!entry || isClosed || performance.now() - askedAt > deadlineMs) return UNAVAILABLE;
    if (running?.liveConfig !== liveConfig || running.child.killed || !running.child.connected) {
      running?.child.kill("SIGKILL");
      running = { child: startEngine(entry, dataDir, liveConfig), liveConfig };
    }
    return exchange(running.child, question, deadlineMs);
  };

  return {
    ask: async (action, query) => {
      if (waiting >= WAITING_MOST) throw new RoutingFailure("directions_off");
      const askedAt = performance.now();
      waiting += 1;
      const turn = lastInLine.then(() => answer({ action, query }, askedAt)).catch(() => UNAVAILABLE);
      lastInLine = turn;
      const answered = await turn;
      waiting -= 1;
      if ("failure" in answered) throw new RoutingFailure(answered.failure);
      return answered.reply;
    },
    close: () => {
      isClosed = true;
      running?.child.kill("SIGKILL");
    },
  };
};
