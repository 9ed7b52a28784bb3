/** What a feature keeps for an account on this phone alone, such as drafts and upload states: values by space and key. */
export type Notes = Record<string, Record<string, unknown>>;

/** An `undefined` value removes the note. */
export interface NoteEdit {
  space: string;
  key: string;
  value: unknown;
}

export const withNoteEdits = (notes: Notes, edits: readonly NoteEdit[]): Notes => {
  if (edits.length === 0) return notes;
  const edited = { ...notes };
  for (const { space, key, value } of edits) {
    const byKey = edited[space] === notes[space] ? { ...notes[space] } : (edited[space] ?? {});
    if (value === undefined) Reflect.deleteProperty(byKey, key);
    else byKey[key] = value;
    edited[space] = byKey;
  }
  return edited;
};
