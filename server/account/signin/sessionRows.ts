import DataLoader from "dataloader";
import type { Database } from "../../database/accountDatabase";
import { engineOf } from "../../database/openDatabase";
import { precompiled } from "../../database/precompiled";

/** Each number of tokens is a statement of its own. */
const TOGETHER_MOST = 16;

export interface SessionRow {
  userId: string;
  tokenHash: string;
  expiresAt: number;
  /** The user's write counter. */
  seq: number;
  catalogueRevision: string;
}

const sessionsQuery = precompiled((db: Database, tokenHashes: readonly string[]) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["userId", "tokenHash", "expiresAt", "seq"])
    .select(db.selectFrom("catalogueRevision").select("revision").as("catalogueRevision"))
    .where("tokenHash", "in", Object.values(tokenHashes))
    .$narrowType<{ catalogueRevision: string }>(),
);

export type FindSession = (tokenHash: string) => Promise<SessionRow | undefined>;

/** Requests that arrive together share a round trip. Nothing is kept, so an ended session is refused at once. */
export const createSessionFinder = (db: Database): FindSession => {
  const loader = new DataLoader<string, SessionRow | undefined>(
    async (tokenHashes) => {
      const { rows } = await db.executeQuery(sessionsQuery(db, tokenHashes));
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    },
    {
      cache: false,
      maxBatchSize: TOGETHER_MOST,
      // SQLite has no round trip to wait for.
      batchScheduleFn: engineOf(db) === "postgres" ? setImmediate : queueMicrotask,
    },
  );
  return (tokenHash) => loader.load(tokenHash);
};
