import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { Stamp, type StampProps } from "./Stamp";

const FALL_MS = 380;
const SETTLE_MS = 220;

interface StampPressProps extends StampProps {
  /** Called once, as the stamp meets the page. */
  onPressed?: () => void;
}

/** Presses the stamp down as it appears. With reduced motion it is simply there, and still felt. */
export const StampPress = ({ onPressed, ...stamp }: StampPressProps): ReactElement => {
  const still = useReducedMotion();
  const height = useSharedValue(still ? 0 : 1);

  const land = useEffectEvent(() => {
    // A device with no vibration motor rejects.
    impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
    onPressed?.();
  });

  useEffect(() => {
    if (!still) {
      height.value = withSequence(
        withTiming(-0.06, { duration: FALL_MS, easing: Easing.in(Easing.cubic) }),
        withTiming(0, { duration: SETTLE_MS, easing: Easing.out(Easing.quad) }),
      );
    }
    const landing = setTimeout(land, still ? 0 : FALL_MS);
    return () => clearTimeout(landing);
  }, [height, still]);

  const falling = useAnimatedStyle(() => ({
    opacity: interpolate(height.value, [0, 0.8, 1], [1, 0.45, 0], "clamp"),
    transform: [{ scale: 1 + 1.1 * height.value }, { rotate: `${-16 * height.value}deg` }],
  }));

  return (
    <Animated.View style={falling}>
      <Stamp {...stamp} />
    </Animated.View>
  );
};
