import type { z } from "zod";
import type { AccountClient } from "@/services/backend/accountClient";
import type { Answer } from "@/services/backend/answer";
import type { Clock } from "@/services/device/device";
import type { FileBytes } from "@/services/photos/photoDevice";

/** An upload may take as long as it needs, provided that it keeps moving. */
const STALL_MS = 45_000;

interface JpegUpload {
  url: string;
  file: FileBytes;
  /** Of the whole file. */
  digest: string;
  start?: number;
  end?: number;
  signal: AbortSignal;
  /** How far into the file the sending has come. */
  onProgress?: (position: number) => void;
}

export const putJpeg = async <Reply>(
  client: AccountClient,
  clock: Clock,
  { url, file, digest, start = 0, end = file.length, signal, onProgress }: JpegUpload,
  reply: z.ZodType<Reply>,
): Promise<Answer<Reply>> => {
  const request = new AbortController();
  const giveUp = (): void => request.abort();
  if (signal.aborted) giveUp();
  signal.addEventListener("abort", giveUp);
  let cancelStall = clock.after(STALL_MS, giveUp);
  let isOver = false;

  const answer = await client.ask(
    {
      method: "PUT",
      url,
      // A copy, because axios would send the whole buffer behind a view.
      data: file.slice(start, end).buffer,
      headers: {
        "Content-Type": "image/jpeg",
        "Content-Digest": `sha-256=:${digest}:`,
        ...(end - start < file.length && { "Content-Range": `bytes ${start}-${end - 1}/${file.length}` }),
      },
      timeout: 0,
      signal: request.signal,
      onUploadProgress: ({ loaded }) => {
        // axios delays these, so one can come after the answer.
        if (isOver) return;
        cancelStall();
        cancelStall = clock.after(STALL_MS, giveUp);
        onProgress?.(start + loaded);
      },
    },
    reply,
  );
  isOver = true;
  cancelStall();
  signal.removeEventListener("abort", giveUp);
  return answer;
};
