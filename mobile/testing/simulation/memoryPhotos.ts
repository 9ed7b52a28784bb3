import { createHash } from "node:crypto";
import sharp from "sharp";
import type { FileBytes, PhotoDevice, Picture } from "@/services/photos/photoDevice";

const SIZE = { width: 24, height: 16 };

/** A small real JPEG that differs for each number. */
export const jpegNumbered = async (number: number): Promise<FileBytes> => {
  const pixels = createHash("shake256", { outputLength: SIZE.width * SIZE.height * 3 })
    .update(String(number))
    .digest();
  return new Uint8Array(
    await sharp(pixels, { raw: { ...SIZE, channels: 3 } })
      .jpeg()
      .toBuffer(),
  );
};

/** A camera and a folder that answer at once, so that a seed always gives the same run. */
export const memoryPhotos = (isFull: () => boolean) => {
  const folders = new Map<string, Map<string, FileBytes>>();
  let inViewfinder: FileBytes = new Uint8Array();

  const device: PhotoDevice = {
    sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()).buffer,
    picker: {
      recover: async () => [],
      pick: async () => {
        const bytes = inViewfinder;
        const picture: Picture = {
          ...SIZE,
          resized: async () => picture,
          toJpeg: async () => bytes,
          release: () => {},
        };
        return [{ name: "picture.jpg", read: async () => bytes, decode: async () => picture, discard: async () => {} }];
      },
    },
    filesOf: (userId) => {
      const folder = folders.get(userId) ?? new Map<string, FileBytes>();
      folders.set(userId, folder);
      return {
        names: async () => [...folder.keys()],
        save: async (name, bytes) => {
          if (isFull()) throw new Error("No space left on device");
          folder.set(name, bytes);
        },
        read: async (name) => folder.get(name) ?? null,
        uriOf: async (name) => (folder.has(name) ? name : null),
        remove: async (name) => void folder.delete(name),
        clear: async () => folder.clear(),
      };
    },
  };
  return { device, aimAt: (bytes: FileBytes) => void (inViewfinder = bytes) };
};
