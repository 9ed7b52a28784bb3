import type { Profile } from "../wire/account";

export type Sharing = Pick<Profile, "isPublic" | "shareStamps" | "sharePhotos" | "shareProgress">;

type SharedSections = Record<"avatar" | "stamps" | "photos" | "progress", boolean>;

/** What anyone but the owner may see. Friends see no more than strangers, and the journal is never shared. */
export const sharedSections = ({ isPublic, shareStamps, sharePhotos, shareProgress }: Sharing): SharedSections => ({
  avatar: isPublic,
  stamps: isPublic && shareStamps,
  photos: isPublic && sharePhotos,
  progress: isPublic && shareProgress,
});

export const maySeePhoto = (viewerId: string, owner: Sharing & { id: string }, photo: { isPublic: boolean }): boolean =>
  viewerId === owner.id || (sharedSections(owner).photos && photo.isPublic);

export const maySeeAvatar = (viewerId: string, owner: Sharing & { id: string }): boolean =>
  viewerId === owner.id || sharedSections(owner).avatar;
