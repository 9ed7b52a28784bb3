import { useWindowDimensions } from "react-native";

/** The screen's width in points of unscaled text, below which a line holds only two or three words. */
const ROOMY_WIDTH = 260;

/** True when text is so large for the screen that it needs the whole width, and ornaments make way. */
export const useLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};
