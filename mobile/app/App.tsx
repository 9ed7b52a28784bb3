import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { SnackbarProvider } from "@/component/common/Snackbar";
import { paperTheme } from "@/theme/paperTheme";
import { useBundledFonts } from "@/theme/useBundledFonts";
import { CrashBoundary } from "./CrashBoundary";
import { Failure } from "./Failure";
import { Stages } from "./Stages";
import { useLaunch } from "./useLaunch";

void preventAutoHideAsync();

export const App = (): ReactNode => {
  const launch = useLaunch();
  const ready = useBundledFonts() && launch !== null;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            {"store" in launch ? (
              <Provider store={launch.store}>
                <CrashBoundary>
                  <SnackbarProvider>
                    <Stages />
                  </SnackbarProvider>
                </CrashBoundary>
              </Provider>
            ) : (
              <Failure kind={launch.failure} onRetry={launch.retry} />
            )}
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
