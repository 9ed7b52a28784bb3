import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { AwsClient } from "aws4fetch";
import which from "which";
import { freePorts } from "../../testing/freePorts";
import { lacks } from "../../testing/needs";
import type { S3Settings } from "../s3Store";

export const lacksS3 = (): boolean => lacks("SeaweedFS's weed, the S3 server", which.sync("weed", { nothrow: true }));

export interface S3Server {
  settings: S3Settings;
  /** The same settings as the server's environment variables. */
  env: Record<string, string>;
  stop: () => Promise<void>;
}

/** A real S3-compatible server on loopback that checks signatures, with one empty bucket. */
export const startS3Server = async (): Promise<S3Server> => {
  const folder = await mkdtemp(join(tmpdir(), "passport-s3-"));
  const [accessKeyId, secretAccessKey] = ["passport", randomUUID()];
  const identity = { name: "passport", credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }] };
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities: [{ ...identity, actions: ["Admin"] }] }));

  const portNames = ["s3", "master", "volume", "filer"].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(portNames.length);
  const flags = {
    ...Object.fromEntries(portNames.map((name, at) => [name, ports[at]])),
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.port.iceberg": 0,
    "s3.localSocket": join(folder, "s3.sock"),
    "filer.localSocket": join(folder, "filer.sock"),
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 256,
    "volume.max": 40,
    "volume.minFreeSpace": 0,
  };
  const weed = spawn("weed", ["server", ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {
    cwd: folder,
    stdio: ["ignore", "ignore", "pipe"],
  });
  let log = "";
  weed.stderr.on("data", (chunk) => (log = (log + chunk).slice(-2_000)));
  const exited = once(weed, "exit");
  const kill = () => void weed.kill("SIGKILL");
  process.once("exit", kill);
  const stop = async () => {
    process.off("exit", kill);
    kill();
    await exited;
    for (const part of ["s3", "master", "volume", "filer"]) {
      await rm(`/tmp/seaweedfs-${part}-grpc-${ports[portNames.indexOf(`${part}.port.grpc`)]}.sock`, { force: true });
    }
    await rm(folder, { recursive: true, force: true });
  };

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const settings = { endpoint, bucket: "photos", region: "us-east-1", accessKeyId, secretAccessKey };
  const client = new AwsClient({ ...settings, service: "s3", retries: 0 });
  const succeeds = async (method: string, path: string, body?: string) => {
    const deadline = Date.now() + 90_000;
    while (!(await client.fetch(endpoint + path, { method, body }).catch(() => null))?.ok) {
      if (weed.exitCode !== null || Date.now() > deadline) {
        await stop();
        throw new Error(`weed did not start:\n${log}`);
      }
      await sleep(100);
    }
  };
  await succeeds("PUT", "/photos");
  // A new master takes one write, and holds the next for some 13 seconds while it makes volumes.
  for (const body of ["first", "second"]) await succeeds("PUT", "/photos/ready", body);
  await succeeds("DELETE", "/photos/ready");

  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: settings.bucket,
    S3_REGION: settings.region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
  return { settings, env, stop };
};
