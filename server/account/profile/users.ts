import { randomInt, randomUUID } from "node:crypto";
import type { SignedIn, User } from "@passport/core/wire/account";
import type { Database } from "../../database/accountDatabase";
import { accountDeleted, startSession } from "../signin/sessions";
import type { UserRow } from "../tables";

/** The address changes with the picture, so a cached copy is never stale. */
export const avatarUrlOf = ({ id, avatarVersion }: Pick<UserRow, "id" | "avatarVersion">): string | null =>
  avatarVersion === null ? null : `/travelers/${id}/avatar?v=${avatarVersion}`;

export const userOf = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  avatarUrl: avatarUrlOf(row),
  isPublic: row.isPublic === 1,
  shareStamps: row.shareStamps === 1,
  sharePhotos: row.sharePhotos === 1,
  shareProgress: row.shareProgress === 1,
  onLeaderboard: row.onLeaderboard === 1,
  units: row.units,
  hasPassword: row.passwordHash !== null,
  createdAt: row.createdAt,
});

/** The row of the user who is signed in. */
export const ownRow = (db: Database, userId: string): Promise<UserRow> =>
  db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow(accountDeleted);

export const newUserRow = (email: string, now: number): UserRow => ({
  id: randomUUID(),
  email,
  passwordHash: null,
  displayName: `Traveler ${randomInt(1000, 10_000)}`,
  avatarVersion: null,
  isPublic: 0,
  shareStamps: 0,
  sharePhotos: 0,
  shareProgress: 0,
  onLeaderboard: 0,
  units: "mi",
  stampCount: 0,
  stampCountAt: new Date(now).toISOString(),
  seq: 1,
  profileSeq: 1,
  createdAt: new Date(now).toISOString(),
});

/** Starts a session for an address that has been proved, and makes its account if there is none. */
export const signInAs = async (db: Database, email: string, now: number): Promise<SignedIn> => {
  const row = await db
    .insertInto("users")
    .values(newUserRow(email, now))
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { token: await startSession(db, row.id, now), user: userOf(row) };
};
