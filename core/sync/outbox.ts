import { subjectOf } from "./dependencies";
import type { OutboxItem } from "./outboxItem";
import type { Records } from "./records";
import { isDeletion, type Write } from "./writes";

type Outbox = readonly OutboxItem[];

/** The one write that stands for a refused write and the next on its subject, or null if they are separate matters. */
const mended = (refused: Write, next: Write): Write | null => {
  if (refused.kind === "createPhoto" && next.kind === "updatePhoto") {
    return { ...refused, body: { ...refused.body, ...next.body } };
  }
  if (refused.kind === "createEntry" && next.kind === "updateEntry") {
    const { title, body, stopId, photoId } = next.body;
    return { ...refused, body: { ...refused.body, title, body, stopId, photoId } };
  }
  if (refused.kind === "updatePhoto" && next.kind === "updatePhoto") {
    return { ...next, body: { ...refused.body, ...next.body } };
  }
  if (refused.kind === "updateEntry" && next.kind === "updateEntry") {
    return { ...next, body: { ...next.body, baseVersion: refused.body.baseVersion } };
  }
  return refused.kind === next.kind || isDeletion(next) ? next : null;
};

/** Adds a write at the end. It takes the place of refused writes that it fixes or repeats. */
export const enqueued = (outbox: Outbox, next: Write, key: string, queuedAt: string): OutboxItem[] => {
  const subject = subjectOf(next);
  const kept: OutboxItem[] = [];
  let write = next;
  for (const item of [...outbox].reverse()) {
    const merged = item.state === "refused" && subjectOf(item.write) === subject ? mended(item.write, write) : null;
    if (merged) write = merged;
    else kept.push(item);
  }
  const position = (outbox.at(-1)?.position ?? 0) + 1;
  return [...kept.reverse(), { key, position, write, queuedAt, state: "waiting", reason: null }];
};

export interface Verdict {
  key: string;
  refusal: { status: number; message: string } | null;
}

/** The record is gone, and the write had nothing in it to keep. */
const isMoot = (write: Write, status: number): boolean =>
  isDeletion(write) ? status === 404 || status === 410 : status === 410 && write.kind !== "updateEntry";

export const withVerdicts = (outbox: Outbox, verdicts: readonly Verdict[]): OutboxItem[] => {
  const refusals = new Map(verdicts.map(({ key, refusal }) => [key, refusal]));
  return outbox.map((item) => {
    const refusal = refusals.get(item.key);
    if (refusal === undefined) return item;
    return refusal && !isMoot(item.write, refusal.status)
      ? { ...item, state: "refused", reason: refusal.message }
      : { ...item, state: "accepted" };
  });
};

export const waitingAgain = (item: OutboxItem): OutboxItem => ({ ...item, state: "waiting", reason: null });

/** After a whole pull, accepted writes are part of the confirmed records, and a deletion settles earlier refusals. */
export const afterPull = (outbox: Outbox, confirmed: Records): OutboxItem[] => {
  const deletedSubjects = new Set(
    outbox.filter(({ state, write }) => state === "accepted" && isDeletion(write)).map(({ write }) => subjectOf(write)),
  );
  const isSettled = ({ write }: OutboxItem): boolean =>
    deletedSubjects.has(subjectOf(write)) || (write.kind === "updatePhoto" && confirmed.photo[write.id] === null);
  return outbox.filter((item) => item.state === "waiting" || (item.state === "refused" && !isSettled(item)));
};
