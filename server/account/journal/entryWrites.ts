import { randomUUID } from "node:crypto";
import type { EntryPatch, EntryText, JournalEntry, NewEntry } from "@passport/core/wire/journal";
import { knownStop } from "../../catalogue/catalogue";
import { notFound } from "../../http/errors";
import { refuseIfOverfull } from "../recordLimits";
import { markDeleted, refuseIfDeleted, wasDeleted } from "../sync/tombstones";
import { clampedTime, type Created, type UserWrite } from "../sync/userWrite";
import { ownTrip } from "../trips/tripRows";

const findEntry = ({ db, userId }: UserWrite, id: string): Promise<JournalEntry | undefined> =>
  db
    .selectFrom("entries")
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();

export const ownEntry = async (write: UserWrite, id: string): Promise<JournalEntry> => {
  const entry = await findEntry(write, id);
  if (entry) return entry;
  await refuseIfDeleted(write, "entry", id);
  throw notFound("entry");
};

/** A photo may be deleted on one phone while another writes about it. That costs the link and never the words. */
const checkedLinks = async (
  write: UserWrite,
  { stopId = null, photoId = null }: Pick<EntryText, "stopId" | "photoId">,
): Promise<Pick<JournalEntry, "stopId" | "photoId">> => {
  if (stopId) knownStop(write.catalogue, stopId);
  if (!photoId || (await wasDeleted(write, "photo", photoId))) return { stopId, photoId: null };
  await write.db
    .selectFrom("photos")
    .select("id")
    .where((eb) => eb.and({ id: photoId, userId: write.userId }))
    .executeTakeFirstOrThrow(() => notFound("photo"));
  return { stopId, photoId };
};

export const createEntry = async (write: UserWrite, body: NewEntry): Promise<Created<JournalEntry>> => {
  const stored = await findEntry(write, body.id);
  if (stored) return { status: 200, record: stored };
  await refuseIfDeleted(write, "entry", body.id);
  await ownTrip(write, body.tripId);
  const { db, userId, seq } = write;
  const createdAt = clampedTime(write, body.createdAt);
  const record = await db
    .insertInto("entries")
    .values({
      ...body,
      ...(await checkedLinks(write, body)),
      userId,
      version: body.id,
      createdAt,
      updatedAt: createdAt,
      seq,
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound("entry"));
  await refuseIfOverfull(write, "entries");
  return { status: 201, record };
};

export const patchEntry = async (write: UserWrite, id: string, patch: EntryPatch): Promise<void> => {
  const { db, seq } = write;
  const entry = await ownEntry(write, id);
  const { version = randomUUID(), baseVersion = entry.version, updatedAt, ...fields } = patch;
  const { title, body, ...edited } = { ...entry, ...fields };
  const links = await checkedLinks(write, edited);
  if (baseVersion !== entry.version && (title !== entry.title || body !== entry.body)) {
    const copyId = randomUUID();
    await db
      .insertInto("entries")
      .values({ ...entry, id: copyId, version: copyId, seq })
      .execute();
  }
  await db
    .updateTable("entries")
    .set({ title, body, ...links, version, updatedAt: clampedTime(write, updatedAt), seq })
    .where("id", "=", id)
    .execute();
};

export const deleteEntry = async (write: UserWrite, id: string): Promise<void> => {
  if (await wasDeleted(write, "entry", id)) return;
  await ownEntry(write, id);
  await write.db.deleteFrom("entries").where("id", "=", id).execute();
  await markDeleted(write, "entry", id);
};

/** A deleted photo's entries stay, without the link. */
export const dropPhotoLinks = async ({ db, userId, seq }: UserWrite, photoId: string): Promise<void> => {
  await db
    .updateTable("entries")
    .set({ photoId: null, seq })
    .where((eb) => eb.and({ userId, photoId }))
    .execute();
};
