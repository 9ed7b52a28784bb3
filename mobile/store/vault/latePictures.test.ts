import { expect, test, vi } from "vitest";
import { geotagged, noiseJpeg } from "@passport/server/account/photos/testing/pictures";
import { isKeptPicture, isYetToBeAdded } from "@/services/photos/keptPictures";
import { deleteAccount, signOut } from "@/store/session/sessionCommands";
import { selectUserId } from "@/store/session/sessionSlice";
import { nextTurn } from "@/testing/manualClock";
import { addPhotos } from "./addPhotos";
import { uploadsAtRest } from "./testing/photoSteps";
import { photoTrip, STOP } from "./testing/photoTrip";
import { selectPhotosAt } from "./vaultSelectors";
import { selectAddReport } from "./vaultSlice";

const tripWithEndings = async () => {
  const trip = await photoTrip();
  const { phone, server, traveler } = trip;
  let session = traveler;
  const signInAgain = async () => {
    session = await server.signIn(traveler.user.email);
    await phone.signIn(session);
  };
  await signInAgain();
  const endings = {
    expires: async () => {
      await session.post("/auth/sign-out");
      await phone.sync();
      await expect.poll(() => phone.select(selectUserId)).toBeNull();
    },
    "is signed out": () => phone.dispatch(signOut()),
    "is deleted": () => phone.dispatch(deleteAccount()),
  };
  const expectUploaded = async (count: number) => {
    const uploaded = async () => (await traveler.get("/photos")).body.items.map(({ uploadState }) => uploadState);
    await expect.poll(uploaded, { timeout: 20_000 }).toEqual(Array(count).fill("done"));
    await expect.poll(async () => (await phone.files.names()).filter(isYetToBeAdded)).toEqual([]);
  };
  /** One camera shot, with `meanwhile` happening while the camera is open. */
  const shoot = async (meanwhile: () => Promise<unknown>) => {
    const { picker } = phone.photos;
    const { pick } = picker;
    phone.photos.willPick([{ name: "camera.jpg", bytes: await geotagged(await noiseJpeg(1)) }]);
    vi.spyOn(picker, "pick").mockImplementationOnce((...choice) => meanwhile().then(() => pick(...choice)));
    await phone.dispatch(addPhotos(STOP.id, "camera"));
  };
  return { ...trip, endings, signInAgain, expectUploaded, shoot };
};

test.each(["expires", "is signed out"] as const)(
  "pictures still being added when the account %s wait for it, and reach no other",
  async (ending) => {
    const { phone, server, endings, signInAgain, expectUploaded } = await tripWithEndings();
    const { filesOf } = phone.photos;
    let saves = 0;
    // The end comes between the second picture's two files.
    vi.spyOn(phone.photos, "filesOf").mockImplementation((userId) => ({
      ...filesOf(userId),
      save: async (name, bytes) => {
        if (++saves === 4) await endings[ending]();
        await filesOf(userId).save(name, bytes);
      },
    }));
    await signInAgain();
    await phone.add(...(await Promise.all([1, 2, 3].map((seed) => noiseJpeg(seed)))));
    expect(phone.select(selectUserId)).toBeNull();

    await phone.relaunch();
    const stranger = await server.signIn();
    await phone.signIn(stranger);
    await uploadsAtRest(phone);
    expect(phone.select((state) => selectPhotosAt(state, STOP.id))).toEqual([]);
    expect((await stranger.get("/photos")).body.items).toEqual([]);

    await signInAgain();
    await expectUploaded(3);
  },
);

test("a picture whose files a sign-out clears just before it is recorded is not lost", async () => {
  const { phone, signInAgain, expectUploaded } = await tripWithEndings();
  const { filesOf } = phone.photos;
  let signingOut: Promise<void> | undefined;
  let onCleared = () => {};
  vi.spyOn(phone.photos, "filesOf").mockImplementation((userId) => ({
    ...filesOf(userId),
    save: async (name, bytes) => {
      await filesOf(userId).save(name, bytes);
      if (signingOut || !name.includes("thumb")) return;
      signingOut = phone.dispatch(signOut());
      await new Promise<void>((resolve) => (onCleared = resolve));
    },
    clear: async () => {
      await filesOf(userId).clear();
      onCleared();
      await nextTurn();
    },
  }));
  await signInAgain();
  await phone.add(await noiseJpeg(1));
  await signingOut;

  await signInAgain();
  await expectUploaded(1);
});

test.each(["expires", "is signed out"] as const)(
  "a camera shot that Android hands over late, after killing the app, is kept when the account %s",
  async (ending) => {
    const { phone, endings, signInAgain, expectUploaded } = await tripWithEndings();
    // A reply that is still on its way would reach the killed app, which a test cannot really stop.
    await uploadsAtRest(phone);
    const opened = phone.photos.willBeKilledPicking([{ name: "camera.jpg", bytes: await noiseJpeg(1) }]);
    void phone.dispatch(addPhotos(STOP.id, "camera"));
    await opened;
    vi.spyOn(phone.photos.picker, "recover").mockResolvedValueOnce([]);
    await phone.relaunch();
    await endings[ending]();
    await expect.poll(phone.files.names, { timeout: 20_000 }).toEqual([expect.toSatisfy(isKeptPicture)]);

    await signInAgain();
    await expectUploaded(1);
  },
);

test("a camera shot that comes back under another account is kept for its own, without the camera's tags", async () => {
  const { phone, server, traveler, endings, signInAgain, expectUploaded, shoot } = await tripWithEndings();
  const stranger = await server.signIn();
  await shoot(() => endings.expires().then(() => phone.signIn(stranger)));
  expect(phone.select(selectAddReport)).toBeNull();
  expect(await phone.photos.filesOf(stranger.user.id).names()).toEqual([]);
  const [kept] = await phone.files.names();
  expect(Buffer.from((await phone.files.read(kept!))!).includes("SECRET")).toBe(false);

  await signInAgain();
  await expectUploaded(1);
  expect((await traveler.get("/photos")).body.items[0].takenAt).toBe("2026-05-14T14:30:00.000Z");
});

test("a camera shot that comes back after its account has signed in again is added at once", async () => {
  const { endings, signInAgain, expectUploaded, shoot } = await tripWithEndings();
  await shoot(() => endings.expires().then(signInAgain));
  await expectUploaded(1);
});

test("a camera shot that comes back after its account is deleted is not kept", async () => {
  const { phone, endings, shoot } = await tripWithEndings();
  await shoot(endings["is deleted"]);
  expect(await phone.files.names()).toEqual([]);
});
