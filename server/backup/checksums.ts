import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { type Bytes, type FileStore, saveFile } from "../files/fileStore";
import { StartError } from "../startError";

/** In the form that `sha256sum -c` reads. It is written last, so a folder that has it is a whole backup. */
const CHECKSUMS = "SHA256SUMS";

/** SHA-256 in hex, by path within the backup. */
export type Checksums = Map<string, string>;

export const checksumOf = async (bytes: Bytes): Promise<string> => {
  const hash = createHash("sha256");
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest("hex");
};

export const writeChecksums = (backup: FileStore, checksums: Checksums): Promise<void> =>
  saveFile(backup, CHECKSUMS, [Buffer.from([...checksums].map(([path, sum]) => `${sum}  ${path}\n`).join(""))]);

export const readChecksums = async (folder: string): Promise<Checksums> => {
  const text = await readFile(join(folder, CHECKSUMS), "utf8").catch(() => {
    throw new StartError(`${folder} is not a finished backup: it has no ${CHECKSUMS} that can be read.`);
  });
  const lines = text.trimEnd().split(/\r?\n/);
  return new Map(
    lines.map((line, index) => {
      const [, sum, path] = /^([0-9a-f]{64}) {2}(\S+)$/.exec(line) ?? [];
      if (!sum || !path) throw new StartError(`Line ${index + 1} of the backup's ${CHECKSUMS} is damaged.`);
      return [path, sum];
    }),
  );
};
