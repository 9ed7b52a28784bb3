import type { ReactNode } from "react";
import { View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import { Text } from "./Text";

interface StatTileProps {
  label: string;
  value: string;
  /** With less room above and below, for a small phone's sheet. */
  tight?: boolean;
}

/** Two stand `SideBySide`. */
export const StatTile = ({ label, value, tight }: StatTileProps): ReactNode => (
  <View
    accessible
    className={`flex-1 items-center justify-center rounded-tile bg-fill px-2 ${tight ? "py-0.5" : "py-3"}`}
  >
    <Text variant="heading" maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="max-w-full text-center">
      {value}
    </Text>
    <Text variant="detail" maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="max-w-full text-center">
      {label}
    </Text>
  </View>
);
