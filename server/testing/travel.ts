import { randomUUID } from "node:crypto";
import { BUNDLED_STOPS } from "@passport/core/catalogue/bundledStops";
import { inTripOrder } from "@passport/core/trips/stopOrder";
import type { Traveler } from "./testServer";

/** From Chicago. */
export const STOPS = inTripOrder(BUNDLED_STOPS, "EB");

export const stopAt = (index: number): string => STOPS.at(index)!.id;

/** Creates and starts a trip, and gives its id. */
export const startTrip = async (traveler: Traveler, direction = "EB"): Promise<string> => {
  const id = randomUUID();
  await traveler.post("/trips", { id, title: "The long way", direction });
  await traveler.patch(`/trips/${id}`, { status: "active" });
  return id;
};

/** The body of a check-in that passes. */
export const visitBody = (tripId: string, stopId: string, changes: object = {}) => ({
  id: randomUUID(),
  tripId,
  stopId,
  checkedInAt: new Date().toISOString(),
  distanceM: 50,
  accuracyM: 20,
  fixAgeMs: 1000,
  ...changes,
});

export const stamp = (traveler: Traveler, tripId: string, stopId: string, changes?: object) =>
  traveler.post("/visits", visitBody(tripId, stopId, changes));

/** Writes an entry, and gives it. */
export const writeEntry = async (traveler: Traveler, tripId: string, changes: object = {}) =>
  (await traveler.post("/journal", { id: randomUUID(), tripId, title: "Day one", body: "Pie.", ...changes })).body;

/** Follows `next` to the end of a list, or of /changes. */
export const allPages = async (traveler: Traveler, path: string, from = "") => {
  const pages = [];
  for (let cursor: string | null = from; cursor !== null; cursor = pages.at(-1).next) {
    pages.push((await traveler.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`)).body);
  }
  return { pages, items: pages.flatMap(({ items }) => items) };
};

const upload = async (traveler: Traveler, path: string) => {
  // Loaded here, since most tests need no image library.
  const { contentDigest, noiseJpeg } = await import("../account/photos/testing/pictures");
  const jpeg = await noiseJpeg(66);
  return traveler.put(path, jpeg, { "content-type": "image/jpeg", "content-digest": contentDigest(jpeg) });
};

/** Stamps the stop, adds a photo with its file, and gives the photo's id. */
export const addPhoto = async (
  traveler: Traveler,
  tripId: string,
  stopId: string,
  changes: object = {},
): Promise<string> => {
  const id = randomUUID();
  await stamp(traveler, tripId, stopId);
  await traveler.post("/photos", { id, tripId, stopId, width: 64, height: 48, ...changes });
  await upload(traveler, `/photos/${id}/file`);
  return id;
};

/** Gives the avatar's address. */
export const addAvatar = async (traveler: Traveler): Promise<string> => {
  await upload(traveler, "/me/avatar");
  return (await traveler.get("/me")).body.avatarUrl;
};

/** Leaves both profiles private. */
export const befriend = async (asker: Traveler, asked: Traveler): Promise<void> => {
  await asked.put("/me", { isPublic: true });
  const { body } = await asker.post("/friends/requests", { toUserId: asked.user.id });
  await asked.patch(`/friends/requests/${body.id}`, { status: "accepted" });
  await asked.put("/me", { isPublic: false });
};
