import { badgesToAward, type Deeds } from "../badges/earning";
import { patchedTrips, plannedTrip, tripAfterStamp, tripLeavingStop } from "../trips/lifecycle";
import type { EntryText, JournalEntry } from "../wire/journal";
import { type NewPhoto, type Photo, photoFilePath } from "../wire/photos";
import type { Stop } from "../wire/stops";
import type { Trip } from "../wire/trips";
import { type Draft, draftOver } from "./draft";
import type { OutboxItem } from "./outboxItem";
import { PROFILE_KEY, type Records, stopKey } from "./records";

export interface ReplayContext {
  userId: string;
  stops: readonly Stop[];
}

const queuedPhoto = (body: NewPhoto, userId: string, now: string): Photo => ({
  ...body,
  userId,
  storagePath: photoFilePath(body.id),
  caption: body.caption ?? "",
  isPublic: body.isPublic ?? false,
  uploadState: "queued",
  receivedBytes: 0,
  fingerprint: body.fingerprint ?? null,
  takenAt: body.takenAt ?? null,
  createdAt: body.createdAt ?? now,
});

const textOf = (draft: Draft, text: EntryText): Pick<JournalEntry, keyof EntryText> => ({
  title: text.title,
  body: text.body,
  stopId: text.stopId ?? null,
  photoId: text.photoId && draft.get("photo", text.photoId) !== null ? text.photoId : null,
});

const editTrip = (draft: Draft, tripId: string, edit: (trip: Trip) => Trip[]): void => {
  const trip = draft.get("trip", tripId);
  for (const edited of trip ? edit(trip) : []) if (edited !== trip) draft.put("trip", edited.id, edited);
};

const award = (draft: Draft, deeds: Deeds, stops: readonly Stop[]): void => {
  for (const badge of badgesToAward(deeds, stops, draft.all("badge"))) draft.put("badge", badge.badgeId, badge);
};

const photoDeeds = (draft: Draft): Deeds => ({ photoTimes: draft.all("photo").map(({ createdAt }) => createdAt) });

const apply = (draft: Draft, { write, queuedAt: now }: OutboxItem, { userId, stops }: ReplayContext): void => {
  switch (write.kind) {
    case "updateProfile": {
      const profile = draft.get("profile", PROFILE_KEY);
      return profile ? draft.put("profile", PROFILE_KEY, { ...profile, ...write.body }) : undefined;
    }
    case "createTrip":
      if (draft.get("trip", write.body.id)) return;
      return draft.put("trip", write.body.id, plannedTrip(write.body, userId, now));
    case "updateTrip": {
      const active = draft.all("trip").find(({ status }) => status === "active");
      return editTrip(draft, write.id, (trip) => patchedTrips(trip, write.body, active, now));
    }
    case "markStop": {
      const { tripId, stopId, body } = write;
      draft.put("stopState", stopKey(write), { tripId, stopId, state: body.state, updatedAt: body.updatedAt ?? now });
      return editTrip(draft, tripId, (trip) => (body.state === "skipped" ? [tripLeavingStop(trip, stopId)] : []));
    }
    case "createVisit": {
      const { body } = write;
      if (draft.get("visit", stopKey(body))) return;
      draft.put("visit", stopKey(body), { ...body, userId, verified: true });
      return editTrip(draft, body.tripId, (trip) => [tripAfterStamp(trip, stops, body.stopId, body.checkedInAt)]);
    }
    case "createPhoto":
      if (draft.get("photo", write.body.id) !== undefined) return;
      return draft.put("photo", write.body.id, queuedPhoto(write.body, userId, now));
    case "updatePhoto": {
      const photo = draft.get("photo", write.id);
      return photo ? draft.put("photo", write.id, { ...photo, ...write.body }) : undefined;
    }
    case "deletePhoto":
      // The server saw the photo before its deletion, and a badge is never taken back.
      award(draft, photoDeeds(draft), stops);
      draft.put("photo", write.id, null);
      for (const entry of draft.all("entry")) {
        if (entry.photoId === write.id) draft.put("entry", entry.id, { ...entry, photoId: null });
      }
      return;
    case "createEntry": {
      const { id, tripId, createdAt = now } = write.body;
      if (draft.get("entry", id) !== undefined) return;
      const text = textOf(draft, write.body);
      return draft.put("entry", id, { id, userId, tripId, ...text, version: id, createdAt, updatedAt: createdAt });
    }
    case "updateEntry": {
      const { id, tripId, body } = write;
      const { version, updatedAt } = body;
      const createdAt = draft.get("entry", id)?.createdAt ?? updatedAt;
      return draft.put("entry", id, { id, userId, tripId, ...textOf(draft, body), version, createdAt, updatedAt });
    }
    case "deleteEntry":
      return draft.put("entry", write.id, null);
  }
};

/** A refused write has no effect, except that the traveller's words and pictures stay until fixed or removed. */
const takesEffect = ({ state, write }: OutboxItem): boolean =>
  state !== "refused" ||
  ["createTrip", "createPhoto", "updatePhoto", "createEntry", "updateEntry"].includes(write.kind);

/**
 * The records that the outbox adds to, or changes in, what the server has confirmed.
 * Replaying on every pull is what keeps a pull from overwriting an unsent edit.
 */
export const replay = (confirmed: Records, outbox: readonly OutboxItem[], context: ReplayContext): Records => {
  const draft = draftOver(confirmed);
  for (const item of outbox) if (takesEffect(item)) apply(draft, item, context);
  if (Object.keys(draft.edits.visit).length > 0) award(draft, { visits: draft.all("visit") }, context.stops);
  if (Object.keys(draft.edits.photo).length > 0) award(draft, photoDeeds(draft), context.stops);
  return draft.edits;
};
