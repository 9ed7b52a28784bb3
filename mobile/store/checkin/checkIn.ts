import { createAction } from "@reduxjs/toolkit";
import { coarsenFigures, type FixFailure, type FixFigures } from "@passport/core/checkin/verification";
import { bearingBetween, type Position } from "@passport/core/geo/position";
import { stopKey } from "@passport/core/sync/records";
import type { Stop } from "@passport/core/wire/stops";
import type { Visit } from "@passport/core/wire/visits";
import { isPrecise, type LocationAccess } from "@/services/location/locator";
import { askForLocation, checkLocationAccess } from "@/store/location/locationCommands";
import { selectLocationAccess } from "@/store/location/locationSlice";
import { commit } from "@/store/records/commit";
import { selectRecords } from "@/store/records/ledgerSlice";
import type { AppThunk, RootState } from "@/store/store";
import { tripChosen } from "@/store/trips/passportSlice";
import { selectActiveTrip, selectShownTrip } from "@/store/trips/tripSelectors";
import { awaitFix, judgeFixAtHand } from "./awaitFix";

export type CheckInResult =
  | { kind: "stamped"; visit: Visit; newBadgeIds: string[]; completedTrip: boolean }
  | { kind: "alreadyStamped"; visit: Visit }
  | { kind: "refused"; failure: FixFailure; figures: FixFigures; bearing: number }
  | { kind: "noAccess"; access: LocationAccess }
  | { kind: "notSaved"; message: string }
  | { kind: "noTrip" | "noFix" | "retired" | "cancelled" };

/** For the anonymous readings. No slice stores it. */
export const checkInAttempted = createAction<{
  tripId: string;
  stop: Stop;
  position: Position;
  failure: FixFailure | null;
}>("checkIn/attempted");

/** The stamp at this stop on the active trip or, when none is active, on the trip in the Passport. */
export const selectStampAt = (state: RootState, stopId: string): Visit | null => {
  const trip = selectActiveTrip(state) ?? selectShownTrip(state);
  return (trip && selectRecords(state).visit[stopKey({ tripId: trip.id, stopId })]) ?? null;
};

/** The only place where a visit is made. It never waits for the network. */
export const checkIn =
  (stop: Stop, cancelled?: AbortSignal): AppThunk<Promise<CheckInResult>> =>
  async (dispatch, getState, { account }) => {
    const stamp = selectStampAt(getState(), stop.id);
    if (stamp) return { kind: "alreadyStamped", visit: stamp };
    if (stop.retired) return { kind: "retired" };
    const trip = selectActiveTrip(getState());
    if (!trip || !account) return { kind: "noTrip" };

    if (dispatch(judgeFixAtHand(stop))?.failure !== null) {
      if ((await dispatch(checkLocationAccess())) === "unasked") await dispatch(askForLocation());
    }
    const hasAccess = (): boolean => isPrecise(selectLocationAccess(getState()));
    const judged = hasAccess() && !cancelled?.aborted ? await dispatch(awaitFix(stop, cancelled)) : null;
    if (cancelled?.aborted || account.closed.aborted) return { kind: "cancelled" };
    if (!hasAccess()) return { kind: "noAccess", access: selectLocationAccess(getState()) };
    if (!judged) return { kind: "noFix" };

    const { failure, figures, fix } = judged;
    const attempt = checkInAttempted({ tripId: trip.id, stop, position: { lat: fix.lat, lng: fix.lng }, failure });
    if (failure) {
      dispatch(attempt);
      return { kind: "refused", failure, figures, bearing: bearingBetween(fix, stop) };
    }

    const place = { tripId: trip.id, stopId: stop.id };
    let before = account.ledger.view().records;
    const outcome = await dispatch(
      commit(({ records }, { now, newId }) => {
        before = records;
        // Checked again here, where nothing can come between, for a double tap or a pull during the wait.
        if (records.visit[stopKey(place)]) return {};
        const body = { id: newId(), ...place, checkedInAt: now, ...coarsenFigures(figures) };
        return { writes: [{ kind: "createVisit", body }] };
      }, account),
    );
    if (!outcome.ok) return { kind: "notSaved", message: outcome.message };

    const after = account.ledger.view().records;
    const visit = after.visit[stopKey(place)];
    if (!visit) return { kind: "cancelled" };
    if (before.visit[stopKey(place)]) return { kind: "alreadyStamped", visit };
    dispatch(tripChosen(null));
    dispatch(attempt);
    const newBadgeIds = Object.keys(after.badge).filter((id) => !before.badge[id]);
    return { kind: "stamped", visit, newBadgeIds, completedTrip: after.trip[trip.id]?.status === "completed" };
  };
