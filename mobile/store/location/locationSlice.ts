import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type HeldFix, holdFix, type Moment } from "@passport/core/checkin/fixAge";
import type { Fix } from "@passport/core/geo/fix";
import type { LocationAccess } from "@/services/location/locator";

interface LocationState {
  access: LocationAccess;
  /** How many screens need GPS now. */
  watchers: number;
  /** Raised to make the provider start afresh. */
  restarts: number;
  /** In memory only, and only while GPS runs. */
  held: HeldFix | null;
}

/** A watch can begin with a position that the phone remembers from far back along the road. */
const REMEMBERED_AFTER_MS = 120_000;

// An age of Infinity is unknown, as with a wrong clock, and the fix may well be new.
const isRemembered = ({ ageAtArrivalMs }: HeldFix): boolean =>
  Number.isFinite(ageAtArrivalMs) && ageAtArrivalMs > REMEMBERED_AFTER_MS;

const initialState: LocationState = { access: "unasked", watchers: 0, restarts: 0, held: null };

export const locationSlice = createSlice({
  name: "location",
  initialState,
  reducers: {
    accessChecked: (state, { payload }: PayloadAction<LocationAccess>) => void (state.access = payload),
    watcherJoined: (state) => void state.watchers++,
    watcherLeft: (state) => void state.watchers--,
    watchRestarted: (state) => void state.restarts++,
    watchStopped: (state) => void (state.held = null),
    fixArrived: (state, { payload }: PayloadAction<{ fix: Fix; at: Moment }>) => {
      state.held = holdFix(state.held, payload.fix, payload.at);
    },
  },
  selectors: {
    selectLocationAccess: (state) => state.access,
    /** However old it is, for check-in to judge. */
    selectHeldFix: (state) => state.held,
    /** Where the traveller is. */
    selectFix: ({ held }) => (held && !isRemembered(held) ? held.fix : null),
  },
});

export const { accessChecked, watcherJoined, watcherLeft, watchRestarted, watchStopped, fixArrived } =
  locationSlice.actions;
export const { selectLocationAccess, selectHeldFix, selectFix } = locationSlice.selectors;
