import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useLargeText } from "./useLargeText";

interface SideBySideProps {
  /** Each has `flex-1`. */
  children: ReactNode;
}

/** Pills or tiles that share a line, and take a line each when the text is large. */
export const SideBySide = ({ children }: SideBySideProps): ReactNode => {
  if (!useLargeText()) return <View className="flex-row gap-3">{children}</View>;
  return (
    <View className="gap-2">
      {Children.map(children, (child) => child && <View className="flex-row">{child}</View>)}
    </View>
  );
};
