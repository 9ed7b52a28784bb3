import type { Stop } from "@passport/core/wire/stops";
import type { Trip } from "@passport/core/wire/trips";
import type { Unsubscribe } from "@/services/device/device";
import { watchLocation } from "@/store/location/locationCommands";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";
import { markStops, setDetour } from "@/store/trips/tripCommands";
import { selectPendingStops } from "@/store/trips/tripSelectors";
import { screenEntered, screenLeft } from "./driveSlice";

type Command = AppThunk<Promise<Outcome>>;

/** Guides the traveller, with GPS running, until the answer is called. */
export const drive = (): AppThunk<Unsubscribe> => (dispatch) => {
  const stopWatching = dispatch(watchLocation());
  dispatch(screenEntered());
  return () => {
    dispatch(screenLeft());
    stopWatching();
  };
};

const idsOf = (stops: readonly Stop[]): string[] => stops.map(({ id }) => id);

export const skipStops = (trip: Trip, stops: readonly Stop[]): Command => markStops(trip.id, idsOf(stops), "skipped");

/** `trip` is as it was before the skip, so a detour that the skip ended comes back. */
export const undoSkip =
  (trip: Trip, stops: readonly Stop[]): Command =>
  async (dispatch) => {
    const outcome = await dispatch(markStops(trip.id, idsOf(stops), "pending"));
    const detour = stops.find(({ id }) => id === trip.currentTargetStopId);
    return outcome.ok && detour ? dispatch(setDetour(trip.id, detour.id)) : outcome;
  };

/** Choosing the stop that is next anyway is no detour. */
export const headFor =
  (trip: Trip, stopId: string): Command =>
  (dispatch, getState) =>
    dispatch(setDetour(trip.id, selectPendingStops(getState())[0]?.id === stopId ? null : stopId));
