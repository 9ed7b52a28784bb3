import { userFolder, userPartsFolder } from "../../files/userFiles";

interface Owned {
  userId: string;
  id: string;
}

export const photoPrefix = ({ userId, id }: Owned): string => `${userFolder(userId)}${id}.`;
export const partsPrefix = ({ userId, id }: Owned): string => `${userPartsFolder(userId)}${id}.`;

/** Named by content, so that an upload that lost a race can never overwrite the one that won. */
export const photoKey = (photo: Owned, digest: string): string => `${photoPrefix(photo)}${digest.slice(0, 32)}.jpg`;
export const thumbnailKey = (fileKey: string): string => fileKey.replace(/\.jpg$/, ".thumb.jpg");

export const AVATAR_NAME = "avatar";
export const avatarKeyOf = (userId: string, version: string): string =>
  `${photoPrefix({ userId, id: AVATAR_NAME })}${version}.jpg`;

/** Reads back any key that this file makes. */
export const ownerOf = (key: string): Owned => {
  const [, userId = "", id = ""] = key.split(/[/.]/);
  return { userId, id };
};
