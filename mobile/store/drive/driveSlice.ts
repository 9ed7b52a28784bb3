import { createSlice } from "@reduxjs/toolkit";

export const driveSlice = createSlice({ name: "drive", initialState: {}, reducers: {} });
