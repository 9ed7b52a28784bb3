import { onScreen, underScreen, type Viewport } from "../viewport";

export const OVERHANG = 160;

/** The sheet to show under a view: the one already drawn for as long as it serves, else a new one with room to slide. */
export const sheetFor = (view: Viewport, drawn: Viewport | null, pinching: boolean): Viewport => {
  if (drawn && Math.abs(drawn.zoom - view.zoom) <= (pinching ? 1 : 0)) {
    const [left, top] = onScreen(drawn, underScreen(view, [0, 0]));
    const [right, bottom] = onScreen(drawn, underScreen(view, [view.width, view.height]));
    if (left >= 0 && top >= 0 && right <= drawn.width && bottom <= drawn.height) return drawn;
  }
  return { ...view, width: view.width + 2 * OVERHANG, height: view.height + 2 * OVERHANG };
};
