import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Text } from "./Text";

interface LoadingProps {
  label?: string;
}

export const Loading = ({ label }: LoadingProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-3 p-4">
      <ActivityIndicator size="large" color={colors.title} accessibilityLabel={label ?? t("loading")} />
      {label ? <Text className="text-center">{label}</Text> : null}
    </View>
  );
};
