import { badgesToAward, type Deeds } from "@passport/core/badges/earning";
import type { UserBadge } from "@passport/core/wire/badges";
import type { CompiledQuery } from "kysely";
import type { Owner, UserWrite } from "../sync/userWrite";

export const heldBadges = ({ db, userId }: Owner): Promise<UserBadge[]> =>
  db.selectFrom("badges").select(["badgeId", "earnedAt"]).where("userId", "=", userId).execute();

export const badgeUpsert = (
  { db, userId, seq }: Pick<UserWrite, "db" | "userId" | "seq">,
  { badgeId, earnedAt }: UserBadge,
): CompiledQuery =>
  db
    .insertInto("badges")
    .values({ userId, badgeId, earnedAt, seq })
    .onConflict((conflict) => conflict.columns(["userId", "badgeId"]).doUpdateSet({ earnedAt, seq }))
    .compile();

/** Stores what the deeds have newly earned. Pass all of the user's deeds of the kind that changed. */
export const awardBadges = async (write: UserWrite, deeds: Deeds): Promise<void> => {
  for (const badge of badgesToAward(deeds, write.catalogue.stops, await heldBadges(write))) {
    await write.db.executeQuery(badgeUpsert(write, badge));
  }
};
