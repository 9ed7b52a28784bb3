import type { ProfilePatch } from "@passport/core/wire/account";
import { type Flag, flag } from "../../database/columns";
import { indexName } from "../social/nameIndex";
import type { UserWrite } from "../sync/userWrite";
import type { UserRow } from "../tables";

/** Changes the user's row, and reports the profile to their other phones. */
export const updateProfile = ({ db, userId, seq }: UserWrite, columns: Partial<UserRow>): Promise<UserRow> =>
  db
    .updateTable("users")
    .set({ ...columns, profileSeq: seq })
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();

export const patchProfile = async (write: UserWrite, patch: ProfilePatch): Promise<void> => {
  const { displayName, units, ...toggles } = patch;
  const flags = Object.fromEntries(Object.entries(toggles).map(([name, on]): [string, Flag] => [name, flag(on)]));
  const row = await updateProfile(write, { displayName, units, ...flags });
  if (displayName !== undefined || toggles.isPublic !== undefined) await indexName(write.db, row);
};
