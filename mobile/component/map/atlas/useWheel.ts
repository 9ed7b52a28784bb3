import type { RefObject } from "react";
import type { View } from "react-native";
import type { Point } from "../viewport";

export type UseWheel = (surface: RefObject<View | null>, onZoom: (levels: number, spot: Point) => void) => void;

/** A phone has no wheel. */
export const useWheel: UseWheel = () => undefined;
