import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { colors, fonts } from "./tokens";

// Paper's Babel plugin cannot trace MD3LightTheme, which this is, and would then bundle all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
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
