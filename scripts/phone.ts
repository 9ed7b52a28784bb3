import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { stopWithNpm } from "@passport/server/http/stopWithNpm";
import { readSettings, urlOf } from "@passport/server/settings";
import { EXPO_CLI, EXPO_ENV, MOBILE } from "./expo";
import { fromRoot } from "./fromRoot";

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === "IPv4" && !network.internal)?.address;

const host = process.env.HOST ?? lanAddress;
if (!host) {
  console.error(
    "This computer is on no network. Join the phone's Wi-Fi, or set HOST to this computer's address on it.",
  );
  process.exit(1);
}

const { port } = readSettings(process.env);
const env = { ...EXPO_ENV, HOST: host, PUBLIC_URL: process.env.PUBLIC_URL ?? urlOf(host, port) };

const children = [
  spawn(process.execPath, ["--import", "tsx", fromRoot("server/cli/main.ts"), "serve", "--no-web"], {
    env,
    stdio: ["ignore", "inherit", "inherit"],
  }),
  // Expo would take PORT for its own.
  spawn(process.execPath, [EXPO_CLI, "start", "--port", "8081", ...process.argv.slice(2)], {
    cwd: MOBILE,
    env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: "inherit",
  }),
];

const stopBoth = (): void => children.forEach((child) => child.kill());
stopWithNpm();
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopBoth);
for (const child of children) {
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
