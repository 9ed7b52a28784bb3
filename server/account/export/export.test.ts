import { once } from "node:events";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import type { FileStore } from "../../files/fileStore";
import { furnishedTraveler } from "../../testing/sampleRequests";
import { shareServer } from "../../testing/suiteServer";
import type { TestServer } from "../../testing/testServer";
import { befriend, stopAt, writeEntry } from "../../testing/travel";
import { avatarKeyOf } from "../photos/photoKeys";
import { streamArchive } from "./archive";

let server: TestServer;
shareServer((started) => (server = started));

test("the export holds the user's records and pictures, and no secret or other address", async () => {
  const [traveler, friend] = [await furnishedTraveler(server), await server.signIn()];
  const [tripId, photoId] = [traveler.ids.tripId!, traveler.ids["/photos"]!];
  await befriend(traveler, friend);
  await traveler.put("/me/password", { password: "a long password" });
  await traveler.put(`/trips/${tripId}/stops/${stopAt(1)}`, { state: "skipped" });
  await traveler.delete(`/journal/${(await writeEntry(traveler, tripId)).id}`);

  const reply = await traveler.get("/me/export");
  expect(reply.headers).toMatchObject({ "content-type": "application/zip", "cache-control": "no-store" });
  const files = unzipSync(reply.bytes);
  const json = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]!));
  expect(json("account")).toEqual((await traveler.get("/me")).body);
  for (const list of ["trips", "visits", "photos", "journal"])
    expect(json(list)).toEqual((await traveler.get(`/${list}`)).body.items);
  expect([json("skips"), json("badges").length, json("friends").friends]).toMatchObject([
    [{ state: "skipped" }],
    2,
    [{ id: friend.user.id }],
  ]);
  expect(Buffer.from(files[`photos/${stopAt(0)}/${photoId}.jpg`]!)).toEqual(
    (await traveler.get(`/photos/${photoId}/file`)).bytes,
  );
  expect(files).toHaveProperty(["avatar.jpg"]);
  expect(Buffer.concat(Object.values(files)).toString()).not.toMatch(new RegExp(`argon2|${friend.user.email}`));
});

test("a store that is down gives 503, and a lost file is named in the archive", async () => {
  const traveler = await furnishedTraveler(server);
  server.memoryFiles.failNext(1, "open");
  expect((await traveler.get("/me/export")).status).toBe(503);
  await server.memoryFiles.remove(
    avatarKeyOf(traveler.user.id, (await traveler.get("/me")).body.avatarUrl.split("v=")[1]),
  );
  expect(strFromU8(unzipSync((await traveler.get("/me/export")).bytes)["missing-files.txt"]!)).toBe("avatar.jpg\n");
});

const PICTURES = Array.from({ length: 50 }, (_, index): [string, string] => [`${index}.jpg`, `${index}`]);
const archiveOf = (open: FileStore["open"]) =>
  streamArchive({ open } as FileStore, { records: {}, pictures: PICTURES });

test("the archive opens pictures only as it is read, and closes them when its reader leaves", async () => {
  const opened: Readable[] = [];
  const archive = archiveOf(async () => {
    opened.push(Readable.from(Array(32).fill(Buffer.alloc(65_536)), { objectMode: false }));
    return { size: 32 * 65_536, bytes: opened.at(-1)! };
  });
  await once(archive, "readable");
  await vi.waitFor(() => expect(opened[0]?.isPaused()).toBe(true));
  archive.destroy();
  await vi.waitFor(() => expect(opened.map(({ destroyed }) => destroyed)).toEqual([true]));
});

test("a picture that fails or comes up short breaks the archive off", async () => {
  const failing = new Readable({ read: () => void failing.destroy(new Error("The disk broke.")) });
  await expect(buffer(archiveOf(async () => ({ size: 9, bytes: failing })))).rejects.toThrow("The disk broke.");
  await expect(
    buffer(archiveOf(async () => ({ size: 9, bytes: Readable.from([Buffer.from("short")]) }))),
  ).rejects.toThrow();
});
