import { existsSync } from "node:fs";
import { SESSION_MS } from "../account/signin/sessions";
import { accountDatabaseFile } from "../database/accountDatabase";
import { StartError } from "../startError";
import { columnOf, withSqlite } from "./withSqlite";

const SECRET = "select secret from installation";

/** The accounts that one server's data had earlier and lacks later. So no list of deleted accounts need be kept. */
export const deletedSince = (earlierDir: string, laterDir: string): Set<string> => {
  const laterFile = accountDatabaseFile({ dataDir: laterDir });
  if (!existsSync(laterFile)) {
    throw new StartError(`There is no database in ${laterDir}. Give --replacing the server's old DATA_DIR.`);
  }
  const later = withSqlite(laterFile, (sqlite) => ({
    secret: columnOf(sqlite, SECRET)[0],
    userIds: new Set(columnOf(sqlite, "select id from users")),
    lastDeletionMs: Number(columnOf(sqlite, `select max("expiresAt") from "endedSessions"`)[0]) - SESSION_MS,
  }));
  return withSqlite(accountDatabaseFile({ dataDir: earlierDir }), (sqlite) => {
    if (columnOf(sqlite, SECRET)[0] !== later.secret) {
      throw new StartError(`${laterDir} is not the data of the server that this backup was taken from.`);
    }
    // If the two were mixed up, the accounts that one lacks are merely newer than it, and must stay.
    const oldEnough = `select id from users where "createdAt" <= '${new Date(later.lastDeletionMs).toISOString()}'`;
    return new Set(columnOf(sqlite, oldEnough).filter((userId) => !later.userIds.has(userId)));
  });
};
