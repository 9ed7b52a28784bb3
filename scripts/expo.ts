import { createRequire } from "node:module";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");
export const MOBILE = join(ROOT, "mobile");

export const EXPO_CLI = createRequire(join(MOBILE, "package.json")).resolve("expo/bin/cli");

/** The app needs no Expo account or service. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
