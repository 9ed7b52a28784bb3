import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type Outcome, saving } from "@/store/outcome";
import type { AppThunk, RootState } from "@/store/store";

type Preferences = Record<string, unknown>;

const initialState: Preferences = {};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: { preferencesLoaded: (state, { payload }: PayloadAction<Preferences>) => ({ ...state, ...payload }) },
});

export const { preferencesLoaded } = preferencesSlice.actions;

export interface Preference<Value> {
  select: (state: RootState) => Value;
  set: (value: Value) => AppThunk<Promise<Outcome>>;
}

/** A value that belongs to this phone, and outlasts restarts and sign-outs. */
export const preference = <Value>(key: string, fallback: Value): Preference<Value> => ({
  select: (state) => (state.preferences[key] as Value | undefined) ?? fallback,
  set:
    (value) =>
    (dispatch, _getState, { preferences }) =>
      saving(preferences.put({ [key]: value }).then(() => dispatch(preferencesLoaded({ [key]: value })))),
});
