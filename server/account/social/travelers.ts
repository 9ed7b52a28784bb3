import { type Sharing, sharedSections } from "@passport/core/privacy/sharing";
import type { Traveler } from "@passport/core/wire/social";
import { avatarUrlOf } from "../profile/users";
import type { UserRow } from "../tables";

/** All that is ever read of another user's row. The address is not among them. */
export const TRAVELER_COLUMNS = [
  "users.id",
  "displayName",
  "avatarVersion",
  "users.isPublic",
  "shareStamps",
  "sharePhotos",
  "shareProgress",
] as const;

export type TravelerRow = Pick<UserRow, "id" | "displayName" | "avatarVersion" | keyof Sharing>;

export const sectionsOf = (row: TravelerRow): ReturnType<typeof sharedSections> =>
  sharedSections({
    isPublic: row.isPublic === 1,
    shareStamps: row.shareStamps === 1,
    sharePhotos: row.sharePhotos === 1,
    shareProgress: row.shareProgress === 1,
  });

export const travelerOf = (row: TravelerRow): Traveler => ({
  id: row.id,
  displayName: row.displayName,
  avatarUrl: sectionsOf(row).avatar ? avatarUrlOf(row) : null,
});

export const dayOf = (time: string): string => time.slice(0, "2027-05-14".length);
