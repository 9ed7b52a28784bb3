import type { OutboxItem } from "./outboxItem";
import { PROFILE_KEY, type RecordKind, stopKey } from "./records";
import type { Write } from "./writes";

export const subjectName = (kind: RecordKind, key: string): string => `${kind}/${key}`;

/** The record that a write is about. A skip and a stamp of one stop share a subject. */
export const subjectOf = (write: Write): string => {
  switch (write.kind) {
    case "updateProfile":
      return subjectName("profile", PROFILE_KEY);
    case "createTrip":
      return subjectName("trip", write.body.id);
    case "updateTrip":
      return subjectName("trip", write.id);
    case "markStop":
      return subjectName("visit", stopKey(write));
    case "createVisit":
      return subjectName("visit", stopKey(write.body));
    case "createPhoto":
      return subjectName("photo", write.body.id);
    case "updatePhoto":
    case "deletePhoto":
      return subjectName("photo", write.id);
    case "createEntry":
      return subjectName("entry", write.body.id);
    case "updateEntry":
    case "deleteEntry":
      return subjectName("entry", write.id);
  }
};

const ACTIVE_TRIP = "activeTrip";
const stopsOf = (tripId: string): string => `stopsOf/${tripId}`;
const linkedPhoto = (photoId?: string | null): string[] => (photoId ? [subjectName("photo", photoId)] : []);

/** Beyond its own subject: what a write affects, and what must be settled before it goes. */
const tiesOf = (write: Write): { affects?: string[]; needs?: string[] } => {
  switch (write.kind) {
    case "updateTrip": {
      // A stamp can end a detour or a trip, so a later change to the trip must not overtake it.
      const affects = write.body.status ? [ACTIVE_TRIP] : [];
      return { affects, needs: [...affects, stopsOf(write.id)] };
    }
    case "markStop":
    case "createVisit": {
      const { tripId } = write.kind === "markStop" ? write : write.body;
      return { affects: [stopsOf(tripId)], needs: [subjectName("trip", tripId)] };
    }
    case "createPhoto":
      return { needs: [subjectName("trip", write.body.tripId), subjectName("visit", stopKey(write.body))] };
    case "createEntry":
      return { needs: [subjectName("trip", write.body.tripId), ...linkedPhoto(write.body.photoId)] };
    case "updateEntry":
      return { needs: linkedPhoto(write.body.photoId) };
    default:
      return {};
  }
};

const urgency = ({ write }: OutboxItem): number => (write.kind === "updateProfile" ? 1 : 0);

/** The waiting writes that depend on no earlier waiting one, so they can go together. Privacy changes come first. */
export const independentWrites = (outbox: readonly OutboxItem[]): OutboxItem[] => {
  const unsettled = new Set<string>();
  return outbox
    .filter(({ state, write }) => {
      if (state !== "waiting") return false;
      const subject = subjectOf(write);
      const { affects = [], needs = [] } = tiesOf(write);
      const isFree = ![subject, ...needs].some((name) => unsettled.has(name));
      for (const name of [subject, ...affects]) unsettled.add(name);
      return isFree;
    })
    .sort((a, b) => urgency(b) - urgency(a));
};
