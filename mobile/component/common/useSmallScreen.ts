import { useWindowDimensions } from "react-native";

/** True on the smallest phones, where the largest type steps down a size. */
export const useSmallScreen = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 640;
};
