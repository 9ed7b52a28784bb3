import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { DateTimeOriginal, OffsetTimeOriginal } from "exifreader/tags/exif";
import { cameraInstant } from "@passport/core/photos/cameraTime";
import type { FileBytes } from "./photoDevice";

// These two tags are all that is ever read: a photo's position is not even parsed.
const reader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** Null when the file does not say. A camera that names no offset is taken to be on the stop's time. */
export const dateTaken = async (original: FileBytes, timeZone: string): Promise<string | null> => {
  const exif = (await reader.load(original).catch(() => null))?.exif;
  return cameraInstant(exif?.DateTimeOriginal?.description ?? "", exif?.OffsetTimeOriginal?.description, timeZone);
};
