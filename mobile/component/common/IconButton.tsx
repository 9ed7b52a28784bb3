import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { ColorName } from "@/theme/tokens";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  fill?: ColorName;
  color?: ColorName;
}

export const IconButton = ({ label, onPress, ...disc }: IconButtonProps): ReactNode => (
  <Pressable role="button" aria-label={label} onPress={onPress} className="rounded-full active:opacity-60">
    <IconDisc {...disc} />
  </Pressable>
);
