import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { expect, test, vi } from "vitest";
import { disk } from "@/testing/expoFileSystem";
import { openSqlite } from "./openSqlite";

vi.mock("expo-file-system", () => import("@/testing/expoFileSystem"));
vi.mock("expo-sqlite", () => ({ openDatabaseAsync: vi.fn() }));
vi.mock("react-native", () => ({ Platform: {} }));

const folderOpened = async (OS: string, name: string) => {
  Object.assign(Platform, { OS });
  await openSqlite(name);
  return vi.mocked(openDatabaseAsync).mock.lastCall![2] ?? "the default";
};

test("on iOS the positions move out of the folder that is backed up, and the account's records stay", async () => {
  for (const name of ["account-1.db", "places.db", "places.db-journal"]) {
    disk.files.set(`file:///documents/SQLite/${name}`, Buffer.from(name));
  }
  expect(await folderOpened("ios", "account-1.db")).toBe("the default");
  expect(await folderOpened("ios", "places.db")).toBe("file:///cache");
  expect([...disk.files.keys()].sort()).toEqual([
    "file:///cache/places.db",
    "file:///cache/places.db-journal",
    "file:///documents/SQLite/account-1.db",
  ]);
});

test("on Android, which may empty the cache of a running app, the positions stay in the default folder", async () => {
  expect(await folderOpened("android", "places.db")).toBe("the default");
});
