import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback, useId } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectInForeground } from "@/store/sync/phoneSlice";
import { selectTarget } from "@/store/trips/tripSelectors";
import { drive } from "./driveCommands";

/** While this screen is in front and there is somewhere to go, GPS and guidance run and the screen stays awake. */
export const useDriving = (): void => {
  const dispatch = useAppDispatch();
  const tag = useId();
  // A browser takes its wake lock back in the background, so each return asks anew.
  const isNeeded = useAppSelector((state) => selectInForeground(state) && selectTarget(state) !== null);
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) return;
      const stopDriving = dispatch(drive());
      // The system may refuse, as in battery saver. The screen then dims as it always does.
      const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        stopDriving();
        awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    }, [dispatch, isNeeded, tag]),
  );
};
