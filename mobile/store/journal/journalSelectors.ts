import { createSelector } from "@reduxjs/toolkit";
import { listOf } from "@passport/core/sync/records";
import type { JournalEntry } from "@passport/core/wire/journal";
import { selectRecords } from "@/store/records/ledgerSlice";
import type { RootState } from "@/store/store";
import { selectUnsentWrite } from "@/store/sync/outboxSelectors";
import { entryDrafts } from "./drafts";

/** Newest first. */
export const selectEntries = createSelector([(state: RootState) => selectRecords(state).entry], (entries) =>
  listOf(entries).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || a.id.localeCompare(b.id)),
);

export const selectEntry = (state: RootState, id: string | undefined): JournalEntry | null =>
  selectRecords(state).entry[id ?? ""] ?? null;

export const selectDrafts = createSelector([entryDrafts.select], (drafts) => Object.values(drafts));

/** Why the server did not take the entry, if it did not. */
export const selectEntryRefusal = (state: RootState, id: string | undefined): string | null =>
  selectUnsentWrite(state, "entry", id ?? "")?.reason ?? null;

export const selectDeletedElsewhere = (state: RootState, id: string | undefined): boolean =>
  state.ledger.confirmed.entry[id ?? ""] === null;
