import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect } from "vitest";
import { editFor, listOf, noRecords, RECORD_KINDS, withEdits } from "@passport/core/sync/records";
import type { TestServer } from "@passport/server/testing/testServer";
import { unsentPhotoIds } from "@/services/photos/fileNotes";
import { selectOutbox, selectRecords } from "@/store/records/ledgerSlice";
import { signOut } from "@/store/session/sessionCommands";
import { selectUserId } from "@/store/session/sessionSlice";
import { discardRefused } from "@/store/sync/syncCommands";
import { retryPhotos } from "@/store/vault/photoCommands";
import { ownership, promisesTo } from "./promises";
import { type SimulatedPhone, simulatedPhone } from "./simulatedPhone";
import { pickFrom, type Step, type StepKind } from "./steps";
import { travellerSteps } from "./traveller";

const [MINUTE_MS, DAY_MS] = [60_000, 86_400_000];

export interface DriveOptions {
  /** Breaks a phone on purpose, after each step. */
  sabotage?: (phone: SimulatedPhone) => void;
}

/** Runs the steps on two phones and two accounts, then lets the signal return, and checks every promise. */
export const drive = async (server: TestServer, steps: readonly Step[], { sabotage }: DriveOptions = {}) => {
  const owners = ownership();
  const accounts = [0, 1].map(() => ({ email: `${randomUUID()}@example.com`, promises: promisesTo(), used: false }));
  const seats = [];
  for (let count = 0; count < 2; count++) {
    seats.push({
      phone: await simulatedPhone(server, owners.inspect),
      account: 0,
      shown: [new Set<string>(), new Set<string>()],
    });
  }
  type Seat = (typeof seats)[number];

  const rest = async ({ phone, account, shown }: Seat) => {
    await phone.comeToRest();
    sabotage?.(phone);
    const userId = phone.app.select(selectUserId);
    if (!userId) return;
    const records = phone.app.select(selectRecords);
    const index = accountIndexOf.get(userId) ?? account;
    for (const key of shown[index]!) expect(records.visit[key], "a stamp was lost from its phone").toBeTruthy();
    for (const key of Object.keys(records.visit))
      [shown[index]!, accounts[index]!.promises.stamps].forEach((set) => set.add(key));
    for (const kind of RECORD_KINDS) for (const id of Object.keys(records[kind])) owners.claim(id, userId);
    for (const { key } of phone.app.select(selectOutbox)) owners.claim(key, userId);
  };

  const accountIndexOf = new Map<string, number>();
  const seatedAs = (seat: Seat) => accountIndexOf.get(seat.phone.app.select(selectUserId) ?? "");

  const signIn = async (seat: Seat) => {
    const account = accounts[seat.account]!;
    const session = await server.signIn(account.email);
    account.used = true;
    accountIndexOf.set(session.user.id, seat.account);
    owners.claim(session.token, session.user.id);
    // Signing in over another account signs that one out, and what it had synced leaves the phone.
    seat.shown[seatedAs(seat) ?? -1]?.clear();
    void seat.phone.app.signIn(session).catch(() => undefined);
    await rest(seat);
  };

  const switchAccount = async (seat: Seat) => {
    seat.shown[seatedAs(seat) ?? -1]?.clear();
    void seat.phone.app.dispatch(signOut());
    seat.account = 1 - seat.account;
    await rest(seat);
  };

  const deliverAll = async (seat: Seat) => {
    for (let count = 0; !seat.phone.link.isQuiet(); count++) {
      expect(count, "the phone never stops sending").toBeLessThan(1000);
      await seat.phone.link.decide("delivered");
      await rest(seat);
    }
  };

  const worldSteps = (seat: Seat, { pick, fate }: Step): Partial<Record<StepKind, () => unknown>> => {
    const { app, link, trouble, kill } = seat.phone;
    return {
      kill,
      network: () => link.decide(fate, pick),
      goodSignal: () => deliverAll(seat),
      lateArrival: () => link.arriveLate(pick),
      wait: () => app.clock.advance(pickFrom([2000, 40_000, 6 * MINUTE_MS], pick)!),
      toggleAirplaneMode: () => app.setConnection({ online: !app.state.connection.online }),
      returnToApp: () => [false, true].forEach(app.setForeground),
      killInMidWrite: () => (trouble.statementsToLive = 1 + (pick % 8)),
      toggleFullDisk: () => (trouble.diskFull = !trouble.diskFull && pick % 2 === 0),
      jumpClock: () =>
        app.clock.jump(pickFrom([-400 * DAY_MS, -DAY_MS, -MINUTE_MS, 90 * MINUTE_MS, 400 * DAY_MS], pick)!),
      switchAccount: () => switchAccount(seat),
      // A restart costs more than the rest of a run, so most of these steps pass.
      restartServer: () => pick % 4 === 0 && server.restart(),
    };
  };

  for (const [serial, step] of steps.entries()) {
    const seat = seats[step.phone]!;
    const worldStep = worldSteps(seat, step)[step.kind];
    if (worldStep) await worldStep();
    else {
      if (seatedAs(seat) !== seat.account) await signIn(seat);
      const account = accounts[seatedAs(seat) ?? -1];
      if (account) await travellerSteps(seat.phone, account.promises, step, serial)[step.kind]!();
    }
    await rest(seat);
  }

  const recover = async (seat: Seat, account: number) => {
    const { app, link, trouble } = seat.phone;
    Object.assign(trouble, { diskFull: false, statementsToLive: Infinity });
    seat.account = account;
    app.setConnection({ online: true });
    // Storage is freed in the phone's settings.
    [false, true].forEach(app.setForeground);
    await link.arriveAllLate();
    await rest(seat);
    const isSettled = () =>
      seatedAs(seat) === account &&
      app.select(({ ledger, sync }) => !sync.trouble && ledger.outbox.length + unsentPhotoIds(ledger).length === 0);
    // Two polls at the least, and at most three of the longest backoffs. Each request is answered before it times out.
    for (let minutes = 0; minutes < 18 && (minutes < 2 || !isSettled()); minutes++) {
      if (seatedAs(seat) !== account) await signIn(seat);
      void app.dispatch(retryPhotos(app.select((state) => unsentPhotoIds(state.ledger))));
      await app.clock.advance(MINUTE_MS, () => rest(seat).then(() => deliverAll(seat)));
    }
    // The one honest refusal: an edit of an entry that the other phone deleted. Its text is still shown.
    for (const item of app.select(selectOutbox)) {
      expect(item, "a write is stuck").toMatchObject({ state: "refused", write: { kind: "updateEntry" } });
      await app.dispatch(discardRefused(item));
    }
    await deliverAll(seat);
  };

  for (const [index, { email, promises, used }] of accounts.entries()) {
    if (!used) continue;
    for (const seat of [...seats, seats[0]!]) await recover(seat, index);

    const traveler = await server.signIn(email);
    const onServer = withEdits(noRecords(), (await traveler.get("/changes")).body.items.map(editFor));
    const visits = (await traveler.get("/visits")).body.items;
    expect(visits.length, "a stamp was doubled").toBe(Object.keys(onServer.visit).length);
    promises.expectKept(onServer);
    for (const { phone } of seats)
      expect(phone.app.select(selectRecords), "a phone and the server differ").toEqual(onServer);

    const photos = listOf(onServer.photo);
    const fingerprints = photos.map(({ fingerprint }) => fingerprint);
    expect(fingerprints.sort(), "a photo was lost or doubled").toEqual([...promises.photos.keys()].sort());
    for (const { id, fingerprint } of photos) {
      const bytes = promises.photos.get(fingerprint)!;
      const stored = await traveler.get(`/photos/${id}/file`);
      expect(stored.status, "a photo's file was lost").toBe(200);
      const [sent, kept] = await Promise.all([bytes, stored.bytes].map((jpeg) => sharp(jpeg).raw().toBuffer()));
      expect(kept!.equals(sent!), "a photo is corrupt").toBe(true);
    }
  }
  expect(owners.breaches, "a write went up under another account").toEqual([]);
};
