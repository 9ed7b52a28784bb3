import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Connection } from "@/services/device/device";

export const phoneSlice = createSlice({
  name: "phone",
  // An unknown connection is worth trying.
  initialState: { online: true, metered: false, inForeground: true },
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<Connection>) => ({ ...state, ...payload }),
    foregroundChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, inForeground: payload }),
  },
  selectors: {
    selectOnline: (state) => state.online,
    selectMetered: (state) => state.metered,
    selectInForeground: (state) => state.inForeground,
  },
});

export const { connectionChanged, foregroundChanged } = phoneSlice.actions;
export const { selectOnline, selectMetered, selectInForeground } = phoneSlice.selectors;
