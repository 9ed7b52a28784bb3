// The light player needs neither eval nor a CDN, unlike the one that lottie-react-native brings to the web.
import lottie from "lottie-web/build/player/lottie_light";
import { useEffect, useRef, type ReactElement } from "react";
import type { LottiePlayerProps } from "./LottiePlayer";

export const LottiePlayer = ({ source, size, still }: LottiePlayerProps): ReactElement => {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!container.current) return;
    // The player writes into the data that it is given.
    const animationData = structuredClone(source);
    const player = lottie.loadAnimation({ container: container.current, animationData, loop: false, autoplay: !still });
    if (still) player.goToAndStop(source.op - 1, true);
    return () => player.destroy();
  }, [source, still]);
  return <div ref={container} style={{ width: size, height: size }} />;
};
