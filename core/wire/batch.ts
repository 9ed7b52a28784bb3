import { z } from "zod";
import { recordId } from "./fields";

export const BATCH_MOST_REQUESTS = 50;

/** A repeated key changes nothing, so a late copy of an old edit cannot undo a newer one. */
export const WRITE_KEY_HEADER = "idempotency-key";

const writeRequest = z.strictObject({
  key: recordId,
  method: z.enum(["POST", "PUT", "PATCH", "DELETE"]),
  path: z.string().max(200),
  body: z.record(z.string(), z.unknown()).optional(),
});
export type WriteRequest = z.infer<typeof writeRequest>;

/** Each request is answered by its own route, and succeeds or fails alone. */
export const batch = z.strictObject({ requests: z.array(writeRequest).min(1).max(BATCH_MOST_REQUESTS) });

export const batchReply = z.object({
  items: z.array(z.object({ key: recordId, status: z.int(), body: z.unknown(), retryAfterS: z.number().optional() })),
});
export type BatchReply = z.infer<typeof batchReply>;
