import { useState } from "react";
import type { MapCamera } from "./mapProps";
import { middleOf, viewportFor, zoomedAbout, type Size, type Viewport } from "./viewport";

export interface Steering {
  view: Viewport;
  /** True while the traveller, and not the camera, decides what is shown. */
  byHand: boolean;
  steer: (move: (view: Viewport) => Viewport) => void;
  zoomBy: (levels: number) => void;
  recentre: () => void;
}

interface Wishes {
  kind: MapCamera["kind"];
  view?: Viewport;
  followZoom?: number;
}

/** Shares the viewport between the screen's camera and the traveller's hands. */
export const useSteering = (camera: MapCamera, size: Size): Steering => {
  const { kind } = camera;
  const [wishes, setWishes] = useState<Wishes>({ kind });
  if (wishes.kind !== kind) setWishes({ kind });

  const aimed = viewportFor(kind === "follow" ? { ...camera, zoom: wishes.followZoom ?? camera.zoom } : camera, size);
  const steer: Steering["steer"] = (move) =>
    setWishes((before) => ({ kind, view: move({ ...(before.view ?? aimed), ...size }) }));

  return {
    view: { ...(wishes.view ?? aimed), ...size },
    byHand: wishes.view !== undefined,
    steer,
    zoomBy: (levels) => {
      const zoomed = (view: Viewport): Viewport => zoomedAbout(view, levels, middleOf(size));
      if (kind === "follow" && !wishes.view) setWishes({ kind, followZoom: zoomed(aimed).zoom });
      else steer(zoomed);
    },
    recentre: () => setWishes({ kind }),
  };
};
