import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { RowLabel, type RowLabelProps } from "./RowLabel";

export interface LinkRowProps extends RowLabelProps {
  onPress: () => void;
}

export const LinkRow = ({ onPress, ...label }: LinkRowProps): ReactNode => (
  <Pressable role="button" onPress={() => onPress()} className="flex-row items-center gap-2 active:opacity-60">
    <RowLabel {...label} />
    <Icon name="chevron-right" color="label" />
  </Pressable>
);
