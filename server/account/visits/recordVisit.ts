import { ACCURACY_WORST_M, failureOf, type FigureFailure } from "@passport/core/checkin/verification";
import type { NewVisit, Visit } from "@passport/core/wire/visits";
import { knownStop } from "../../catalogue/catalogue";
import type { Database } from "../../database/accountDatabase";
import { runAtomically } from "../../database/runAtomically";
import { ApiError, notFound, Outage } from "../../http/errors";
import type { Services } from "../../services";
import type { Session } from "../signin/sessions";
import { clampedTime, type Created } from "../sync/userWrite";
import type { RecentHistories } from "./recentHistories";
import { readStampHistory } from "./stampHistory";
import { stampWrites } from "./stampWrites";
import { visitOf, type VisitRow } from "./visitRows";

/** A try fails only because another write of the same user succeeded. */
const TRIES_MOST = 100;

const REFUSALS: Record<FigureFailure, [code: string, message: string]> = {
  oldFix: ["old_fix", "The location was too old to verify this stamp. Check in again at the stop."],
  weakSignal: ["weak_signal", `The location must be accurate to ${ACCURACY_WORST_M} m to verify this stamp.`],
  tooFar: ["too_far", "The location was too far from the stop to verify this stamp."],
};

const findVisit = (db: Database, keys: Partial<VisitRow>): Promise<VisitRow | undefined> =>
  db
    .selectFrom("visits")
    .selectAll()
    .where((eb) => eb.and(keys))
    .executeTakeFirst();

const asRepeat = (stored: VisitRow | undefined, userId: string): Created<Visit> => {
  if (stored?.userId !== userId) throw notFound("visit");
  return { status: 200, record: visitOf(stored) };
};

/**
 * The busiest write, so it takes one or two round trips where `userWrite` would take nine, with the same guarantee: it
 * commits all that follows from the history only if the user's counter has not moved, and otherwise starts again.
 */
export const recordVisit = async (
  services: Services,
  recent: RecentHistories,
  session: Session,
  body: NewVisit,
): Promise<Created<Visit>> => {
  const { db, readCatalogue } = services;
  const [{ userId }, { id, tripId, stopId }] = [session, body];
  for (let tries = 0; tries < TRIES_MOST; tries++) {
    const history = (tries === 0 && recent.find(session, tripId)) || (await readStampHistory(db, userId, tripId));
    if (history.stamps.some((stamp) => stamp.stopId === stopId && stamp.tripId === tripId)) {
      return asRepeat(await findVisit(db, { tripId, stopId }), userId);
    }

    const catalogue = await readCatalogue(db, history.catalogueRevision);
    const failure = failureOf(body, knownStop(catalogue, stopId).widestRadiusM);
    if (failure) throw new ApiError(422, ...REFUSALS[failure]);

    const now = new Date(services.now()).toISOString();
    const row = { ...body, userId, checkedInAt: clampedTime({ now }, body.checkedInAt), seq: history.seq + 1 };
    const { writes, after } = stampWrites(db, row, history, { stops: catalogue.stops, now });
    if (await runAtomically(db, writes)) {
      recent.keep(after);
      return { status: 201, record: visitOf(row) };
    }
    const withSameId = await findVisit(db, { id });
    if (withSameId) return asRepeat(withSameId, userId);
  }
  throw new Outage("database", new Error("Too many writes of one user raced."));
};
