import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";
import type { FileStore } from "../../files/fileStore";

export interface ArchiveContents {
  /** By file name. Each is written as JSON. */
  records: Record<string, unknown>;
  /** File names, with their keys in the store. */
  pictures: [name: string, key: string][];
}

const addPictures = async (
  zip: ZipFile,
  files: FileStore,
  pictures: ArchiveContents["pictures"],
  signal: AbortSignal,
): Promise<void> => {
  const missing: string[] = [];
  for (const [name, key] of pictures) {
    const file = await files.open(key);
    if (!file) {
      missing.push(name);
      continue;
    }
    zip.addReadStream(file.bytes, name, { compress: false, size: file.size });
    await finished(file.bytes, { signal }).finally(() => file.bytes.destroy());
  }
  if (missing.length > 0) zip.addBuffer(Buffer.from(`${missing.join("\n")}\n`), "missing-files.txt");
};

/** A zip that is made as it is read, with one picture open at a time. A failure breaks it off, so it never looks whole. */
export const streamArchive = (files: FileStore, { records, pictures }: ArchiveContents): Readable => {
  const zip = new ZipFile();
  const archive = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  archive.on("close", () => abandoned.abort());
  const breakOff = (error: Error): void => void archive.destroy(error);
  zip.on("error", breakOff);

  for (const [name, record] of Object.entries(records))
    zip.addBuffer(Buffer.from(JSON.stringify(record, null, 2)), name);
  addPictures(zip, files, pictures, abandoned.signal).then(() => zip.end(), breakOff);
  return archive;
};
