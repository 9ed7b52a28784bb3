import { expect } from "vitest";
import { listOf, stopKey } from "@passport/core/sync/records";
import { stopNamed } from "@passport/core/testing/fixtures";
import { checkIn } from "@/store/checkin/checkIn";
import { valuesOf } from "@/store/journal/drafts";
import { deleteEntry, saveEntry } from "@/store/journal/journalCommands";
import { selectUnits, updateProfile } from "@/store/profile/profile";
import { selectRecords } from "@/store/records/ledgerSlice";
import { createTrip, endTrip, markStops, setDetour, startTrip } from "@/store/trips/tripCommands";
import { selectActiveTrip } from "@/store/trips/tripSelectors";
import { addPhotos } from "@/store/vault/addPhotos";
import { deletePhoto, editPhoto } from "@/store/vault/photoCommands";
import { nextTurn } from "../manualClock";
import { jpegNumbered } from "./memoryPhotos";
import type { promisesTo } from "./promises";
import type { SimulatedPhone } from "./simulatedPhone";
import { pickFrom, type Step, type StepKind } from "./steps";

// Few enough that the two phones meet at the same stops. The first and last complete a trip, and Kansas earns a badge.
const STOPS = [
  "route-66-begin-sign",
  "cars-on-the-route",
  "old-riverton-store",
  "rainbow-bridge",
  "baxter-springs-independent-oil-and-gas-station",
  "tee-pee-curios",
  "blue-swallow-motel",
  "cadillac-ranch",
  "santa-monica-pier",
].map(stopNamed);

/** Undefined if the app was killed before it could answer. */
const answerTo = <Answer>(command: Promise<Answer>) => Promise.race([command, nextTurn().then(() => undefined)]);

/** What a signed-in traveller does, through the commands that the screens dispatch. */
export const travellerSteps = (
  { app, camera }: SimulatedPhone,
  promises: ReturnType<typeof promisesTo>,
  { phone, pick }: Step,
  serial: number,
): Partial<Record<StepKind, () => Promise<unknown>>> => {
  const { dispatch, select } = app;
  const records = select(selectRecords);
  const trip = select(selectActiveTrip);
  const stop = pickFrom(STOPS, pick)!;
  // Sorted by what the traveller made them with, since ids differ from run to run.
  const anyTrip = pickFrom(
    listOf(records.trip).sort((a, b) => a.title.localeCompare(b.title)),
    pick,
  );
  const entry = pickFrom(
    listOf(records.entry).sort((a, b) => a.body.localeCompare(b.body)),
    pick,
  );
  const photo = pickFrom(
    listOf(records.photo).sort((a, b) => a.fingerprint!.localeCompare(b.fingerprint!)),
    pick,
  );
  const text = `Text ${serial}`;

  const saved = async (command: Promise<{ ok: boolean }>) => (await answerTo(command))?.ok;
  const newTrip = () =>
    saved(dispatch(createTrip({ title: text, direction: pick % 2 ? "EB" : "WB" }, { start: true })));

  const tap = async (times: number) => {
    if (!trip) return newTrip();
    app.standAt(stop);
    const results = await answerTo(Promise.all(Array.from({ length: times }, () => dispatch(checkIn(stop)))));
    const earned = results?.filter(({ kind }) => kind === "stamped").length ?? 0;
    const mayEarn = records.visit[stopKey({ tripId: trip.id, stopId: stop.id })] ? 0 : 1;
    expect(earned, "a stamp was doubled").toBeLessThanOrEqual(mayEarn);
  };

  const mark = async (state: "skipped" | "pending") => {
    const stopId = pickFrom(STOPS.slice(-3), pick)!.id;
    if (trip && (await saved(dispatch(markStops(trip.id, [stopId], state))))) {
      promises.chose(stopKey({ tripId: trip.id, stopId }), state, phone);
    }
  };

  const idOfText = () => listOf(select(selectRecords).entry).find(({ body }) => body === text)!.id;

  return {
    newTrip,
    stamp: () => tap(1),
    doubleTap: () => tap(2),
    skip: () => mark("skipped"),
    unskip: () => mark("pending"),
    detour: async () => trip && saved(dispatch(setDetour(trip.id, stop.id))),
    switchTrip: async () => anyTrip && saved(dispatch(startTrip(anyTrip.id))),
    endTrip: async () => trip && saved(dispatch(endTrip(trip.id, pick % 2 ? "completed" : "abandoned"))),
    setUnits: async () => {
      const units = select(selectUnits) === "mi" ? "km" : "mi";
      if (await saved(dispatch(updateProfile({ units })))) promises.chose("units", units, phone);
    },
    writeEntry: async () => {
      if (!anyTrip) return;
      const values = { tripId: anyTrip.id, title: "Day", body: text, stopId: stop.id, photoId: photo?.id ?? null };
      if (await saved(dispatch(saveEntry({ opening: {}, values })))) promises.wroteText(text, idOfText());
    },
    editEntry: async () => {
      if (!entry) return;
      const draft = {
        opening: { entryId: entry.id },
        baseVersion: entry.version,
        values: { ...valuesOf(entry), body: text },
      };
      if (await saved(dispatch(saveEntry(draft)))) promises.wroteText(text, idOfText(), entry.body);
    },
    deleteEntry: async () => {
      if (entry && (await saved(dispatch(deleteEntry(entry.id))))) promises.deletedRecord(entry.id, entry.body);
    },
    addPhoto: async () => {
      const visit = pickFrom(
        listOf(records.visit).sort((a, b) => a.stopId.localeCompare(b.stopId)),
        pick,
      );
      if (!visit) return;
      const bytes = await jpegNumbered(serial);
      camera.onShutter(() => {
        // Whatever then becomes of the disk or the app, a shot has no other copy.
        promises.tookPhoto(bytes);
        return bytes;
      });
      await answerTo(dispatch(addPhotos(visit.stopId, "camera")));
    },
    captionPhoto: async () => photo && saved(dispatch(editPhoto(photo.id, { caption: text }))),
    deletePhoto: async () => {
      if (photo && (await saved(dispatch(deletePhoto(photo.id))))) promises.deletedPhoto(photo);
    },
  };
};
