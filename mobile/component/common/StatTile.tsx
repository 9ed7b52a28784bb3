import type { ReactNode } from "react";
import { View } from "react-native";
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
    <Text variant="heading" className="text-center">
      {value}
    </Text>
    <Text variant="detail" className="text-center">
      {label}
    </Text>
  </View>
);
