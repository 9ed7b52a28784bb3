import type { JournalEntry } from "@passport/core/wire/journal";
import { noteSpace } from "@/store/records/noteSpace";

/** What the editor was asked for: an entry to edit, or else what a new one is about. */
export interface EntryOpening {
  entryId?: string;
  stopId?: string;
  photoId?: string;
  tripId?: string;
}

export type EntryValues = Pick<JournalEntry, "tripId" | "title" | "body" | "stopId" | "photoId">;

export interface EntryDraft {
  opening: EntryOpening;
  /** The version that the editor was first opened on, which tells the server whose text this one has not seen. */
  baseVersion?: string;
  values: EntryValues;
}

export const entryDrafts = noteSpace<EntryDraft>("entryDrafts");

/** Opening the editor in the same way finds the same draft, and a draft about one stop never replaces another's. */
export const draftKey = ({ entryId, stopId = "", photoId = "", tripId = "" }: EntryOpening): string =>
  entryId ?? `new:${stopId}:${photoId}:${tripId}`;

export const valuesOf = ({ tripId, title, body, stopId, photoId }: JournalEntry): EntryValues => ({
  tripId,
  title,
  body,
  stopId,
  photoId,
});
