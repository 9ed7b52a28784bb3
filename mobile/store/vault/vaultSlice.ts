import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Backoff } from "@/services/uploads/uploadQueue";

export type AddProblem = "duplicate" | "unreadable" | "tooLarge" | "storageFull" | "shotWaits" | "shotTriesAgain";

/** What came of the pictures that were chosen. It stays until the traveller has seen it. */
export interface AddReport {
  added: number;
  problems: { name: string; problem: AddProblem }[];
  newBadgeIds: string[];
}

interface VaultState {
  adding: { finished: number; total: number } | null;
  report: AddReport | null;
  running: boolean;
  sending: { photoId: string; share: number } | null;
  backoff: Backoff | null;
  /** Since the queue was last empty. */
  sentCount: number;
}

const initialState: VaultState = {
  adding: null,
  report: null,
  running: false,
  sending: null,
  backoff: null,
  sentCount: 0,
};

export const vaultSlice = createSlice({
  name: "vault",
  initialState,
  reducers: {
    picturesChosen: (state, { payload: count }: PayloadAction<number>) => {
      state.adding = { finished: state.adding?.finished ?? 0, total: (state.adding?.total ?? 0) + count };
    },
    pictureHandled: (state, { payload }: PayloadAction<AddReport>) => {
      const { added = 0, problems = [], newBadgeIds = [] } = state.report ?? {};
      state.report = {
        added: added + payload.added,
        problems: [...problems, ...payload.problems],
        newBadgeIds: [...newBadgeIds, ...payload.newBadgeIds],
      };
      if (state.adding && ++state.adding.finished === state.adding.total) state.adding = null;
    },
    reportRead: (state) => ({ ...state, report: null }),
    queueStarted: (state) => ({ ...state, running: true }),
    uploadMoved: (state, { payload }: PayloadAction<VaultState["sending"]>) => ({
      ...state,
      sending: payload,
      backoff: null,
    }),
    uploadFinished: (state) => ({ ...state, sending: null, sentCount: state.sentCount + 1 }),
    queueRested: (state, { payload: backoff }: PayloadAction<Backoff | null>) => ({
      ...state,
      running: false,
      sending: null,
      backoff,
    }),
    queueEmptied: (state) => ({ ...state, sentCount: 0, backoff: null }),
    /** The queue listens for this, and ends its backoff. */
    retryAsked: (state) => ({ ...state, backoff: null }),
  },
  selectors: {
    selectAdding: (state) => state.adding,
    selectAddReport: (state) => (state.adding ? null : state.report),
  },
});

export const {
  picturesChosen,
  pictureHandled,
  reportRead,
  queueStarted,
  uploadMoved,
  uploadFinished,
  queueRested,
  queueEmptied,
  retryAsked,
} = vaultSlice.actions;
export const { selectAdding, selectAddReport } = vaultSlice.selectors;
