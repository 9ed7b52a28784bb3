import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle } from "react-native-progress";
import { colors, TEXT_GROWTH, type ColorName } from "@/theme/tokens";
import { Text } from "./Text";

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  size?: number;
  track?: ColorName;
}

export const ProgressRing = ({ share, label, size = 56, track = "page" }: ProgressRingProps): ReactNode => {
  // 100% is kept for the very end.
  const percent = share < 1 ? Math.min(99, Math.round(share * 100)) : 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center"
    >
      <Circle
        animated={false}
        progress={share}
        size={size}
        thickness={size / 10}
        borderWidth={0}
        color={colors.title}
        unfilledColor={colors[track]}
      />
      <Text
        variant="tag"
        maxFontSizeMultiplier={TEXT_GROWTH.onPicture}
        className="absolute pt-0.5"
      >{`${percent}%`}</Text>
    </View>
  );
};
