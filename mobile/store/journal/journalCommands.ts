import type { Write } from "@passport/core/sync/writes";
import type { Outcome } from "@/store/outcome";
import { commit } from "@/store/records/commit";
import type { AppThunk } from "@/store/store";
import { draftKey, entryDrafts, type EntryDraft, type EntryOpening, type EntryValues } from "./drafts";
import { selectUntouchedDraft } from "./journalSelectors";

type Command = AppThunk<Promise<Outcome>>;

export const keepDraft = (draft: EntryDraft): Command =>
  commit(() => ({ notes: [entryDrafts.edit(draftKey(draft.opening), draft)] }));

export const dropDraft = (opening: EntryOpening): Command =>
  commit(() => ({ notes: [entryDrafts.edit(draftKey(opening), undefined)] }));

/** Creates or edits an entry, and removes its draft in the same transaction. */
export const saveEntry = ({ opening, baseVersion, values }: EntryDraft): Command =>
  commit(({ records, confirmed }, { now, newId }) => {
    const notes = [entryDrafts.edit(draftKey(opening), undefined)];
    const { tripId, ...text } = values;
    const entry = opening.entryId ? records.entry[opening.entryId] : undefined;
    if (entry && confirmed.entry[entry.id] !== null) {
      const body = { ...text, version: newId(), baseVersion: baseVersion ?? entry.version, updatedAt: now };
      return { notes, writes: [{ kind: "updateEntry", id: entry.id, tripId: entry.tripId, body }] };
    }
    // A deleted id stays deleted, so words written for it take a fresh one. The deletion clears their refused edit.
    const leftover: Write[] = entry ? [{ kind: "deleteEntry", id: entry.id }] : [];
    const body = { ...text, id: newId(), tripId, createdAt: entry?.createdAt ?? now };
    return { notes, writes: [{ kind: "createEntry", body }, ...leftover] };
  });

export const deleteEntry = (id: string): Command =>
  commit(() => ({ writes: [{ kind: "deleteEntry", id }], notes: [entryDrafts.edit(id, undefined)] }));

export interface EditorStart {
  /** The kept draft, or else the entry as it stands. */
  draft: EntryDraft;
  /** A draft that differs from these has something to lose. */
  untouched: EntryValues | undefined;
}

/** Read once, so that a change arriving from another phone never replaces what is being typed. */
export const editorStart =
  (opening: EntryOpening): AppThunk<EditorStart | null> =>
  (_dispatch, getState) => {
    const untouched = selectUntouchedDraft(getState(), opening);
    const draft = entryDrafts.select(getState())[draftKey(opening)] ?? untouched;
    return draft && { draft, untouched: untouched?.values };
  };
