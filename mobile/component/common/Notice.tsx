import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";

interface NoticeProps extends Omit<EmptyStateProps, "picture"> {
  icon: IconName;
}

/** Icon, reason and one button: a permission that is needed, or an error with Retry. */
export const Notice = ({ icon, ...page }: NoticeProps): ReactNode => (
  <EmptyState
    picture={
      <View className="mb-2">
        <IconDisc icon={icon} size={88} fill="soft" />
      </View>
    }
    {...page}
  />
);
