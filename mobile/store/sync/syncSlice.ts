import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SyncReport } from "@/services/sync/syncLoop";
import type { RootState } from "@/store/store";

interface SyncState extends SyncReport {
  running: boolean;
  /** A pass has ended since the account opened, well or not. */
  hasTried: boolean;
}

const initialState: SyncState = { running: false, hasTried: false, trouble: null, postponed: {} };

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, running: true }),
    syncSettled: (_state, { payload }: PayloadAction<SyncReport>) => ({ ...payload, running: false, hasTried: true }),
  },
});

export const { syncStarted, syncSettled } = syncSlice.actions;

export const selectSyncing = (state: RootState): boolean => state.sync.running;

/** No network, or a network on which our server does not answer. */
export const selectOffline = (state: RootState): boolean =>
  !state.phone.online || state.sync.trouble?.kind === "unreachable";
