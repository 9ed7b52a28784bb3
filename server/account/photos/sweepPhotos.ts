import type { ListedFile } from "../../files/fileStore";
import { ALL_PARTS, userFolder } from "../../files/userFiles";
import type { Services } from "../../services";
import { DAY_MS } from "../durations";
import { wasDeleted } from "../sync/tombstones";
import { markFound, markLost } from "./lostFiles";
import { AVATAR_NAME, avatarKeyOf, ownerOf } from "./photoKeys";
import { findPhoto } from "./photoRows";
import { forgetParts, usesPart } from "./uploadParts";

const PART_LIFE_MS = 7 * DAY_MS;

const sweepParts = async (services: Services): Promise<void> => {
  const { db, files, now } = services;
  for await (const { key, savedAt } of files.list(ALL_PARTS)) {
    const { userId, id } = ownerOf(key);
    if (now() - savedAt > PART_LIFE_MS) {
      const row = await findPhoto({ db, userId }, id);
      await (row && usesPart(row, key) ? forgetParts(services, row) : files.remove(key));
    } else if (await wasDeleted({ db, userId }, "photo", id)) {
      await files.remove(key);
    }
  }
};

/**
 * A file goes only when the database says that its photo was deleted, never because the database does not know it:
 * a database that is empty, or restored from an older backup, must not cost a photo.
 */
const auditUser = async (services: Services, user: { id: string; avatarVersion: string | null }): Promise<void> => {
  const { db, files, now } = services;
  const userId = user.id;
  const stored = new Map<string, ListedFile>();
  for await (const file of files.list(userFolder(userId))) stored.set(file.key, file);

  const tombstones = await db.selectFrom("tombstones").select("id").where("userId", "=", userId).execute();
  const deleted = new Set(tombstones.map(({ id }) => id));
  const currentAvatar = avatarKeyOf(userId, user.avatarVersion ?? "");
  for (const { key, savedAt } of stored.values()) {
    const { id } = ownerOf(key);
    const isOldAvatar = id === AVATAR_NAME && key !== currentAvatar && now() - savedAt > DAY_MS;
    if (deleted.has(id) || isOldAvatar) await files.remove(key);
  }

  for (const row of await db.selectFrom("photos").selectAll().where("userId", "=", userId).execute()) {
    if (row.fileKey === null) continue;
    const file = stored.get(row.fileKey);
    // The photo may have arrived since the listing.
    if (row.uploadState === "done" && !file && !(await files.has(row.fileKey))) await markLost(services, row);
    if (row.uploadState !== "done" && file) await markFound(services, row, file.size);
  }
};

/** Brings the store and the database back into agreement. Several processes may run it at once. */
export const sweepPhotos = async (services: Services): Promise<void> => {
  await sweepParts(services);
  for (const user of await services.db.selectFrom("users").select(["id", "avatarVersion"]).execute()) {
    await auditUser(services, user);
  }
};
