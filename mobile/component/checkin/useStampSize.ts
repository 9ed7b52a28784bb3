import { useWindowDimensions } from "react-native";

/** As large as leaves room for the figures and the pill on a short phone. */
export const useStampSize = (): number =>
  Math.round(Math.max(120, Math.min(240, useWindowDimensions().height * 0.5 - 150)));
