import { badgesToAward } from "@passport/core/badges/earning";
import { ACCURACY_WORST_M, failureOf, type FigureFailure } from "@passport/core/checkin/verification";
import { tripAfterStamp } from "@passport/core/trips/lifecycle";
import type { Stop } from "@passport/core/wire/stops";
import type { NewVisit, Visit } from "@passport/core/wire/visits";
import { type CompiledQuery, sql } from "kysely";
import { knownStop } from "../../catalogue/catalogue";
import type { Database } from "../../database/accountDatabase";
import { precompiled } from "../../database/precompiled";
import { runAtomically } from "../../database/runAtomically";
import { ApiError, notFound, Outage } from "../../http/errors";
import type { Services } from "../../services";
import { badgeUpsert } from "../badges/awardBadges";
import { clampedTime, type Created } from "../sync/userWrite";
import type { AccountTables } from "../tables";
import { tripUpdate } from "../trips/tripRows";
import { readStampHistory, type StampHistory, type VisitKeys } from "./stampHistory";

type VisitRow = AccountTables["visits"];

/** A try fails only because another write of the same user succeeded. */
const TRIES_MOST = 100;

const REFUSALS: Record<FigureFailure, [code: string, message: string]> = {
  oldFix: ["old_fix", "The location was too old to verify this stamp. Check in again at the stop."],
  weakSignal: ["weak_signal", `The location must be accurate to ${ACCURACY_WORST_M} m to verify this stamp.`],
  tooFar: ["too_far", "The location was too far from the stop to verify this stamp."],
};

/** Only a visit that passed the re-check is ever stored. */
export const visitOf = (row: VisitRow): Visit => ({ ...row, verified: true });

const storedVisit = async (db: Database, userId: string, keys: Partial<VisitKeys>): Promise<Created<Visit>> => {
  const row = await db
    .selectFrom("visits")
    .selectAll()
    .where((eb) => eb.and({ ...keys, userId }))
    .executeTakeFirstOrThrow(() => notFound("visit"));
  return { status: 200, record: visitOf(row) };
};

// When another write has raised the counter since it was read, this sets it to null, which the column refuses.
const counterUpdate = precompiled(
  (db: Database, values: { userId: string; seq: number; added: number; at: string | null }) =>
    db
      .updateTable("users")
      .set({
        seq: sql`case when seq + 1 = ${values.seq} then seq + 1 end`,
        stampCount: sql`"stampCount" + ${values.added}`,
        stampCountAt: sql`coalesce(${values.at}, "stampCountAt")`,
      })
      .where("id", "=", values.userId),
);

const visitInsert = precompiled((db: Database, row: VisitRow) => db.insertInto("visits").values(row));

const writesFor = (
  db: Database,
  row: VisitRow,
  history: StampHistory,
  stops: readonly Stop[],
  now: string,
): CompiledQuery[] => {
  const { userId, tripId, stopId, checkedInAt, seq } = row;
  const { trip, stamps, badges, wasMarked } = history;
  const isNewStop = stamps.every((stamp) => stamp.stopId !== stopId);
  const writes: CompiledQuery[] = [
    counterUpdate(db, { userId, seq, added: isNewStop ? 1 : 0, at: isNewStop ? now : null }),
    visitInsert(db, row),
  ];
  if (wasMarked) {
    const marks = db.updateTable("stopStates").set({ state: "visited", updatedAt: checkedInAt, seq });
    writes.push(marks.where((eb) => eb.and({ tripId, stopId })).compile());
  }
  const stamped = tripAfterStamp(trip, stops, stopId, checkedInAt);
  if (stamped !== trip) writes.push(tripUpdate({ db, seq }, stamped));
  const earned = badgesToAward({ visits: [...stamps, row] }, stops, badges);
  return [...writes, ...earned.map((badge) => badgeUpsert({ db, userId, seq }, badge))];
};

/**
 * The busiest write, so it takes two round trips where `userWrite` would take nine, with the same guarantee: it reads
 * once, commits all that follows only if the user's counter has not moved meanwhile, and otherwise starts again.
 */
export const recordVisit = async (services: Services, userId: string, body: NewVisit): Promise<Created<Visit>> => {
  const { db, readCatalogue } = services;
  const { id, tripId, stopId } = body;
  for (let tries = 0; tries < TRIES_MOST; tries++) {
    const history = await readStampHistory(db, { id, userId, tripId, stopId });
    const isStamped = history.stamps.some((stamp) => stamp.stopId === stopId && stamp.tripId === tripId);
    if (isStamped || history.isIdTaken) return storedVisit(db, userId, isStamped ? { tripId, stopId } : { id });

    const catalogue = await readCatalogue(db, history.catalogueRevision);
    const failure = failureOf(body, knownStop(catalogue, stopId).widestRadiusM);
    if (failure) throw new ApiError(422, ...REFUSALS[failure]);

    const now = new Date(services.now()).toISOString();
    const row = { ...body, userId, checkedInAt: clampedTime({ now }, body.checkedInAt), seq: history.seq + 1 };
    if (await runAtomically(db, writesFor(db, row, history, catalogue.stops, now)))
      return { status: 201, record: visitOf(row) };
  }
  throw new Outage("database", new Error("Too many writes of one user raced."));
};
