import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const passportSlice = createSlice({
  name: "passport",
  initialState: { chosenTripId: null as string | null },
  reducers: {
    /** Shows a trip in the Passport without starting it. Null returns to the current one. */
    tripChosen: (_state, { payload }: PayloadAction<string | null>) => ({ chosenTripId: payload }),
  },
});

export const { tripChosen } = passportSlice.actions;
