import type { UserBadge } from "@passport/core/wire/badges";
import type { Trip } from "@passport/core/wire/trips";
import type { NewVisit, Visit } from "@passport/core/wire/visits";
import { sql } from "kysely";
import type { Database } from "../../database/accountDatabase";
import { precompiled } from "../../database/precompiled";
import { notFound } from "../../http/errors";
import { ownRow } from "../profile/users";

export type VisitKeys = Pick<Visit, "id" | "userId" | "tripId" | "stopId">;

/** All that decides what a visit changes, as it stood at one instant. */
export interface StampHistory {
  trip: Trip;
  stamps: Pick<NewVisit, "tripId" | "stopId" | "checkedInAt">[];
  badges: UserBadge[];
  /** The user's write counter. */
  seq: number;
  catalogueRevision: string;
  isIdTaken: boolean;
  wasMarked: boolean;
}

// One statement sees one instant, so its lists come as text. No id or time holds a space or a comma.
const historyQuery = precompiled((db: Database, { id, userId, tripId, stopId }: VisitKeys) =>
  db
    .selectFrom("trips")
    .innerJoin("users", "users.id", "trips.userId")
    .selectAll("trips")
    .select([
      "users.seq as userSeq",
      sql<string>`(select revision from "catalogueRevision")`.as("revision"),
      sql<
        string | null
      >`(select string_agg("tripId" || ' ' || "stopId" || ' ' || "checkedInAt", ',') from visits where "userId" = users.id)`.as(
        "stamps",
      ),
      sql<
        string | null
      >`(select string_agg("badgeId" || ' ' || "earnedAt", ',') from badges where "userId" = users.id)`.as("badges"),
      db.selectFrom("visits").select("id").where("id", "=", id).as("takenId"),
      db.selectFrom("stopStates").select("state").where("tripId", "=", tripId).where("stopId", "=", stopId).as("mark"),
    ])
    .where("trips.id", "=", tripId)
    .where("userId", "=", userId),
);

const rowsIn = (list: string | null): string[][] => list?.split(",").map((row) => row.split(" ")) ?? [];

export const readStampHistory = async (db: Database, keys: VisitKeys): Promise<StampHistory> => {
  const [row] = (await db.executeQuery(historyQuery(db, keys))).rows;
  if (!row) {
    // A trip that went with its account is a 401, on which the phone wipes its copy.
    await ownRow(db, keys.userId);
    throw notFound("trip");
  }
  return {
    trip: row,
    stamps: rowsIn(row.stamps).map(([tripId = "", stopId = "", checkedInAt = ""]) => ({ tripId, stopId, checkedInAt })),
    badges: rowsIn(row.badges).map(([badgeId = "", earnedAt = ""]) => ({ badgeId, earnedAt })),
    seq: row.userSeq,
    catalogueRevision: row.revision,
    isIdTaken: row.takenId !== null,
    wasMarked: row.mark !== null,
  };
};
