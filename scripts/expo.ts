import { createRequire } from "node:module";
import { fromRoot } from "./fromRoot";

export const MOBILE = fromRoot("mobile");

export const EXPO_CLI = createRequire(fromRoot("mobile/package.json")).resolve("expo/bin/cli");

/** The app needs no Expo account or service. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
