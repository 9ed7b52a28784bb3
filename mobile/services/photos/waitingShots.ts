import type { Photo } from "@passport/core/wire/photos";
import type { PhotoFiles } from "./photoDevice";

/** What is known of a picture before it is decoded. */
export type Origin = Pick<Photo, "tripId" | "stopId" | "takenAt" | "createdAt"> & { fingerprint: string };

const PREFIX = "shot_";
const SUFFIX = ".jpg";

/** A shot, or the count of its tries. */
export const isShotFile = (name: string): boolean => name.startsWith(PREFIX);
export const isShot = (name: string): boolean => isShotFile(name) && name.endsWith(SUFFIX);

/** The facts are in the name, because a full disk allows a rename and no write. */
export const shotName = ({ tripId, stopId, createdAt, takenAt, fingerprint }: Origin): string => {
  const times = [createdAt, takenAt].map((time) => (time === null ? "" : Date.parse(time)));
  const digest = fingerprint.replaceAll("+", "-").replaceAll("/", "~").replace("=", "");
  return PREFIX + [...times, tripId, stopId, digest].join("_") + SUFFIX;
};

export const originOfShot = (name: string): Origin => {
  const [createdMs, takenMs, tripId = "", stopId = "", digest = ""] = name
    .slice(PREFIX.length, -SUFFIX.length)
    .split("_");
  return {
    tripId,
    stopId,
    createdAt: new Date(Number(createdMs)).toISOString(),
    takenAt: takenMs ? new Date(Number(takenMs)).toISOString() : null,
    fingerprint: `${digest.replaceAll("-", "+").replaceAll("~", "/")}=`,
  };
};

const triesName = (shot: string): string => `${shot}.tries`;

/** How many tries in a row have died or failed, with this one included in advance. */
export const countTry = async (files: PhotoFiles, shot: string): Promise<number> => {
  const tries = ((await files.read(triesName(shot)))?.[0] ?? 0) + 1;
  await files.save(triesName(shot), Uint8Array.of(tries));
  return tries;
};

export const forgetTries = (files: PhotoFiles, shot: string): Promise<void> => files.remove(triesName(shot));
