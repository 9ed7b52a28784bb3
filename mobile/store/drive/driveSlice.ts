import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Position } from "@passport/core/geo/position";
import type { Route, RouteStyle } from "@passport/core/wire/directions";
import type { RouteSource } from "@/services/directions/directions";
import type { Report } from "@/services/directions/pilot";
import { preference } from "@/store/preferences/preferencesSlice";

export interface ShownRoute extends Route {
  source: RouteSource;
  line: Position[];
}

interface DriveState extends Report {
  /** How many of Road Trip Mode's screens are in front. */
  screens: number;
  route: ShownRoute | null;
  savedMiles: number;
  /** The target that the traveller chose to keep when offered to skip it. */
  keptStopId: string | null;
}

const initialState: DriveState = {
  screens: 0,
  route: null,
  here: null,
  way: null,
  request: "none",
  isSignalLost: false,
  savedMiles: 0,
  keptStopId: null,
};

export const driveSlice = createSlice({
  name: "drive",
  initialState,
  reducers: {
    screenEntered: (state) => void state.screens++,
    // Signing out resets the count before the screens have gone.
    screenLeft: (state) => void (state.screens = Math.max(0, state.screens - 1)),
    pilotReported: (state, { payload }: PayloadAction<Report>) => ({ ...state, ...payload }),
    routeChanged: (state, { payload }: PayloadAction<ShownRoute | null>) => ({ ...state, route: payload }),
    legsSaved: (state, { payload }: PayloadAction<number>) => void (state.savedMiles = payload),
    targetKept: (state, { payload }: PayloadAction<string>) => void (state.keptStopId = payload),
  },
  selectors: {
    selectHere: (state) => state.here,
    selectWay: (state) => state.way,
    selectRoute: (state) => state.route,
    selectRouteRequest: (state) => state.request,
    selectSignalLost: (state) => state.isSignalLost,
    selectSavedMiles: (state) => state.savedMiles,
  },
});

export const { screenEntered, screenLeft, pilotReported, routeChanged, legsSaved, targetKept } = driveSlice.actions;
export const { selectHere, selectWay, selectRoute, selectRouteRequest, selectSignalLost, selectSavedMiles } =
  driveSlice.selectors;

export const routeWanted = createAction("drive/routeWanted");

export const voiceMuted = preference("voiceMuted", false);
export const routeStyle = preference<RouteStyle>("routeStyle", "oldRoad");
