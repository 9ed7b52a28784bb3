import { change } from "@passport/core/wire/changes";
import type { Services } from "../../services";
import { avatarKeyOf } from "../photos/photoKeys";
import { ownRow, userOf } from "../profile/users";
import { friendListOf } from "../social/friendships";
import { changedBetween } from "../sync/changes";
import type { ArchiveContents } from "./archive";

const FILE_OF_KIND = {
  trip: "trips.json",
  stopState: "skips.json",
  visit: "visits.json",
  photo: "photos.json",
  entry: "journal.json",
  badge: "badges.json",
};

/** The user's records as the API gives them, with the stops that they name. */
export const exportContents = async ({ db, readCatalogue }: Services, userId: string): Promise<ArchiveContents> => {
  const user = await ownRow(db, userId);
  const everything = (await changedBetween(db, user, 0, Number.MAX_SAFE_INTEGER)).map((row) => change.parse(row));
  const lists = Object.entries(FILE_OF_KIND).map(([wanted, name]): [string, unknown] => [
    name,
    everything.flatMap(({ kind, record }) => (kind === wanted && record ? [record] : [])),
  ]);
  const { items: friends, incoming, outgoing } = await friendListOf(db, userId);
  const photos = await db
    .selectFrom("photos")
    .select(["id", "stopId", "fileKey"])
    .where((eb) => eb.and({ userId, uploadState: "done" }))
    .execute();
  const pictures: ArchiveContents["pictures"] = photos.flatMap(({ id, stopId, fileKey }) =>
    fileKey ? [[`photos/${stopId}/${id}.jpg`, fileKey]] : [],
  );
  if (user.avatarVersion) pictures.push(["avatar.jpg", avatarKeyOf(userId, user.avatarVersion)]);
  return {
    records: {
      "account.json": userOf(user),
      ...Object.fromEntries(lists),
      "friends.json": { friends, incoming, outgoing },
      "stops.json": (await readCatalogue(db)).stops,
    },
    pictures,
  };
};
