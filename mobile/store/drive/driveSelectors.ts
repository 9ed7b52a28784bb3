import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { type Leg, legsAhead, stopsLeftBehind } from "@passport/core/guidance/ahead";
import { stopToStamp } from "@passport/core/guidance/arrival";
import { isUsable } from "@passport/core/guidance/guidance";
import type { Stop } from "@passport/core/wire/stops";
import type { Aim } from "@/services/directions/pilot";
import { givesFixes } from "@/services/location/locator";
import { selectFix, selectLocationAccess } from "@/store/location/locationSlice";
import type { RootState } from "@/store/store";
import { selectInForeground } from "@/store/sync/phoneSlice";
import { selectActiveItinerary, selectActiveTrip, selectPendingStops, selectTarget } from "@/store/trips/tripSelectors";
import { routeStyle, selectWay } from "./driveSlice";

export const selectIsDriving = (state: RootState): boolean =>
  state.drive.screens > 0 && selectInForeground(state) && givesFixes(selectLocationAccess(state));

export const selectAim = createSelector([selectTarget, routeStyle.select], (target, style): Aim | null =>
  target ? { target, style } : null,
);

export const selectIsDetour = (state: RootState): boolean => {
  const target = selectTarget(state);
  return target !== null && target.id === selectActiveTrip(state)?.currentTargetStopId;
};

export const selectNextThree = createSelector([selectPendingStops], (pending) => pending.slice(0, 3));

export const selectLegsAhead = createSelector([selectActiveItinerary, selectTarget], (itinerary, target): Leg[] =>
  target ? legsAhead(itinerary, target) : [],
);

/** The index of the step whose manoeuvre is next, while the car is on the route. */
export const selectNextStepIndex = (state: RootState): number | null => {
  const way = selectWay(state);
  return way?.kind === "turn" ? way.outlook.nextIndex : way?.kind === "toStart" ? 0 : null;
};

// These run for every fix. The default cache would remember each of them.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectStopToStamp = createSelector(
  [selectActiveItinerary, selectTarget, selectFix],
  (itinerary, target, fix) => fix && stopToStamp(itinerary, target, fix),
  LATEST_ONLY,
);

/** Empty unless there is something to offer. A detour is never behind, since the traveller chose it. */
export const selectStopsLeftBehind = createSelector(
  [selectActiveItinerary, selectTarget, selectIsDetour, selectFix],
  (itinerary, target, isDetour, fix): Stop[] =>
    target && !isDetour && fix && isUsable(fix) ? stopsLeftBehind(itinerary, target, fix) : [],
  LATEST_ONLY,
);

export const selectIsTargetKept = (state: RootState): boolean => state.drive.keptStopId === selectTarget(state)?.id;
