import type { ReactElement } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import animations from "@/assets/animations.generated.json";
import { LottiePlayer } from "./LottiePlayer";

export type AnimationName = keyof typeof animations;

interface AnimationProps {
  name: AnimationName;
  size: number;
}

/** Plays once and rests on its last frame, which is all that shows with reduced motion. */
export const Animation = ({ name, size }: AnimationProps): ReactElement => (
  <View aria-hidden style={{ width: size, height: size }}>
    <LottiePlayer key={name} source={animations[name]} size={size} still={useReducedMotion()} />
  </View>
);
