import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton, type IconButtonProps } from "@/component/common/IconButton";
import { Ornament } from "@/component/common/Ornament";
import { ProgressRing } from "@/component/common/ProgressRing";
import { Text } from "@/component/common/Text";

interface ProgressBannerProps {
  title: string;
  detail: string;
  share: number;
  ringLabel: string;
  /** Yellow while work goes on, and pale while it waits. */
  active: boolean;
  action?: IconButtonProps;
}

export const ProgressBanner = ({ title, detail, share, ringLabel, active, action }: ProgressBannerProps): ReactNode => (
  <View
    className={`flex-row items-center gap-3 rounded-banner border border-primary p-3 ${active ? "bg-primary" : "bg-faint"}`}
  >
    <Ornament>
      <ProgressRing share={share} label={ringLabel} track={active ? "page" : "soft"} />
    </Ornament>
    <View className="flex-1">
      <Text variant="strong" aria-live="polite">
        {title}
      </Text>
      <Text variant="detail" color="title">
        {detail}
      </Text>
    </View>
    {action && <IconButton fill={active ? "page" : "primary"} {...action} />}
  </View>
);
