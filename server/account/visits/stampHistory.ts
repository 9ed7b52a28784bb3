import type { UserBadge } from "@passport/core/wire/badges";
import type { Trip } from "@passport/core/wire/trips";
import type { NewVisit } from "@passport/core/wire/visits";
import { sql } from "kysely";
import type { Database } from "../../database/accountDatabase";
import { firstRowOf } from "../../database/precompiled";
import { notFound } from "../../http/errors";
import { ownRow } from "../profile/users";

/** All that decides what a visit on this trip changes, as it stood at one instant. */
export interface StampHistory {
  trip: Trip;
  /** Of all the user's trips. */
  stamps: Pick<NewVisit, "tripId" | "stopId" | "checkedInAt">[];
  badges: UserBadge[];
  /** The trip's stops that have been skipped or put back. */
  markedStopIds: string[];
  /** The user's write counter. */
  seq: number;
  catalogueRevision: string;
}

type List = string | null;

// One statement sees one instant, so its lists come as text. No id or time holds a space or a comma.
const stampList = sql<List>`(
  select string_agg("tripId" || ' ' || "stopId" || ' ' || "checkedInAt", ',') from visits where "userId" = users.id
)`;
const badgeList = sql<List>`(select string_agg("badgeId" || ' ' || "earnedAt", ',') from badges where "userId" = users.id)`;
const markList = sql<List>`(select string_agg("stopId", ',') from "stopStates" where "tripId" = trips.id)`;

const historyRow = firstRowOf((db: Database, { userId, tripId }: { userId: string; tripId: string }) =>
  db
    .selectFrom("trips")
    .innerJoin("users", "users.id", "trips.userId")
    .selectAll("trips")
    .select([
      "users.seq as userSeq",
      sql<string>`(select revision from "catalogueRevision")`.as("revision"),
      stampList.as("stamps"),
      badgeList.as("badges"),
      markList.as("marks"),
    ])
    .where("trips.id", "=", tripId)
    .where("userId", "=", userId),
);

const rowsIn = (list: List): string[][] => list?.split(",").map((row) => row.split(" ")) ?? [];

export const readStampHistory = async (db: Database, userId: string, tripId: string): Promise<StampHistory> => {
  const row = await historyRow(db, { userId, tripId });
  if (!row) {
    // A trip that went with its account is a 401, on which the phone wipes its copy.
    await ownRow(db, userId);
    throw notFound("trip");
  }
  const { stamps, badges, marks, userSeq, revision, ...trip } = row;
  return {
    trip,
    stamps: rowsIn(stamps).map(([tripId = "", stopId = "", checkedInAt = ""]) => ({ tripId, stopId, checkedInAt })),
    badges: rowsIn(badges).map(([badgeId = "", earnedAt = ""]) => ({ badgeId, earnedAt })),
    markedStopIds: rowsIn(marks).flat(),
    seq: userSeq,
    catalogueRevision: revision,
  };
};
