import { retryDelayMs } from "@passport/core/sync/backoff";
import type { LedgerEdit, LedgerView } from "@/services/cache/ledger";
import type { Device, Unsubscribe } from "@/services/device/device";
import { fileName, type FileNote, fileNote, fileNotesIn, UNTRIED } from "@/services/photos/fileNotes";
import type { FileBytes } from "@/services/photos/photoDevice";
import { digestOf } from "@/services/photos/preparePhoto";
import type { OpenAccount } from "@/services/services";
import { adaptivePartSize } from "./partSize";
import { sendFile, type TryEnd } from "./sendFile";

/** One try and five retries. */
const MOST_ERRORS = 6;

/** Why the queue is waiting for its timer. */
export type Backoff = "unreachable" | "error";

interface QueueParts {
  account: OpenAccount;
  device: Device;
  /** When this turns false, the request under way is cut. */
  isAllowed(): boolean;
  /** Stamps and words are small and go first. */
  isOutboxDrained(): boolean;
  onStart(): void;
  onProgress(photoId: string, share: number): void;
  onSent(): void;
  onRest(backoff: Backoff | null): void;
}

interface UploadQueue {
  /** Looks at the records and the conditions again. A backoff runs on. */
  review(): void;
  /** The same, ending a backoff too, unless the server asked for it. */
  hurry(): void;
}

/** The oldest file that the server has a record for and lacks. */
const nextToSend = (view: LedgerView): [photoId: string, note: FileNote] | undefined => {
  const addedAt = (photoId: string): string => view.confirmed.photo[photoId]?.createdAt ?? "";
  return Object.entries(fileNotesIn(view))
    .filter(([id, { sent, failure }]) => !sent && !failure && view.confirmed.photo[id] && view.records.photo[id])
    .sort(([a], [b]) => (addedAt(a) < addedAt(b) ? -1 : 1))[0];
};

const noteAfter = (note: FileNote, end: TryEnd, held: number): FileNote => {
  if (end.kind === "done") return { ...note, ...UNTRIED, sent: true };
  // Measured against the furthest ever, so that an upload that is reset and climbs again cannot go round for ever.
  const moved = held > note.furthest ? { ...note, furthest: held, errors: 0 } : note;
  if (end.kind === "wait") return moved;
  const errors = moved.errors + 1;
  return { ...moved, errors, failure: end.kind === "hopeless" || errors >= MOST_ERRORS ? end.failure : null };
};

const editAfter = (view: LedgerView, photoId: string, end: TryEnd, held: number): LedgerEdit => {
  const [note, record] = [fileNotesIn(view)[photoId], view.confirmed.photo[photoId]];
  if (!note || !record) return {};
  const after = noteAfter(note, end, held);
  const notes = after === note ? [] : [fileNote(photoId, after)];
  if (end.kind !== "done") return { notes };
  // Only the upload's own fields: a pull may have brought a newer caption meanwhile.
  const { uploadState, receivedBytes } = end.photo;
  return { notes, confirmed: [{ kind: "photo", key: photoId, record: { ...record, uploadState, receivedBytes } }] };
};

/** Sends one file at a time. All that it knows is in the ledger, so a launch carries on where the last one ended. */
export const uploadQueue = (parts: QueueParts): UploadQueue => {
  const { account, device } = parts;
  const { client, ledger, closed } = account;
  const { clock, photos } = device;
  const partSize = adaptivePartSize();
  let current: { photoId: string; cut: AbortController } | null = null;
  let waiting: { cancel: Unsubscribe; isFirm: boolean } | null = null;
  // Over all photos, so that a server that is down is not sent six hundred of them at full speed.
  let failuresInARow = 0;
  let isRunning = false;

  const readIntact = async (photoId: string, { digest }: FileNote): Promise<FileBytes | null> => {
    const file = await photos.filesOf(account.userId).read(fileName(photoId, "full"));
    return file && (await digestOf(photos, file)) === digest ? file : null;
  };

  const tryOne = async (photoId: string, note: FileNote): Promise<TryEnd | null> => {
    const cut = new AbortController();
    current = { photoId, cut };
    let held = 0;
    const onProgress = (bytes: number): void => parts.onProgress(photoId, bytes / note.size);
    const end = await sendFile({
      client,
      partSize,
      photoId,
      digest: note.digest,
      signal: cut.signal,
      read: () => readIntact(photoId, note),
      onProgress,
      onHeld: (bytes) => {
        held = Math.max(held, bytes);
        onProgress(bytes);
      },
    }).catch((): TryEnd => ({ kind: "error", failure: { cause: "damaged" } }));
    current = null;
    if (closed.aborted) return null;
    await ledger.edit((view) => editAfter(view, photoId, end, held));
    if (end.kind === "done") parts.onSent();
    // The cause may be in the records: another phone deleted the photo, or a restore lost it.
    else if (end.kind !== "wait") void account.sync.wake();
    if (end.kind === "done" || held > note.furthest) failuresInARow = 0;
    return end.kind === "done" || end.kind === "hopeless" || cut.signal.aborted ? null : end;
  };

  const backOff = (end?: TryEnd): Backoff => {
    const busy = end?.kind === "wait" && end.failure.kind === "busy" ? end.failure : null;
    const retryAfterMs = busy?.retryAfterMs ?? (end?.kind === "error" ? end.retryAfterMs : 0);
    const cancel = clock.after(retryDelayMs(++failuresInARow, device.random(), retryAfterMs), () => {
      waiting = null;
      review();
    });
    waiting = { cancel, isFirm: busy !== null };
    return end?.kind === "wait" && !busy ? "unreachable" : "error";
  };

  const due = (): ReturnType<typeof nextToSend> =>
    !closed.aborted && parts.isAllowed() && parts.isOutboxDrained() ? nextToSend(ledger.view()) : undefined;

  const run = async (): Promise<void> => {
    isRunning = true;
    parts.onStart();
    let backoff: Backoff | null = null;
    for (let next = due(); next; next = backoff ? undefined : due()) {
      // All that can throw here is the phone's own storage.
      backoff = await tryOne(...next).then(
        (setback) => setback && backOff(setback),
        () => backOff(),
      );
    }
    isRunning = false;
    if (!closed.aborted) parts.onRest(backoff);
  };

  const review = (): void => {
    if (current && !(parts.isAllowed() && ledger.view().records.photo[current.photoId])) current.cut.abort();
    if (!isRunning && !waiting && due()) void run();
  };

  closed.addEventListener("abort", () => {
    current?.cut.abort();
    waiting?.cancel();
  });

  return {
    review,
    hurry: () => {
      if (waiting && !waiting.isFirm) {
        waiting.cancel();
        waiting = null;
      }
      review();
    },
  };
};
