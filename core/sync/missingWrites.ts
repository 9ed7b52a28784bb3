import type { Trip } from "../wire/trips";
import { listOf, PROFILE_KEY, type Records, stopKey } from "./records";
import { photoCreation, type Write } from "./writes";

const SHARING = ["isPublic", "shareStamps", "sharePhotos", "shareProgress", "onLeaderboard"] as const;

// A profile carries no time, so the more private choice wins.
const profileWrites = (mine: Records, theirs: Records): Write[] => {
  const [kept, restored] = [mine.profile[PROFILE_KEY], theirs.profile[PROFILE_KEY]];
  const hidden = SHARING.filter((toggle) => kept?.[toggle] === false && restored?.[toggle]);
  const body = Object.fromEntries(hidden.map((toggle) => [toggle, false]));
  return hidden.length > 0 ? [{ kind: "updateProfile", body }] : [];
};

const tripCreations = (mine: Records, theirs: Records): Write[] =>
  listOf(mine.trip)
    .filter(({ id }) => !theirs.trip[id])
    .map(({ id, title, direction, startDate, createdAt }) => ({
      kind: "createTrip",
      body: { id, title, direction, startDate, createdAt },
    }));

const stopWrites = (mine: Records, theirs: Records): Write[] => [
  ...listOf(mine.visit)
    .filter((visit) => !theirs.visit[stopKey(visit)])
    .map(({ userId, verified, ...body }): Write => ({ kind: "createVisit", body })),
  ...listOf(mine.stopState).flatMap(({ tripId, stopId, state, updatedAt }): Write[] =>
    state !== "visited" && updatedAt > (theirs.stopState[stopKey({ tripId, stopId })]?.updatedAt ?? "")
      ? [{ kind: "markStop", tripId, stopId, body: { state, updatedAt } }]
      : [],
  ),
];

const lastTurn = (trip?: Trip | null): string => trip?.endedAt ?? trip?.activatedAt ?? "";

const tripStatusWrites = (mine: Records, theirs: Records): Write[] =>
  listOf(mine.trip)
    .filter((trip) => lastTurn(trip) > lastTurn(theirs.trip[trip.id]))
    .map(({ id, status, activatedAt, endedAt, currentTargetStopId }) => ({
      kind: "updateTrip",
      id,
      body: { status, currentTargetStopId, startedAt: activatedAt ?? undefined, endedAt: endedAt ?? undefined },
    }));

const photoWrites = (mine: Records, theirs: Records): Write[] =>
  Object.entries(mine.photo).flatMap(([id, photo]): Write[] => {
    const restored = theirs.photo[id];
    if (!photo) return restored ? [{ kind: "deletePhoto", id }] : [];
    if (!restored) return restored === null ? [] : [photoCreation(photo)];
    const patch = { caption: restored.caption || photo.caption, isPublic: restored.isPublic && photo.isPublic };
    const differs = patch.caption !== restored.caption || patch.isPublic !== restored.isPublic;
    return differs ? [{ kind: "updatePhoto", id, body: patch }] : [];
  });

const entryWrites = (mine: Records, theirs: Records): Write[] =>
  Object.entries(mine.entry).flatMap(([id, entry]): Write[] => {
    const restored = theirs.entry[id];
    if (!entry) return restored ? [{ kind: "deleteEntry", id }] : [];
    const { tripId, title, body, stopId, photoId, version, createdAt, updatedAt } = entry;
    const text = { title, body, stopId, photoId };
    if (!restored) return restored === null ? [] : [{ kind: "createEntry", body: { id, tripId, createdAt, ...text } }];
    const edit = { ...text, version, updatedAt, baseVersion: restored.version };
    return updatedAt > restored.updatedAt ? [{ kind: "updateEntry", id, tripId, body: edit }] : [];
  });

/** What a server restored from a backup lacks of this phone's records: only what is missing or known to be newer. */
export const missingWrites = (mine: Records, theirs: Records): Write[] =>
  [profileWrites, tripCreations, stopWrites, tripStatusWrites, photoWrites, entryWrites].flatMap((writes) =>
    writes(mine, theirs),
  );
