import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { OutboxItem } from "@passport/core/sync/outboxItem";
import { listOf, noRecords, type Records } from "@passport/core/sync/records";
import type { LedgerView } from "@/services/cache/ledger";
import type { RootState } from "@/store/store";

const initialState: LedgerView = { records: noRecords(), confirmed: noRecords(), outbox: [], notes: {} };

/** The screens' copy of the account's SQLite file, replaced after each transaction. */
export const ledgerSlice = createSlice({
  name: "ledger",
  initialState,
  reducers: { ledgerChanged: (_state, { payload }: PayloadAction<LedgerView>) => payload },
});

export const { ledgerChanged } = ledgerSlice.actions;

export const selectRecords = (state: RootState): Records => state.ledger.records;
export const selectOutbox = (state: RootState): readonly OutboxItem[] => state.ledger.outbox;

export const selectVisits = createSelector([(state: RootState) => selectRecords(state).visit], listOf);
export const selectStopStates = createSelector([(state: RootState) => selectRecords(state).stopState], listOf);
