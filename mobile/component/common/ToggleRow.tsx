import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Switch } from "react-native-paper";
import { colors } from "@/theme/tokens";
import { RowLabel, type RowLabelProps } from "./RowLabel";

interface ToggleRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const ToggleRow = ({ value, onChange, disabled, ...row }: ToggleRowProps): ReactNode => (
  <View className="flex-row items-center gap-3">
    {/* The words widen the switch's target for a thumb. Screen readers and keyboards use the switch itself. */}
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onChange(!value)}
      className="flex-1 flex-row active:opacity-60"
    >
      <RowLabel {...row} />
    </Pressable>
    <Switch
      // On a phone, a switch ignores `aria-label`.
      accessibilityLabel={row.label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      color={colors.title}
      thumbColor={value ? colors.title : colors.page}
      trackColor={{ true: colors.primary, false: colors.outline }}
    />
  </View>
);
