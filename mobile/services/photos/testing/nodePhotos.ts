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
  const folderOf = (userId: string) => join(folder, "photos", userId);
  const write = async (userId: string, name: string, bytes: Uint8Array) => {
    await mkdir(folderOf(userId), { recursive: true });
    await writeFile(join(folderOf(userId), name), bytes);
  };
  const fileFrom = (name: string, read: () => Promise<Uint8Array>, discard: () => Promise<void>): PickedFile => ({
    name,
    read: async () => new Uint8Array(await read()),
    decode: async () => pictureOf(sharp(await read()).autoOrient(), () => device.encoderHasRoom),
    discard,
    keepAs: async (userId, keptName, bytes) => {
      if (bytes.length !== (await read()).length) throw new Error("Only the same length needs no room.");
      await write(userId, keptName, bytes);
      await discard();
    },
  });
  /** As on a phone, the picker's copy cannot be read once it is discarded. */
  const picked = ({ name, bytes }: LibraryFile) => {
    let isGone = false;
    const read = () => (isGone ? Promise.reject(new Error(`${name} has left the cache.`)) : Promise.resolve(bytes));
    return fileFrom(name, read, async () => void (isGone = true));
  };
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
    picker: {
      pick: () => next(),
      recover: async () => pending.splice(0),
      reopen: (userId, name) => {
        const path = join(folderOf(userId), name);
        return fileFrom(
          name,
          () => readFile(path),
          () => rm(path),
        );
      },
      dropLeftovers: async () => void (pending = []),
    },
    sha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
    filesOf: (userId) => {
      const own = folderOf(userId);
      const read = async (name: string) => {
        const bytes = await orNull(readFile(join(own, name)));
        return bytes && new Uint8Array(bytes);
      };
      return {
        names: async () => (await orNull(readdir(own))) ?? [],
        save: async (name, bytes) => {
          if (device.diskIsFull) throw new Error("No space left on device");
          await write(userId, name, bytes);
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
