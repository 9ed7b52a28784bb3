import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Text } from "./Text";

interface RoundActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Several share the width of a `flex-row`. */
export const RoundAction = ({ icon, label, onPress, disabled }: RoundActionProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className="flex-1 items-center gap-1 active:opacity-60"
  >
    <IconDisc icon={icon} size={52} fill={disabled ? "fill" : "primary"} color={disabled ? "outline" : "title"} />
    <Text
      variant="label"
      color={disabled ? "body" : "title"}
      maxFontSizeMultiplier={TEXT_GROWTH.inColumn}
      className="text-center"
    >
      {label}
    </Text>
  </Pressable>
);
