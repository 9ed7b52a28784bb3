import LottieView, { type AnimationObject } from "lottie-react-native";
import type { ReactElement } from "react";

export interface LottiePlayerProps {
  source: AnimationObject;
  size: number;
  still: boolean;
}

export const LottiePlayer = ({ source, size, still }: LottiePlayerProps): ReactElement => (
  <LottieView
    source={source}
    autoPlay={!still}
    loop={false}
    progress={still ? 1 : 0}
    style={{ width: size, height: size }}
  />
);
