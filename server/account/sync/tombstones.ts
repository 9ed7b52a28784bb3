import { ApiError } from "../../http/errors";
import type { AccountTables } from "../tables";
import type { Owner, UserWrite } from "./userWrite";

type Kind = AccountTables["tombstones"]["kind"];

/** Call it with the deletion of the row. It tells other phones, and stops a late copy of the create from reviving it. */
export const markDeleted = async ({ db, userId, seq }: UserWrite, kind: Kind, id: string): Promise<void> => {
  await db.insertInto("tombstones").values({ userId, id, kind, seq }).execute();
};

export const wasDeleted = async ({ db, userId }: Owner, kind: Kind, id: string): Promise<boolean> => {
  const tombstone = await db
    .selectFrom("tombstones")
    .select("id")
    .where((eb) => eb.and({ userId, id, kind }))
    .executeTakeFirst();
  return tombstone !== undefined;
};

export const refuseIfDeleted = async (owner: Owner, kind: Kind, id: string): Promise<void> => {
  if (await wasDeleted(owner, kind, id)) throw new ApiError(410, "deleted", `That ${kind} has been deleted.`);
};
