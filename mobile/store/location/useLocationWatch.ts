import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useAppDispatch } from "@/store/hooks";
import { watchLocation } from "./locationCommands";

/** Keeps GPS running while this screen is in front. Read `selectFix` in the smallest component that needs it. */
export const useLocationWatch = (needed = true): void => {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => (needed ? dispatch(watchLocation()) : undefined), [dispatch, needed]));
};
