import type { FileHandle } from "node:fs/promises";
import type { Bytes } from "./fileStore";

/** A socket hands over 64 KB at a time, and each write is a trip to the thread pool. */
const BATCH_BYTES = 512 * 1024;
const READ_BYTES = 256 * 1024;

const writeBatch = async (file: FileHandle, batch: Uint8Array[], size: number): Promise<void> => {
  const { bytesWritten } = await file.writev(batch);
  if (bytesWritten !== size) throw new Error(`The disk took ${bytesWritten} of ${size} bytes. It may be full.`);
};

/** Writes the bytes to an open file, and gives their number. */
export const spool = async (file: FileHandle, bytes: Bytes): Promise<number> => {
  let batch: Uint8Array[] = [];
  let written = 0;
  let size = 0;
  for await (const chunk of bytes) {
    batch.push(chunk);
    size += chunk.length;
    if (size - written < BATCH_BYTES) continue;
    await writeBatch(file, batch, size - written);
    batch = [];
    written = size;
  }
  if (size > written) await writeBatch(file, batch, size - written);
  return size;
};

/** Unlike a read stream, this leaves the file open when its reader gives up early. */
export async function* readSpool(file: FileHandle): AsyncGenerator<Uint8Array> {
  for (let position = 0; ;) {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(READ_BYTES), 0, READ_BYTES, position);
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}
