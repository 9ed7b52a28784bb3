import type { LedgerView } from "@/services/cache/ledger";
import type { NoteEdit } from "@/services/cache/notes";
import type { RootState } from "@/store/store";

export interface NoteSpace<Value> {
  /** An edit for `commit`. `undefined` removes the note. */
  edit: (key: string, value: Value | undefined) => NoteEdit;
  in: (view: LedgerView) => Record<string, Value>;
  select: (state: RootState) => Record<string, Value>;
}

const NONE: Record<string, unknown> = {};

/** Typed notes in the account's database. They never sync, and they outlast a sign-out unless their feature removes them. */
export const noteSpace = <Value>(space: string): NoteSpace<Value> => {
  const notesIn = ({ notes }: LedgerView): Record<string, Value> => (notes[space] ?? NONE) as Record<string, Value>;
  return { edit: (key, value) => ({ space, key, value }), in: notesIn, select: (state) => notesIn(state.ledger) };
};
