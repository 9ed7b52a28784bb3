import type { Migration } from "../database/openDatabase";

/** Deleting a user's row deletes every row that has this column. */
export const OWNER_COLUMN = `"userId" text not null references users (id) on delete cascade`;

export const accountMigration: Migration = () => [
  `create table installation (id integer not null primary key check (id = 1), "historyId" text not null, secret text not null)`,
  `create table users (
      id text not null primary key,
      email text not null unique,
      "passwordHash" text,
      "displayName" text not null,
      "avatarVersion" text,
      "isPublic" integer not null,
      "shareStamps" integer not null,
      "sharePhotos" integer not null,
      "shareProgress" integer not null,
      "onLeaderboard" integer not null,
      units text not null,
      "stampCount" integer not null,
      "stampCountAt" text not null,
      seq bigint not null,
      "profileSeq" bigint not null,
      "createdAt" text not null
    )`,
  `create index users_leaderboard on users ("stampCount", id) where "onLeaderboard" = 1`,

  `create table sessions ("tokenHash" text not null primary key, ${OWNER_COLUMN}, "expiresAt" bigint not null)`,
  `create index sessions_user on sessions ("userId")`,
  `create table "endedSessions" ("tokenHash" text not null primary key, "expiresAt" bigint not null)`,
  `create table "signInLinks" (
      "tokenHash" text not null primary key, email text not null, "codeHash" text not null, "expiresAt" bigint not null
    )`,
  `create index links_email on "signInLinks" (email)`,
  `create table attempts (key text not null primary key, count integer not null, "expiresAt" bigint not null)`,
  `create table "writeKeys" (${OWNER_COLUMN}, key text not null, "expiresAt" bigint not null, primary key ("userId", key))`,
  ...["sessions", "endedSessions", "writeKeys"].map(
    (table) => `create index "${table}_expiry" on "${table}" ("expiresAt")`,
  ),

  `create table trips (
      id text not null primary key,
      ${OWNER_COLUMN},
      title text not null,
      direction text not null,
      status text not null,
      "startDate" text,
      "startedAt" text,
      "activatedAt" text,
      "endedAt" text,
      "currentTargetStopId" text,
      "createdAt" text not null,
      seq bigint not null
    )`,
  `create unique index trips_one_active on trips ("userId") where status = 'active'`,
  `create table "stopStates" (
      ${OWNER_COLUMN},
      "tripId" text not null,
      "stopId" text not null,
      state text not null,
      "updatedAt" text not null,
      seq bigint not null,
      primary key ("tripId", "stopId")
    )`,
  `create table visits (
      id text not null primary key,
      ${OWNER_COLUMN},
      "tripId" text not null,
      "stopId" text not null,
      "checkedInAt" text not null,
      "distanceM" double precision not null,
      "accuracyM" double precision not null,
      "fixAgeMs" double precision not null,
      seq bigint not null,
      unique ("tripId", "stopId")
    )`,
  `create table badges (
      ${OWNER_COLUMN}, "badgeId" text not null, "earnedAt" text not null, seq bigint not null, primary key ("userId", "badgeId")
    )`,
  `create table entries (
      id text not null primary key,
      ${OWNER_COLUMN},
      "tripId" text not null,
      "stopId" text,
      "photoId" text,
      title text not null,
      body text not null,
      version text not null,
      "createdAt" text not null,
      "updatedAt" text not null,
      seq bigint not null
    )`,
  `create index entries_newest on entries ("userId", "createdAt", id)`,
  `create table tombstones (
      ${OWNER_COLUMN}, id text not null, kind text not null, seq bigint not null, primary key ("userId", id, kind)
    )`,
  ...["trips", "stopStates", "visits", "entries", "tombstones"].map(
    (table) => `create index "${table}_changes" on "${table}" ("userId", seq)`,
  ),

  `create table friendships (
      id text not null primary key,
      pair text not null unique,
      "fromUserId" text not null references users (id) on delete cascade,
      "toUserId" text not null references users (id) on delete cascade,
      status text not null,
      "createdAt" text not null,
      "answeredAt" text
    )`,
  `create index friendships_from on friendships ("fromUserId")`,
  `create index friendships_to on friendships ("toUserId")`,
  `create table "nameKeys" (
      key text not null,
      "userId" text not null references users (id) on delete cascade,
      primary key (key, "userId")
    )`,
  `create index names_user on "nameKeys" ("userId")`,
  `create table erasures ("userId" text not null primary key, "requestedAt" bigint not null)`,
];
