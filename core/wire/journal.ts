import { z } from "zod";
import { freeText, instant, recordId, requiredLine, stopId } from "./fields";

const ENTRY_TITLE_MOST = 80;
export const ENTRY_BODY_MOST = 5000;

export const entryText = z.strictObject({
  title: requiredLine("The title", 1, ENTRY_TITLE_MOST),
  body: freeText("The entry", ENTRY_BODY_MOST),
  stopId: stopId.nullish(),
  photoId: recordId.nullish(),
});
export type EntryText = z.infer<typeof entryText>;

export const journalEntry = z.object({
  id: recordId,
  userId: recordId,
  tripId: recordId,
  stopId: stopId.nullable(),
  photoId: recordId.nullable(),
  title: z.string(),
  body: z.string(),
  /** Names this text. A new entry's version is its id. */
  version: recordId,
  createdAt: instant,
  updatedAt: instant,
});
export type JournalEntry = z.infer<typeof journalEntry>;

export const newEntry = entryText.extend({ id: recordId, tripId: recordId, createdAt: instant.optional() });
export type NewEntry = z.infer<typeof newEntry>;

export const entryPatch = entryText
  .extend({
    version: recordId,
    /** The version that the writer saw. If the entry has moved on, the text in between is kept as a second entry. */
    baseVersion: recordId,
    updatedAt: instant,
  })
  .partial();
export type EntryPatch = z.infer<typeof entryPatch>;
