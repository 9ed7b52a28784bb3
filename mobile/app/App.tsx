import { NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SnackbarProvider } from "@/component/common/Snackbar";
import { navigationTheme } from "@/theme/navigationTheme";
import { paperTheme } from "@/theme/paperTheme";
import { useBundledFonts } from "@/theme/useBundledFonts";
import { Pages } from "./Pages";

export const App = (): ReactNode => {
  if (!useBundledFonts()) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <SnackbarProvider>
              <StatusBar style="dark" />
              <NavigationContainer theme={navigationTheme}>
                <Pages />
              </NavigationContainer>
            </SnackbarProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
