import { badgesToAward } from "@passport/core/badges/earning";
import { tripAfterStamp } from "@passport/core/trips/lifecycle";
import type { Stop } from "@passport/core/wire/stops";
import { type CompiledQuery, sql } from "kysely";
import type { Database } from "../../database/accountDatabase";
import { precompiled } from "../../database/precompiled";
import { badgeUpsert } from "../badges/awardBadges";
import { tripUpdate } from "../trips/tripRows";
import type { StampHistory } from "./stampHistory";
import type { VisitRow } from "./visitRows";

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

/** All that a new stamp changes, and the history as it stands once they are committed. */
export const stampWrites = (
  db: Database,
  row: VisitRow,
  before: StampHistory,
  { stops, now }: { stops: readonly Stop[]; now: string },
): { writes: CompiledQuery[]; after: StampHistory } => {
  const { userId, tripId, stopId, checkedInAt, seq } = row;
  const isNewStop = before.stamps.every((stamp) => stamp.stopId !== stopId);
  const stamps = [...before.stamps, { tripId, stopId, checkedInAt }];
  const trip = tripAfterStamp(before.trip, stops, stopId, checkedInAt);
  const earned = badgesToAward({ visits: stamps }, stops, before.badges);
  const unchanged = before.badges.filter((held) => earned.every(({ badgeId }) => badgeId !== held.badgeId));

  const writes: CompiledQuery[] = [
    counterUpdate(db, { userId, seq, added: isNewStop ? 1 : 0, at: isNewStop ? now : null }),
    visitInsert(db, row),
    ...earned.map((badge) => badgeUpsert({ db, userId, seq }, badge)),
  ];
  if (before.markedStopIds.includes(stopId)) {
    const marks = db.updateTable("stopStates").set({ state: "visited", updatedAt: checkedInAt, seq });
    writes.push(marks.where((eb) => eb.and({ tripId, stopId })).compile());
  }
  if (trip !== before.trip) writes.push(tripUpdate({ db, seq }, trip));
  return { writes, after: { ...before, trip, stamps, badges: [...unchanged, ...earned], seq } };
};
