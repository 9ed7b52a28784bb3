import type { ProfilePatch } from "../wire/account";
import type { WriteRequest } from "../wire/batch";
import type { EntryText, NewEntry } from "../wire/journal";
import type { NewPhoto, Photo, PhotoPatch } from "../wire/photos";
import type { NewTrip, StopMark, TripPatch } from "../wire/trips";
import type { NewVisit } from "../wire/visits";

export interface EntryEdit extends EntryText {
  version: string;
  baseVersion: string;
  updatedAt: string;
}

/** Everything that a traveller can change without signal. None of it can hold a coordinate. */
export type Write =
  | { kind: "updateProfile"; body: ProfilePatch }
  | { kind: "createTrip"; body: NewTrip }
  | { kind: "updateTrip"; id: string; body: TripPatch }
  | { kind: "markStop"; tripId: string; stopId: string; body: StopMark }
  | { kind: "createVisit"; body: NewVisit }
  | { kind: "createPhoto"; body: NewPhoto }
  | { kind: "updatePhoto"; id: string; body: PhotoPatch }
  | { kind: "deletePhoto"; id: string }
  | { kind: "createEntry"; body: NewEntry }
  // The trip is carried along so that the text can be shown and saved anew if another phone deleted the entry.
  | { kind: "updateEntry"; id: string; tripId: string; body: EntryEdit }
  | { kind: "deleteEntry"; id: string };

/** The write that would make this photo's record again. */
export const photoCreation = ({ userId, storagePath, uploadState, receivedBytes, ...body }: Photo): Write => ({
  kind: "createPhoto",
  body,
});

const routeOf = (write: Write): [WriteRequest["method"], string] => {
  switch (write.kind) {
    case "updateProfile":
      return ["PUT", "/me"];
    case "createTrip":
      return ["POST", "/trips"];
    case "updateTrip":
      return ["PATCH", `/trips/${write.id}`];
    case "markStop":
      return ["PUT", `/trips/${write.tripId}/stops/${write.stopId}`];
    case "createVisit":
      return ["POST", "/visits"];
    case "createPhoto":
      return ["POST", "/photos"];
    case "updatePhoto":
      return ["PATCH", `/photos/${write.id}`];
    case "deletePhoto":
      return ["DELETE", `/photos/${write.id}`];
    case "createEntry":
      return ["POST", "/journal"];
    case "updateEntry":
      return ["PATCH", `/journal/${write.id}`];
    case "deleteEntry":
      return ["DELETE", `/journal/${write.id}`];
  }
};

export const requestFor = (key: string, write: Write): WriteRequest => {
  const [method, path] = routeOf(write);
  return { key, method, path, ...("body" in write && { body: { ...write.body } }) };
};

export const isDeletion = (write: Write): boolean => write.kind === "deletePhoto" || write.kind === "deleteEntry";
