import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Pill } from "./Pill";
import { Text } from "./Text";
import { useLargeText } from "./useLargeText";

const SHOWN_MS = 6000;
/** Clears the tab bar, or a pinned pill. */
const LIFT = 84;

interface Snack {
  message: string;
  undo?: () => void;
  /** An error stays until it is closed. */
  error?: boolean;
  /** Past halfway up, to clear a sheet whose buttons it would cover. */
  raised?: boolean;
}

const ShowSnack = createContext<(snack: Snack) => void>(() => undefined);

export const useSnackbar = (): ((snack: Snack) => void) => useContext(ShowSnack);

interface SnackbarProviderProps {
  children: ReactNode;
}

export const SnackbarProvider = ({ children }: SnackbarProviderProps): ReactNode => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const large = useLargeText();
  const [snack, setSnack] = useState<Snack | null>(null);

  useEffect(() => {
    if (!snack) return;
    AccessibilityInfo.announceForAccessibility(snack.message);
    if (snack.error) return;
    const timer = setTimeout(() => setSnack(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  const undo = (): void => {
    setSnack(null);
    snack?.undo?.();
  };

  return (
    <ShowSnack value={setSnack}>
      {children}
      {snack && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ position: "absolute", left: GUTTER, right: GUTTER, bottom: snack.raised ? "55%" : bottom + LIFT }}
        >
          <View
            role={snack.error ? "alert" : "status"}
            className="flex-row flex-wrap items-center justify-end rounded-tile bg-sheetTop py-1 pl-4 pr-1"
          >
            <Text variant="detail" color="page" className={`py-2 ${large && snack.undo ? "w-full" : "flex-1"}`}>
              {snack.message}
            </Text>
            {snack.undo && <Pill small kind="onSheet" label={t("undo")} onPress={undo} />}
            <IconButton
              icon="close"
              label={t("close")}
              fill="transparent"
              color="page"
              onPress={() => setSnack(null)}
            />
          </View>
        </KeyboardStickyView>
      )}
    </ShowSnack>
  );
};
