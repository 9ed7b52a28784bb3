import { z } from "zod";
import { freeText, instant, recordId, stopId } from "./fields";

export const CAPTION_MOST = 200;
export const PHOTO_MOST_BYTES = 15 * 1024 * 1024;
export const PHOTO_LONG_EDGE = 2048;

const caption = freeText("The caption", CAPTION_MOST);
const pixels = z.int().positive().max(65_535);

export const photo = z.object({
  id: recordId,
  userId: recordId,
  tripId: recordId,
  stopId,
  /** The address of the file, relative to the API. */
  storagePath: z.string(),
  width: z.int(),
  height: z.int(),
  caption: z.string(),
  isPublic: z.boolean(),
  uploadState: z.enum(["queued", "uploading", "done", "failed"]),
  receivedBytes: z.int(),
  /** The same for the same picture on any phone, so that it is added to a stop once. */
  fingerprint: z.string().nullable(),
  takenAt: instant.nullable(),
  createdAt: instant,
});
export type Photo = z.infer<typeof photo>;

export const newPhoto = z.strictObject({
  id: recordId,
  tripId: recordId,
  stopId,
  width: pixels,
  height: pixels,
  caption: caption.optional(),
  isPublic: z.boolean().optional(),
  fingerprint: freeText("The fingerprint", 100).nullish(),
  takenAt: instant.nullish(),
  createdAt: instant.optional(),
});
export type NewPhoto = z.infer<typeof newPhoto>;

export const photoPatch = z.strictObject({ caption, isPublic: z.boolean() }).partial();
export type PhotoPatch = z.infer<typeof photoPatch>;
