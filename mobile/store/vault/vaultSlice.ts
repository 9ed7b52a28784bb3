import { createSlice } from "@reduxjs/toolkit";

export const vaultSlice = createSlice({ name: "vault", initialState: {}, reducers: {} });
