import type { LedgerView } from "@/services/cache/ledger";
import type { NoteEdit } from "@/services/cache/notes";

const space = "account";
type HasNotes = Pick<LedgerView, "notes">;

export const cursorNote = (value: string | undefined): NoteEdit => ({ space, key: "cursor", value });
export const cursorIn = ({ notes }: HasNotes): string | undefined => notes[space]?.cursor as string | undefined;

export const emailNote = (value: string | undefined): NoteEdit => ({ space, key: "email", value });
export const emailIn = ({ notes }: HasNotes): string | undefined => notes[space]?.email as string | undefined;
