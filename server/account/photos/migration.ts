import type { Migration } from "../../database/openDatabase";
import { OWNER_COLUMN } from "../migration";

export const photosMigration: Migration = () => [
  `create table photos (
    id text not null primary key,
    ${OWNER_COLUMN},
    "tripId" text not null,
    "stopId" text not null,
    width integer not null,
    height integer not null,
    caption text not null,
    "isPublic" integer not null,
    "uploadState" text not null,
    "receivedBytes" integer not null,
    "sizeBytes" integer not null,
    "fileKey" text,
    upload text,
    fingerprint text,
    "takenAt" text,
    "createdAt" text not null,
    seq bigint not null
  )`,
  `create index photos_changes on photos ("userId", seq)`,
  // With the size in it, the quota is summed from this index alone.
  `create index photos_newest on photos ("userId", "createdAt", id, "sizeBytes")`,
];
