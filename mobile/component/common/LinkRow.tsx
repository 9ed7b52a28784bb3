import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { RowLabel, type RowLabelProps } from "./RowLabel";

export interface LinkRowProps extends RowLabelProps {
  onPress: () => void;
  /** Read in place of the row's words, where they do not say what a tap does. */
  spokenLabel?: string;
}

export const LinkRow = ({ onPress, spokenLabel, ...label }: LinkRowProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={spokenLabel}
    onPress={() => onPress()}
    className="flex-row items-center gap-2 active:opacity-60"
  >
    <RowLabel {...label} />
    <Icon name="chevron-right" color="label" />
  </Pressable>
);
