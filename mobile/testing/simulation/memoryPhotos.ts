import { createHash } from "node:crypto";
import sharp from "sharp";
import type { FileBytes, PhotoDevice, PickedFile, Picture } from "@/services/photos/photoDevice";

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
  let shoot = (): FileBytes => new Uint8Array();

  const folderOf = (userId: string) => folders.get(userId) ?? folders.set(userId, new Map()).get(userId)!;
  const fileOf = (bytes: FileBytes, discard = () => {}): PickedFile => {
    const picture: Picture = { ...SIZE, resized: async () => picture, toJpeg: async () => bytes, release: () => {} };
    return {
      name: "picture.jpg",
      read: async () => bytes,
      decode: async () => picture,
      discard: async () => discard(),
      keepAs: async (userId, name, kept) => void folderOf(userId).set(name, kept),
    };
  };

  const device: PhotoDevice = {
    sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()).buffer,
    picker: {
      recover: async () => [],
      pick: async () => [fileOf(shoot())],
      reopen: (userId, name) => fileOf(folderOf(userId).get(name)!, () => folderOf(userId).delete(name)),
      dropLeftovers: async () => {},
    },
    filesOf: (userId) => {
      const folder = folderOf(userId);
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
  return { device, onShutter: (take: () => FileBytes) => void (shoot = take) };
};
