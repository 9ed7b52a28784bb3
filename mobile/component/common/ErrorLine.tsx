import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ErrorLineProps {
  /** Nothing is drawn without one. */
  message?: string | null;
  onSheet?: boolean;
}

export const ErrorLine = ({ message, onSheet }: ErrorLineProps): ReactNode => {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  const color = onSheet ? "sheetDanger" : "danger";
  return (
    <View accessible role="alert" aria-live="assertive" className="flex-row gap-1 px-1">
      <Icon name="alert-circle-outline" size={18} color={color} />
      <Text variant="detail" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
};
