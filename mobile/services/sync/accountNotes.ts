import type { LedgerView } from "@/services/cache/ledger";
import type { NoteEdit } from "@/services/cache/notes";

const space = "account";
type HasNotes = Pick<LedgerView, "notes">;

export const cursorNote = (value: string | undefined): NoteEdit => ({ space, key: "cursor", value });
export const cursorIn = ({ notes }: HasNotes): string | undefined => notes[space]?.cursor as string | undefined;

export const emailNote = (value: string | undefined): NoteEdit => ({ space, key: "email", value });
export const emailIn = ({ notes }: HasNotes): string | undefined => notes[space]?.email as string | undefined;

export const historyNote = (value: string | undefined): NoteEdit => ({ space, key: "history", value });
export const historyIn = ({ notes }: HasNotes): string | undefined => notes[space]?.history as string | undefined;

/** Every note but the account's own. */
export const featureNotesIn = ({ notes }: HasNotes): NoteEdit[] =>
  Object.entries(notes)
    .filter(([name]) => name !== space)
    .flatMap(([name, byKey]) => Object.entries(byKey).map(([key, value]) => ({ space: name, key, value })));
