import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { Drawing } from "./Drawing";
import { ON_YELLOW } from "./palettes";
import { OPEN_ROAD } from "./scenes";

interface SignInHeroProps {
  height?: number;
}

/** As wide as its parent, for a yellow ground. The road runs off its lower edge, into the dark sheet. */
export const SignInHero = ({ height = 200 }: SignInHeroProps): ReactElement => (
  <View aria-hidden style={{ alignSelf: "stretch", height }}>
    <Svg width="100%" height={height} viewBox="-400 0 1160 200" preserveAspectRatio="xMidYMax slice">
      <Drawing marks={OPEN_ROAD} palette={ON_YELLOW} />
    </Svg>
  </View>
);
