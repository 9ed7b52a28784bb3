import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";

/** The bottom padding that lets a list's last row scroll clear of the plus. */
export const FLOATING_PLUS_CLEARANCE = 88;

interface FloatingPlusProps {
  label: string;
  onPress: () => void;
}

/** Goes last in a `Screen` that has `scroll={false}`. */
export const FloatingPlus = (button: FloatingPlusProps): ReactNode => (
  <View className="absolute bottom-4 right-4">
    <IconButton icon="plus" size={56} fill="title" color="primary" {...button} />
  </View>
);
