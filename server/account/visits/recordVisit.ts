import { ACCURACY_WORST_M, failureOf, type FigureFailure } from "@passport/core/checkin/verification";
import { tripAfterStamp } from "@passport/core/trips/lifecycle";
import type { NewVisit, Visit } from "@passport/core/wire/visits";
import { knownStop } from "../../catalogue/catalogue";
import { ApiError, notFound } from "../../http/errors";
import { awardBadges } from "../badges/awardBadges";
import { clampedTime, type Created, type UserWrite } from "../sync/userWrite";
import { ownTrip, saveTrip } from "../trips/tripRows";

const REFUSALS: Record<FigureFailure, [code: string, message: string]> = {
  oldFix: ["old_fix", "The location was too old to verify this stamp. Check in again at the stop."],
  weakSignal: ["weak_signal", `The location must be accurate to ${ACCURACY_WORST_M} m to verify this stamp.`],
  tooFar: ["too_far", "The location was too far from the stop to verify this stamp."],
};

/** Only a visit that passed the re-check is ever stored. */
export const visitOf = (row: Omit<Visit, "verified">): Visit => ({ ...row, verified: true });

const storedVisit = async ({ db, userId }: UserWrite, { id, tripId, stopId }: NewVisit): Promise<Created<Visit>> => {
  const rows = await db
    .selectFrom("visits")
    .selectAll()
    .where("userId", "=", userId)
    .where((eb) => eb.or([eb.and({ tripId, stopId }), eb("id", "=", id)]))
    .execute();
  const row = rows.find((found) => found.tripId === tripId && found.stopId === stopId) ?? rows[0];
  if (!row) throw notFound("visit");
  return { status: 200, record: visitOf(row) };
};

export const recordVisit = async (write: UserWrite, body: NewVisit): Promise<Created<Visit>> => {
  const { db, userId, seq, now, catalogue } = write;
  const { tripId, stopId } = body;
  const trip = await ownTrip(write, tripId);
  const failure = failureOf(body, knownStop(catalogue, stopId).widestRadiusM);
  const earlier = await db
    .selectFrom("visits")
    .select(["tripId", "stopId", "checkedInAt"])
    .where("userId", "=", userId)
    .execute();
  const atThisStop = earlier.filter((visit) => visit.stopId === stopId);
  if (atThisStop.some((visit) => visit.tripId === tripId)) return storedVisit(write, body);
  if (failure) throw new ApiError(422, ...REFUSALS[failure]);

  const row = { ...body, userId, checkedInAt: clampedTime(write, body.checkedInAt) };
  const inserted = await db
    .insertInto("visits")
    .values({ ...row, seq })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return storedVisit(write, body);

  await db
    .updateTable("stopStates")
    .set({ state: "visited", updatedAt: row.checkedInAt, seq })
    .where((eb) => eb.and({ tripId, stopId }))
    .execute();
  if (atThisStop.length === 0) {
    await db
      .updateTable("users")
      .set((eb) => ({ stampCount: eb("stampCount", "+", 1), stampCountAt: now }))
      .where("id", "=", userId)
      .execute();
  }
  const stamped = tripAfterStamp(trip, catalogue.stops, stopId, row.checkedInAt);
  if (stamped !== trip) await saveTrip(write, stamped);
  await awardBadges(write, { visits: [...earlier, row] });
  return { status: 201, record: visitOf(row) };
};
