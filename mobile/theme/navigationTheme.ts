import { DefaultTheme, type Theme } from "@react-navigation/native";
import { colors } from "./tokens";

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.title, background: colors.page, border: colors.quiet },
};
