import type { Change, ChangePage } from "@passport/core/wire/changes";
import { sql } from "kysely";
import type { Database } from "../../database/accountDatabase";
import type { Services } from "../../services";
import { writeCursor } from "../paging";
import { photoOf } from "../photos/photoRows";
import { userOf } from "../profile/users";
import { accountDeleted } from "../signin/sessions";
import type { UserRow } from "../tables";
import { visitOf } from "../visits/visitRows";

/** A page is a run of whole writes, so it never parts the records that one write changed. */
export const WRITES_PER_PAGE = 500;

/** Parents come before their children. A row that is edited meanwhile moves past `upTo`, and so to a later page. */
export const changedBetween = async (db: Database, user: UserRow, after: number, upTo: number): Promise<Change[]> => {
  const inRun = sql<boolean>`"userId" = ${user.id} and seq > ${after} and seq <= ${upTo}`;
  const trips = await db.selectFrom("trips").selectAll().where(inRun).execute();
  const visits = await db.selectFrom("visits").selectAll().where(inRun).execute();
  const states = await db.selectFrom("stopStates").selectAll().where(inRun).execute();
  const photos = await db.selectFrom("photos").selectAll().where(inRun).execute();
  const entries = await db.selectFrom("entries").selectAll().where(inRun).execute();
  const badges = await db.selectFrom("badges").selectAll().where(inRun).execute();
  const tombstones = await db.selectFrom("tombstones").selectAll().where(inRun).execute();
  const profiles = user.profileSeq > after && user.profileSeq <= upTo ? [userOf(user)] : [];
  return [
    ...profiles.map(({ email, ...record }): Change => ({ kind: "profile", id: record.id, record })),
    ...trips.map((record): Change => ({ kind: "trip", id: record.id, record })),
    ...visits.map((row): Change => ({ kind: "visit", id: row.id, record: visitOf(row) })),
    ...states.map((record): Change => ({ kind: "stopState", id: `${record.tripId}:${record.stopId}`, record })),
    ...photos.map((row): Change => ({ kind: "photo", id: row.id, record: photoOf(row) })),
    ...entries.map((record): Change => ({ kind: "entry", id: record.id, record })),
    ...badges.map((record): Change => ({ kind: "badge", id: record.badgeId, record })),
    ...tombstones.map(({ kind, id }): Change => ({ kind, id, record: null })),
  ];
};

/** The cursor's counter, or null when this database did not give it out. */
const placeOf = (cursor: string, historyId: string, latest: number): number | null => {
  const [, history, counter] = /^(.+)_(\d+)$/.exec(cursor) ?? [];
  return history === historyId && Number(counter) <= latest ? Number(counter) : null;
};

export const changesSince = async (
  { db, readCatalogue }: Services,
  userId: string,
  cursor = "",
): Promise<ChangePage> => {
  const user = await db
    .selectFrom(["users", "installation", "catalogueRevision"])
    .selectAll("users")
    .select(["historyId", "revision"])
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(accountDeleted);
  const place = cursor === "" ? 0 : placeOf(cursor, user.historyId, user.seq);
  const after = place ?? 0;
  const upTo = Math.min(user.seq, after + WRITES_PER_PAGE);
  const reached = writeCursor([user.historyId, upTo]);
  const { stopsReply, routeLineReply } = await readCatalogue(db, user.revision);
  return {
    items: upTo > after ? await changedBetween(db, user, after, upTo) : [],
    next: upTo < user.seq ? reached : null,
    cursor: reached,
    restarted: place === null,
    historyId: user.historyId,
    stopsTag: stopsReply.tag,
    routeLineTag: routeLineReply.tag,
  };
};
