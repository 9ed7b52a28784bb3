import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { DateTimeOriginal, OffsetTimeOriginal, Orientation } from "exifreader/tags/exif";
import { cameraInstant } from "@passport/core/photos/cameraTime";
import type { FileBytes } from "./photoDevice";

// These three tags are all that is ever read: a photo's position is not even parsed.
const reader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [DateTimeOriginal, OffsetTimeOriginal, Orientation],
});

const UPRIGHT = 1;

interface CameraTags {
  /** Null when the file does not say. */
  takenAt: string | null;
  orientation: number;
}

/** A camera that names no offset is taken to be on the stop's time. */
export const cameraTags = async (original: FileBytes, timeZone: string): Promise<CameraTags> => {
  const exif = (await reader.load(original).catch(() => null))?.exif;
  const [time, offset] = [exif?.DateTimeOriginal?.description ?? "", exif?.OffsetTimeOriginal?.description];
  return { takenAt: cameraInstant(time, offset, timeZone), orientation: exif?.Orientation?.value ?? UPRIGHT };
};
