import { listOf, type Records } from "@passport/core/sync/records";
import type { Write } from "@passport/core/sync/writes";
import type { NewTrip, StopMark } from "@passport/core/wire/trips";
import type { Outcome } from "@/store/outcome";
import { commit } from "@/store/records/commit";
import type { AppThunk } from "@/store/store";
import { tripChosen } from "./passportSlice";

type Command = AppThunk<Promise<Outcome>>;

// The later start wins, so a start must come after every one that this phone knows, even if its clock went back.
const startWrite = (id: string, records: Records, now: string): Write => {
  const knownStarts = listOf(records.trip).flatMap(({ activatedAt }) =>
    activatedAt ? Date.parse(activatedAt) + 1 : [],
  );
  const startedAt = new Date(Math.max(Date.parse(now), ...knownStarts)).toISOString();
  return { kind: "updateTrip", id, body: { status: "active", startedAt } };
};

/** Plans a trip, and with `start` also makes it the active one. */
export const createTrip =
  (plan: Omit<NewTrip, "id">, { start }: { start: boolean }): Command =>
  (dispatch) => {
    if (start) dispatch(tripChosen(null));
    return dispatch(
      commit(({ records }, { now, newId }) => {
        const body = { ...plan, id: newId(), createdAt: now };
        return { writes: [{ kind: "createTrip", body }, ...(start ? [startWrite(body.id, records, now)] : [])] };
      }),
    );
  };

/** Also switches to a trip, or reopens one. The trip that was active returns to planning. */
export const startTrip =
  (id: string): Command =>
  (dispatch) => {
    dispatch(tripChosen(null));
    return dispatch(commit(({ records }, { now }) => ({ writes: [startWrite(id, records, now)] })));
  };

export const endTrip = (id: string, status: "completed" | "abandoned"): Command =>
  commit((_view, { now }) => ({ writes: [{ kind: "updateTrip", id, body: { status, endedAt: now } }] }));

/** Null cancels the detour. */
export const setDetour = (id: string, currentTargetStopId: string | null): Command =>
  commit(() => ({ writes: [{ kind: "updateTrip", id, body: { currentTargetStopId } }] }));

/** Skips stops, or with "pending" undoes their skips. */
export const markStops = (tripId: string, stopIds: readonly string[], state: StopMark["state"]): Command =>
  commit((_view, { now }) => ({
    writes: stopIds.map((stopId) => ({ kind: "markStop", tripId, stopId, body: { state, updatedAt: now } })),
  }));
