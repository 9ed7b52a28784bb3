import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SessionEnd = "signedOut" | "expired" | "deleted";

interface SessionState {
  userId: string | null;
  /** Why the last session ended, for the sign-in page. */
  lastEnd: SessionEnd | null;
}

const initialState: SessionState = { userId: null, lastEnd: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    accountOpened: (_state, { payload }: PayloadAction<string>) => ({ userId: payload, lastEnd: null }),
    accountClosed: (_state, { payload }: PayloadAction<SessionEnd>) => ({ userId: null, lastEnd: payload }),
  },
  selectors: { selectUserId: (state) => state.userId, selectLastEnd: (state) => state.lastEnd },
});

export const { accountOpened, accountClosed } = sessionSlice.actions;
export const { selectUserId, selectLastEnd } = sessionSlice.selectors;
