import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { fromRoot } from "../../scripts/fromRoot";
import { jpegHeaders } from "../../server/account/photos/testing/uploading";

const PROGRAMS = { real: ["server/cli/main.ts", "serve"], demo: ["server/demo/main.ts"] };

export const newAddress = () => `${randomUUID()}@example.com`;

/** The server as a child process on a free loopback port, with a DATA_DIR of its own. */
export const startServer = async (env: Record<string, string> = {}, program: keyof typeof PROGRAMS = "real") => {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), "passport-e2e-")));
  let output = "";
  let port = "0";

  const boot = async () => {
    const printedBefore = output.length;
    const child = spawn(process.execPath, ["--import", "tsx", ...PROGRAMS[program]], {
      cwd: fromRoot(),
      env: { PATH: process.env.PATH, HOST: "127.0.0.1", PORT: port, DATA_DIR: dataDir, ...env },
    });
    const ended = once(child, "exit");
    port = await new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr])
        stream.setEncoding("utf8").on("data", (text) => {
          output += text;
          const listening = /listening at http:\S+:(\d+)/.exec(output.slice(printedBefore));
          if (listening) resolve(listening[1]!);
        });
      void ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
    });
    return async (signal: NodeJS.Signals) => {
      child.kill(signal);
      await ended;
    };
  };
  let kill = await boot();
  const url = `http://127.0.0.1:${port}`;

  /** Answers with the JSON body, and throws on a refusal. */
  const call = async (method: string, path: string, body?: unknown, token?: string) => {
    const reply = await fetch(url + path, {
      method,
      headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };

  const letters = () => [...output.matchAll(/Sign-in link: (\S+)\nSign-in code: (\d+)\n/g)];
  /** The link and code that the server prints because of `request`. */
  const letterAfter = async (request: () => Promise<unknown>) => {
    const before = letters().length;
    await request();
    await expect.poll(() => letters().length, { intervals: [10] }).toBeGreaterThan(before);
    const [, link, code] = letters().at(-1)!;
    return { link: link!, code: code! };
  };
  const letterFor = (email: string) => letterAfter(() => call("POST", "/auth/link", { email }));

  /** A session outside the browser, to arrange records and to see what reached the server. */
  const account = async (email = newAddress()) => {
    const { code } = await letterFor(email);
    const { token, user } = await call("POST", "/auth/link/confirm", { email, code });
    const verb = (method: string) => (path: string, body?: unknown) => call(method, path, body, token);
    const [get, post, put, patch] = [verb("GET"), verb("POST"), verb("PUT"), verb("PATCH")];
    const startTrip = async (direction = "EB", title = "The Mother Road") => {
      const { id } = await post("/trips", { id: randomUUID(), title, direction });
      return patch(`/trips/${id}`, { status: "active" });
    };
    const stamp = (tripId: string, stopId: string, checkedInAt = new Date().toISOString()) =>
      post("/visits", { id: randomUUID(), tripId, stopId, checkedInAt, distanceM: 20, accuracyM: 10, fixAgeMs: 500 });
    const upload = async ({ storagePath }: { storagePath: string }, jpeg: Buffer) => {
      const headers = { ...jpegHeaders(jpeg), authorization: `Bearer ${token}` };
      expect((await fetch(url + storagePath, { method: "PUT", headers, body: new Uint8Array(jpeg) })).status).toBe(200);
    };
    return { email, token, user, get, post, put, patch, delete: verb("DELETE"), startTrip, stamp, upload };
  };

  return {
    url,
    dataDir,
    output: () => output,
    call,
    letterAfter,
    letterFor,
    account,
    /** Ends the process and keeps its data. */
    stop: (signal: NodeJS.Signals = "SIGKILL") => kill(signal),
    /** Starts it again on the same port and data. */
    restart: async () => {
      await kill("SIGKILL");
      kill = await boot();
    },
    close: async () => {
      await kill("SIGKILL");
      if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    },
  };
};

export type Server = Awaited<ReturnType<typeof startServer>>;
export type Account = Awaited<ReturnType<Server["account"]>>;
