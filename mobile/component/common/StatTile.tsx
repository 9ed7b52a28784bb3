import type { ReactNode } from "react";
import { View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
}

/** Two share the width of a `flex-row gap-3`. */
export const StatTile = ({ label, value, icon }: StatTileProps): ReactNode => (
  <View accessible className="flex-1 items-center justify-center rounded-tile bg-fill px-2 py-3">
    {icon && <Icon name={icon} />}
    <Text variant="heading" maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="max-w-full text-center">
      {value}
    </Text>
    <Text variant="detail" maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="max-w-full text-center">
      {label}
    </Text>
  </View>
);
