import { expect, test, vi } from "vitest";
import * as pictures from "@passport/server/account/photos/testing/pictures";
import { isShot, originOfShot, shotName } from "@/services/photos/waitingShots";
import { deleteAccount, signOut } from "@/store/session/sessionCommands";
import { addPhotos } from "./addPhotos";
import { addWaitingShots } from "./cameraShots";
import { uploadsAtRest } from "./testing/photoSteps";
import { NEEDS_ROOM, photoTrip, STOP } from "./testing/photoTrip";
import { selectPhotosAt } from "./vaultSelectors";
import { reportRead, selectAddReport } from "./vaultSlice";

const tagged = await pictures.geotagged(await pictures.noiseJpeg(1));

const cameraTrip = async () => {
  const trip = await photoTrip();
  const { phone, traveler } = trip;
  const shoot = (bytes = tagged) => {
    phone.photos.willPick([{ name: "camera.jpg", bytes }]);
    return phone.dispatch(addPhotos(STOP.id, "camera"));
  };
  const uploaded = async () => {
    const onServer = async () => (await traveler.get("/photos")).body.items;
    await expect.poll(onServer, { timeout: 20_000 }).toMatchObject([{ uploadState: "done" }]);
    const [photo] = await onServer();
    await expect.poll(phone.files.names).toEqual([`${photo.id}.full.jpg`, `${photo.id}.thumb.jpg`]);
    return photo;
  };
  /** The next decoding never ends, as when the app is killed in it. */
  const killedDecoding = async (start: () => unknown) => {
    const { picker } = phone.photos;
    const { reopen } = picker;
    await new Promise<void>((decoding) => {
      const decode = () => new Promise<never>(() => decoding());
      vi.spyOn(picker, "reopen").mockImplementationOnce((...file) => ({ ...reopen(...file), decode }));
      start();
    });
  };
  const retry = () =>
    phone.dispatch(async (dispatch, _getState, { account }) =>
      dispatch(addWaitingShots(account!, await phone.files.names())),
    );
  return { ...trip, shoot, uploaded, killedDecoding, retry };
};

test.each(NEEDS_ROOM)(
  "with no room for %s, a shot waits without its position, and is added on a return to the app",
  async (what) => {
    const { phone, shoot, uploaded, retry } = await cameraTrip();
    phone.lackRoomFor(what);
    await shoot();
    expect(phone.select(selectAddReport)).toMatchObject({ added: 0, problems: [{ problem: "shotWaits" }] });
    phone.dispatch(reportRead());
    await retry();
    expect(phone.select(selectAddReport)).toBeNull();
    const names = await phone.files.names();
    expect(names).toEqual([expect.toSatisfy(isShot)]);
    expect(Buffer.from((await phone.files.read(names[0]!))!).includes("SECRET")).toBe(false);

    phone.lackRoomFor(null);
    [false, true].forEach(phone.setForeground);
    expect(await uploaded()).toMatchObject({ stopId: STOP.id, takenAt: "2026-05-14T14:30:00.000Z" });
    expect(phone.select(selectAddReport)).toMatchObject({ added: 1, problems: [] });
    expect(await phone.add(tagged)).toEqual([]);
  },
);

test("a sideways shot that the app was killed while adding arrives upright after the next launch", async () => {
  const { phone, shoot, uploaded, killedDecoding, onServer } = await cameraTrip();
  const sideways = await pictures.turnedJpeg(6);
  await killedDecoding(() => shoot(sideways));
  await phone.relaunch();
  expect(await pictures.cornersOf(await onServer((await uploaded()).id))).toEqual(pictures.UPRIGHT_CORNERS);
});

test("a shot that kills the app three times is given up, and the traveller is told", async () => {
  const { phone, shoot, killedDecoding } = await cameraTrip();
  await killedDecoding(shoot);
  await killedDecoding(phone.relaunch);
  await killedDecoding(phone.relaunch);
  await phone.relaunch();
  await expect.poll(() => phone.select(selectAddReport)).toMatchObject({ problems: [{ problem: "unreadable" }] });
  expect(await phone.files.names()).toEqual([]);
});

test("a shot that the decoder fails on once is kept, and added at the next try", async () => {
  const { phone, shoot, uploaded, retry } = await cameraTrip();
  const { reopen } = phone.photos.picker;
  const decode = () => Promise.reject(new Error("Out of memory"));
  vi.spyOn(phone.photos.picker, "reopen").mockImplementationOnce((...file) => ({ ...reopen(...file), decode }));
  await shoot();
  expect(phone.select(selectAddReport)).toMatchObject({ added: 0, problems: [{ problem: "shotTriesAgain" }] });
  await retry();
  await uploaded();
});

test("a waiting shot outlasts a sign-out, and reaches no other account", async () => {
  const { phone, server, traveler, shoot, uploaded } = await cameraTrip();
  phone.photos.diskIsFull = true;
  await shoot();
  await phone.dispatch(signOut());
  phone.photos.diskIsFull = false;
  await phone.signIn(await server.signIn());
  await uploadsAtRest(phone);
  expect(phone.select((state) => selectPhotosAt(state, STOP.id))).toEqual([]);
  await phone.signIn(await server.signIn(traveler.user.email));
  await uploaded();
});

test("a waiting shot goes when its account is deleted", async () => {
  const { phone, shoot } = await cameraTrip();
  phone.photos.diskIsFull = true;
  await shoot();
  expect(await phone.files.names()).toHaveLength(1);
  await phone.dispatch(deleteAccount());
  expect(await phone.files.names()).toEqual([]);
});

test("a shot that is no JPEG is added all the same", async () => {
  const { shoot, uploaded } = await cameraTrip();
  await shoot(await pictures.quadrants(30, 20).png().toBuffer());
  expect(await uploaded()).toMatchObject({ width: 30, height: 20 });
});

test.each([null, "1969-07-20T20:17:00.000Z"])("a shot's name holds its facts, with %s as the time taken", (takenAt) => {
  const origin = {
    tripId: crypto.randomUUID(),
    stopId: "a-".repeat(40),
    createdAt: "2027-05-14T16:30:00.123Z",
    takenAt,
    fingerprint: `${"+/aZ".repeat(10)}+/0=`,
  };
  expect(originOfShot(shotName(origin))).toEqual(origin);
  // A file system allows 255 bytes, and the count of tries is first saved under a longer name.
  expect(`${shotName(origin)}.tries.draft`).toMatch(/^[\w.~-]{1,255}$/);
});
