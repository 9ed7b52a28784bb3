import type { Write } from "./writes";

export interface OutboxItem {
  /** Also the request's idempotency key. */
  key: string;
  /** Lower is earlier. */
  position: number;
  write: Write;
  queuedAt: string;
  /** An accepted write stays until a pull has brought back all of its effects. */
  state: "waiting" | "accepted" | "refused";
  /** The server's message, for a refused write. */
  reason: string | null;
}
