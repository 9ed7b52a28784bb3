import type { PixelSize } from "@passport/core/photos/fitting";
import type { FileBytes, PhotoFiles } from "./photoDevice";
import { isShotFile, type Origin } from "./waitingShots";

/** A picture that is downscaled and clean, and has no record yet. */
export interface ReadyPicture {
  facts: Origin & PixelSize;
  full: FileBytes;
  thumb: FileBytes;
}

interface Header {
  facts: ReadyPicture["facts"];
  fullSize: number;
}

const SUFFIX = ".kept";
const NEWLINE = 0x0a;

export const isKeptPicture = (name: string): boolean => name.endsWith(SUFFIX);

/** Such a file has no record or note yet, and must outlast every clean-up. */
export const isYetToBeAdded = (name: string): boolean => isKeptPicture(name) || isShotFile(name);

/**
 * For a picture whose account closed before it was recorded. It is one file, so that it is there whole or not at all:
 * a line of JSON, then the two JPEGs.
 */
export const keepPicture = (files: PhotoFiles, key: string, { facts, full, thumb }: ReadyPicture): Promise<void> => {
  const header = new TextEncoder().encode(`${JSON.stringify({ facts, fullSize: full.length } satisfies Header)}\n`);
  const file = new Uint8Array(header.length + full.length + thumb.length);
  file.set(header);
  file.set(full, header.length);
  file.set(thumb, header.length + full.length);
  return files.save(key + SUFFIX, file);
};

export const readKeptPicture = async (files: PhotoFiles, name: string): Promise<ReadyPicture | null> => {
  const file = await files.read(name);
  if (!file) return null;
  const fullAt = file.indexOf(NEWLINE) + 1;
  const { facts, fullSize } = JSON.parse(new TextDecoder().decode(file.subarray(0, fullAt))) as Header;
  return { facts, full: file.slice(fullAt, fullAt + fullSize), thumb: file.slice(fullAt + fullSize) };
};
