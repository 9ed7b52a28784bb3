import { emptyWriteLog, rewriteFile } from "../../database/openDatabase";
import { removeUserFiles } from "../../files/userFiles";
import type { Services } from "../../services";
import { MINUTE_MS } from "../durations";
import { ownRow } from "../profile/users";
import { SESSION_MS } from "../signin/sessions";
import type { UserWrite } from "../sync/userWrite";

/** An upload that was under way at the deletion can still land a file, so files are swept again until none can be. */
const UPLOADS_END_WITHIN_MS = 30 * MINUTE_MS;

/** Every row goes in this one transaction, which also leaves the note that makes the files go, even after a crash. */
export const deleteAccount = async ({ db, userId, now }: Pick<UserWrite, "db" | "userId" | "now">): Promise<void> => {
  const { email } = await ownRow(db, userId);
  const requestedAt = Date.parse(now);
  await db
    .updateTable("sessions")
    .set({ expiresAt: requestedAt + SESSION_MS })
    .where("userId", "=", userId)
    .execute();
  await db
    .insertInto("endedSessions")
    .columns(["tokenHash", "expiresAt"])
    .expression(db.selectFrom("sessions").select(["tokenHash", "expiresAt"]).where("userId", "=", userId))
    .execute();
  await db.insertInto("erasures").values({ userId, requestedAt }).execute();
  await db.deleteFrom("signInLinks").where("email", "=", email).execute();
  await db.deleteFrom("users").where("id", "=", userId).execute();
};

/** Removes what is left of deleted accounts, or of one. Safe to repeat, and to run in several processes at once. */
export const finishErasures = async ({ db, files, now }: Services, onlyUserId?: string): Promise<void> => {
  const all = db.selectFrom("erasures").selectAll();
  const pending = await (onlyUserId ? all.where("userId", "=", onlyUserId) : all).execute();
  if (pending.length === 0) return;
  const settledBy = now() - UPLOADS_END_WITHIN_MS;
  await emptyWriteLog(db);
  for (const { userId } of pending) await removeUserFiles(files, userId);
  const settled = pending.filter(({ requestedAt }) => requestedAt <= settledBy);
  if (settled.length === 0 || !(await rewriteFile(db))) return;
  for (const { userId } of settled) await db.deleteFrom("erasures").where("userId", "=", userId).execute();
};
