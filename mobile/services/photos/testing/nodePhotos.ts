import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import sharp, { type Sharp } from "sharp";
import type { PhotoDevice, PickedFile, Picture } from "../photoDevice";

const pictureOf = async (image: Sharp, hasRoom: () => boolean): Promise<Picture> => {
  const { data, info } = await image.flatten({ background: "white" }).raw().toBuffer({ resolveWithObject: true });
  const pixels = () => sharp(data, { raw: info });
  return {
    width: info.width,
    height: info.height,
    resized: (size) => pictureOf(pixels().resize({ ...size, fit: "fill" }), hasRoom),
    // Like iOS, this writes an EXIF block of its own.
    toJpeg: async (quality) => {
      const jpeg = pixels().withExif({ IFD0: { Software: "encoder" } });
      const file = new Uint8Array(await jpeg.jpeg({ quality: Math.round(quality * 100) }).toBuffer());
      // On a full disk, Android's encoder leaves part of a file and reports no error.
      return hasRoom() ? file : file.slice(0, file.length / 2);
    },
    release: () => {},
  };
};

export interface LibraryFile {
  name: string;
  bytes: Uint8Array;
}

/** As on a phone, the picker's copy cannot be read once it is discarded. */
const pickedFile = ({ name, bytes }: LibraryFile, hasRoom: () => boolean): PickedFile => {
  let copy: Uint8Array | null = bytes;
  const read = async () => {
    if (!copy) throw new Error(`${name} is no longer in the cache.`);
    return new Uint8Array(copy);
  };
  return {
    name,
    read,
    decode: async () => pictureOf(sharp(await read()).autoOrient(), hasRoom),
    discard: async () => void (copy = null),
  };
};

interface NodePhotos extends PhotoDevice {
  /** What the traveller will choose the next time that the picker opens. */
  willPick(files: LibraryFile[] | "denied"): void;
  /** The picker will never answer, and the next launch finds the files, as when Android kills the app behind it. */
  willBeKilledPicking(files: LibraryFile[]): Promise<void>;
  diskIsFull: boolean;
  encoderHasRoom: boolean;
}

const orNull = <Value>(reading: Promise<Value>) => reading.catch(() => null);

/** Real files under `folder`, and sharp in place of the phone's codecs. */
export const nodePhotos = (folder: string): NodePhotos => {
  let next = async (): Promise<PickedFile[] | "denied"> => [];
  let pending: PickedFile[] = [];
  const picked = (file: LibraryFile) => pickedFile(file, () => device.encoderHasRoom);
  const device: NodePhotos = {
    diskIsFull: false,
    encoderHasRoom: true,
    willPick: (files) => void (next = async () => (files === "denied" ? files : files.map(picked))),
    willBeKilledPicking: (files) =>
      new Promise((opened) => {
        next = () => {
          pending = files.map(picked);
          opened();
          return new Promise(() => {});
        };
      }),
    picker: { pick: () => next(), recover: async () => pending.splice(0) },
    sha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
    filesOf: (userId) => {
      const own = join(folder, "photos", userId);
      const read = async (name: string) => {
        const bytes = await orNull(readFile(join(own, name)));
        return bytes && new Uint8Array(bytes);
      };
      return {
        names: async () => (await orNull(readdir(own))) ?? [],
        save: async (name, bytes) => {
          if (device.diskIsFull) throw new Error("No space left on device");
          await mkdir(own, { recursive: true });
          await writeFile(join(own, name), bytes);
        },
        read,
        uriOf: async (name) => (await read(name)) && pathToFileURL(join(own, name)).href,
        remove: (name) => rm(join(own, name), { force: true }),
        clear: () => rm(own, { recursive: true, force: true }),
      };
    },
  };
  return device;
};
