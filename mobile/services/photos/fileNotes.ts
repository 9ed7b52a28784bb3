import type { PhotoSize } from "@passport/core/wire/photos";
import type { LedgerView } from "@/services/cache/ledger";
import type { NoteEdit } from "@/services/cache/notes";

/** `message` is the server's. The other causes are worded by the screens. */
export type UploadFailure = { cause: "server"; message: string } | { cause: "stalled" | "damaged" };

/** This phone holds the photo's file. */
export interface FileNote {
  size: number;
  /** SHA-256, in base64. */
  digest: string;
  sent: boolean;
  /** Errors since the upload last moved forward. */
  errors: number;
  /** The most bytes that the server has ever held. */
  furthest: number;
  failure: UploadFailure | null;
}

export const UNTRIED = { errors: 0, furthest: 0, failure: null } as const;

type FileNotes = Readonly<Record<string, FileNote>>;
type HasNotes = Pick<LedgerView, "notes">;

const space = "photoFiles";
const NONE: FileNotes = {};

export const fileNote = (photoId: string, value: FileNote | undefined): NoteEdit => ({ space, key: photoId, value });
export const fileNotesIn = ({ notes }: HasNotes): FileNotes => (notes[space] as FileNotes | undefined) ?? NONE;

/** Photos whose only copy may be on this phone, even when the outbox is empty. */
export const unsentPhotoIds = (view: HasNotes): string[] =>
  Object.entries(fileNotesIn(view)).flatMap(([photoId, { sent }]) => (sent ? [] : [photoId]));

/** What the notes must become to agree with the records: a photo was deleted, arrived, or was lost by the server. */
export const noteCorrections = (view: LedgerView): NoteEdit[] =>
  Object.entries(fileNotesIn(view)).flatMap(([photoId, note]) => {
    if (view.records.photo[photoId] === null) return [fileNote(photoId, undefined)];
    const record = view.records.photo[photoId];
    const sent = record ? record.uploadState === "done" : note.sent;
    return sent === note.sent ? [] : [fileNote(photoId, { ...note, ...UNTRIED, sent })];
  });

export const fileName = (photoId: string, size: PhotoSize): string => `${photoId}.${size}.jpg`;
export const photoIdOf = (name: string): string => name.slice(0, name.indexOf("."));
