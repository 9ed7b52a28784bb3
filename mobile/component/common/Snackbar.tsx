import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Pill } from "./Pill";
import { Text } from "./Text";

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
        <View
          role={snack.error ? "alert" : "status"}
          className="absolute inset-x-4 flex-row items-center rounded-tile bg-sheetTop py-1 pl-4 pr-1"
          style={{ bottom: snack.raised ? "55%" : bottom + LIFT }}
        >
          <Text variant="detail" color="page" className="flex-1 py-2">
            {snack.message}
          </Text>
          {snack.undo && <Pill small kind="onSheet" label={t("undo")} onPress={undo} />}
          <IconButton icon="close" label={t("close")} fill="transparent" color="page" onPress={() => setSnack(null)} />
        </View>
      )}
    </ShowSnack>
  );
};
