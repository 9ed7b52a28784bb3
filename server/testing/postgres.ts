import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import which from "which";
import { freePort } from "./freePorts";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder of PostgreSQL's programs, which Debian keeps off the path. */
export const postgresPrograms = (): string | undefined => {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, "bin"));
  const initdb = which.sync("initdb", { nothrow: true, path: [...folders, process.env.PATH].join(delimiter) });
  return initdb ? dirname(initdb) : undefined;
};

export const runSql = async (url: string, text: string): Promise<void> => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(text).finally(() => client.end());
};

/** Makes an empty database in the cluster, and gives its address. */
export const createDatabase = async (clusterUrl: string): Promise<string> => {
  const name = `t${randomUUID().replaceAll("-", "")}`;
  await runSql(clusterUrl, `create database ${name}`);
  return new URL(`/${name}`, clusterUrl).href;
};

// PostgreSQL refuses to run as root.
const unprivileged = (): { uid: number; gid: number } | undefined => {
  const idOf = (option: string): number => Number(execFileSync("id", [option, "nobody"]));
  return process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : undefined;
};

/** A throwaway cluster on loopback. It syncs to disk as a real one does only when `durable`, which benchmarks need. */
export const startPostgres = async ({ durable = false } = {}): Promise<{ url: string; stop: () => Promise<void> }> => {
  const programs = postgresPrograms();
  if (!programs) throw new Error("PostgreSQL is not installed.");
  const folder = mkdtempSync(join(tmpdir(), "passport-postgres-"));
  const owner = unprivileged();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };
  execFileSync(
    join(programs, "initdb"),
    ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"],
    options,
  );

  const port = await freePort();
  const config = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    `fsync=${durable ? "on" : "off"}`,
  ];
  const server = spawn(join(programs, "postgres"), ["-D", folder, ...config.flatMap((line) => ["-c", line])], {
    ...options,
    stdio: "ignore",
  });
  const exited = once(server, "exit");
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  while (
    !(await runSql(url, "select 1").then(
      () => true,
      () => false,
    ))
  ) {
    if (server.exitCode !== null) throw new Error("PostgreSQL did not start.");
    await sleep(50);
  }
  return {
    url,
    stop: async () => {
      server.kill("SIGQUIT");
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
};
