import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors } from "@/theme/tokens";
import { ErrorLine } from "./ErrorLine";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useLargeText } from "./useLargeText";

export interface PillInputProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says the same. */
  hideLabel?: boolean;
  icon?: IconName;
  /** Under the field, until an error takes its place. */
  hint?: string;
  error?: string;
  /** On the dark sign-in sheet. */
  onSheet?: boolean;
  ref?: Ref<TextInput>;
}

export const PillInput = (props: PillInputProps): ReactNode => {
  const { label, hideLabel, placeholder, icon, hint, error, onSheet, secureTextEntry, onBlur, ...input } = props;
  const { t } = useTranslation();
  // A placeholder cannot wrap, so large text would cut an example short.
  const large = useLargeText();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const [ink, muted, accent, danger] = onSheet
    ? (["page", "sheetMuted", "primary", "sheetDanger"] as const)
    : (["title", "label", "title", "danger"] as const);
  return (
    <View className="gap-1">
      {!hideLabel && (
        <Text variant="label" color={muted} className="px-1">
          {label}
        </Text>
      )}
      <View
        className={`min-h-[52px] flex-row items-center gap-2 overflow-hidden rounded-full border pl-4 pr-1 ${onSheet ? "bg-sheetFieldEnd" : "bg-fill"}`}
        style={{ borderColor: colors[error ? danger : focused ? accent : "transparent"] }}
      >
        {onSheet && (
          <LinearGradient
            colors={[colors.sheetFieldStart, colors.sheetFieldEnd]}
            end={{ x: 1, y: 0 }}
            start={{ x: 0, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {icon && (
          <View>
            <Icon name={icon} size={22} color={accent} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={large && !hideLabel ? undefined : placeholder}
          placeholderTextColor={colors[muted]}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className="relative min-h-[50px] min-w-0 flex-1 pr-3 font-regular text-[16px] web:outline-none"
          style={{ color: colors[ink] }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "hidePassword" : "showPassword")}
            fill="transparent"
            color={muted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {hint && !error && (
        <Text variant="detail" className="px-1">
          {hint}
        </Text>
      )}
      <ErrorLine message={error} onSheet={onSheet} />
    </View>
  );
};
