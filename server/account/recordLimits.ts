import { ApiError } from "../http/errors";
import type { UserWrite } from "./sync/userWrite";

export const RECORDS_MOST = { trips: 500, entries: 10_000, photos: 20_000 };

/** Call it after the insert, which the refusal rolls back. */
export const refuseIfOverfull = async ({ db, userId }: UserWrite, table: keyof typeof RECORDS_MOST): Promise<void> => {
  const most = RECORDS_MOST[table];
  const extra = await db
    .selectFrom(table)
    .select("seq")
    .where("userId", "=", userId)
    .limit(1)
    .offset(most)
    .executeTakeFirst();
  if (extra)
    throw new ApiError(413, "over_quota", `An account can hold at most ${most.toLocaleString("en-US")} ${table}.`);
};
