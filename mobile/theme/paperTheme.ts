import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { colors, fonts } from "./tokens";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    // Paper draws text and thin marks in `primary`, where yellow would not show on white.
    primary: colors.title,
    onPrimary: colors.page,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.title,
    secondaryContainer: colors.soft,
    onSecondaryContainer: colors.title,
    background: colors.page,
    surface: colors.page,
    surfaceVariant: colors.fill,
    onSurface: colors.title,
    onSurfaceVariant: colors.body,
    outline: colors.outline,
    outlineVariant: colors.quiet,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
