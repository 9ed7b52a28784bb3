import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { beforeAll, expect, test } from "vitest";

interface Introspection {
  extra: Record<string, unknown>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: object };
      android: { manifest: { manifest: Record<"uses-permission" | "application", { $: Record<string, string> }[]> } };
    };
  };
}

let app: Introspection;

beforeAll(async () => {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { stdout } = await promisify(execFile)(process.execPath, [expo, "config", "--type", "introspect", "--json"], {
    cwd: import.meta.dirname,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      PUBLIC_URL: "https://passport.example",
      ANONYMOUS_URL: "https://roads.example",
    },
  });
  app = JSON.parse(stdout);
});

test("iOS asks for the camera, photos and location, and nothing else", () => {
  const { infoPlist, entitlements } = app._internal.modResults.ios;
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  expect(entitlements).toEqual({});
});

test("the Android app's own manifest holds only what the app uses", () => {
  const asked = app._internal.modResults.android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => [$["android:name"]!.replace("android.permission.", ""), $["android:maxSdkVersion"] ?? "all"]);
  expect(Object.fromEntries(asked)).toEqual({
    ACCESS_BACKGROUND_LOCATION: "all",
    ACCESS_COARSE_LOCATION: "all",
    ACCESS_FINE_LOCATION: "all",
    INTERNET: "all",
    VIBRATE: "all",
    // The image picker needs them on older phones.
    READ_EXTERNAL_STORAGE: "32",
    WRITE_EXTERNAL_STORAGE: "32",
  });
});

test("Android backs nothing up, and a transfer to a new phone leaves out the app's files", () => {
  expect(app._internal.modResults.android.manifest.manifest.application[0]!.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  });
});

test("the server addresses and the map key come from the environment", () => {
  expect(app.extra).toEqual({
    apiUrl: "https://passport.example",
    anonymousUrl: "https://roads.example",
    hasAndroidMapKey: false,
  });
});
