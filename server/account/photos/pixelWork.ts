import { type PixelSize, thumbnailSize } from "@passport/core/photos/fitting";
import { type JpegLayout, withoutMetadata } from "@passport/core/photos/jpeg";
import { PHOTO_MOST_BYTES } from "@passport/core/wire/photos";
import type { Sharp } from "sharp";
import type { Draft, OpenFile } from "../../files/fileStore";
import { jpegRefusal, tooLarge } from "./photoLimits";

const AVATAR_EDGE = 512;

type Lane = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Work that holds a whole file in memory takes turns, so that memory does not grow with the number of requests. */
const createLane = (): Lane => {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
};

// Apart, so that a phone fetching six hundred thumbnails holds up no upload.
const [uploadLane, thumbnailLane] = [createLane(), createLane()];

const whole = async (bytes: AsyncIterable<Uint8Array>): Promise<Buffer> => {
  const chunks: Uint8Array[] = [];
  for await (const chunk of bytes) chunks.push(chunk);
  return Buffer.concat(chunks);
};

const decoded = async (jpeg: Buffer): Promise<Sharp> => {
  // Loaded on first use, since the app's own uploads never need it.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // Cameras write many small faults that every viewer forgives.
  return sharp(jpeg, { failOn: "none" });
};

const refuseUnreadable = (): never => {
  throw jpegRefusal("notJpeg");
};

export interface CleanFile extends PixelSize {
  size: number;
}

/** Hands `save` the file with no metadata. It is encoded anew only if it leans on an EXIF tag to stand upright. */
export const saveCleanCopy = (
  draft: Draft,
  layout: JpegLayout,
  save: (clean: Uint8Array) => Promise<void>,
): Promise<CleanFile> =>
  uploadLane(async () => {
    const file = await whole(draft.read());
    const image = await decoded(file);
    const { orientation = 1, autoOrient: upright } = await image.metadata().catch(refuseUnreadable);
    const clean =
      orientation === 1
        ? withoutMetadata(file, layout)
        : await image.autoOrient().keepIccProfile().jpeg({ quality: 92 }).toBuffer().catch(refuseUnreadable);
    if (clean.length > PHOTO_MOST_BYTES) throw tooLarge();
    await save(clean);
    return { ...upright, size: clean.length };
  });

export const avatarFrom = (draft: Draft): Promise<Buffer> =>
  uploadLane(async () => {
    const image = (await decoded(await whole(draft.read()))).autoOrient();
    const square = image.resize(AVATAR_EDGE, AVATAR_EDGE, { withoutEnlargement: true });
    return square.jpeg({ quality: 85 }).toBuffer().catch(refuseUnreadable);
  });

/** Null when the photo's file is missing. */
export const thumbnailFrom = (open: () => Promise<OpenFile | null>, size: PixelSize): Promise<Buffer | null> =>
  thumbnailLane(async () => {
    const file = await open();
    if (!file) return null;
    const image = (await decoded(await whole(file.bytes))).resize({ ...thumbnailSize(size), fit: "fill" });
    return image.jpeg({ quality: 70 }).toBuffer().catch(refuseUnreadable);
  });
