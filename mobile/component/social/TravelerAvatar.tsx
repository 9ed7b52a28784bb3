import type { ComponentProps, ReactNode } from "react";
import { Avatar } from "@/component/common/Avatar";
import { useServerPicture } from "@/component/vault/useServerPicture";

interface TravelerAvatarProps extends Omit<ComponentProps<typeof Avatar>, "source"> {
  avatarUrl: string | null;
}

export const TravelerAvatar = ({ avatarUrl, ...avatar }: TravelerAvatarProps): ReactNode => (
  <Avatar source={useServerPicture(avatarUrl)} {...avatar} />
);
