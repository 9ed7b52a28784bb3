import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactNode => (
  <View className="gap-2">
    <Text role="heading" variant="heading">
      {title}
    </Text>
    {children}
  </View>
);
