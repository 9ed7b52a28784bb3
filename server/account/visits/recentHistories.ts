import { LRUCache } from "lru-cache";
import { MINUTE_MS } from "../durations";
import type { Session } from "../signin/sessions";
import type { StampHistory } from "./stampHistory";

const STAMPS_KEPT_MOST = 20_000;

/** A phone that comes back into signal sends its stamps in a row, and each can start from what the last one left. */
export interface RecentHistories {
  keep: (history: StampHistory) => void;
  /** Undefined when anything has been written since, by whichever process. */
  find: (session: Session, tripId: string) => StampHistory | undefined;
}

export const createRecentHistories = (): RecentHistories => {
  const byUser = new LRUCache<string, StampHistory>({
    maxSize: STAMPS_KEPT_MOST,
    sizeCalculation: ({ stamps }) => stamps.length,
    ttl: MINUTE_MS,
  });
  return {
    keep: (history) => byUser.set(history.trip.userId, history),
    find: ({ userId, seq, catalogueRevision }, tripId) => {
      const kept = byUser.get(userId);
      const isCurrent = kept?.trip.id === tripId && kept.seq === seq && kept.catalogueRevision === catalogueRevision;
      return isCurrent ? kept : undefined;
    },
  };
};
