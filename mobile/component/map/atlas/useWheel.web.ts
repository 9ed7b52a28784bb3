import { useEffect, useEffectEvent } from "react";
import type { UseWheel } from "./useWheel";

const PIXELS_PER_LEVEL = 240;

export const useWheel: UseWheel = (surface, onZoom) => {
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return;
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // A pinch on a trackpad arrives as small turns with the control key.
      zoom((-event.deltaY * (event.ctrlKey ? 4 : 1)) / PIXELS_PER_LEVEL, [event.clientX - left, event.clientY - top]);
    };
    element.addEventListener("wheel", turn, { passive: false });
    return () => element.removeEventListener("wheel", turn);
  }, [surface]);
};
