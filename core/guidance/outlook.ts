import type { Guidance } from "./guidance";
import type { TrackStep } from "./track";

/** What lies ahead on the route. */
export interface Outlook {
  /** The index of the step whose manoeuvre is next. */
  nextIndex: number;
  next: TrackStep;
  toNextM: number;
  after: TrackStep | null;
  remainingM: number;
  remainingS: number;
}

/** Before the car has joined the route, all of it lies ahead. Off the route there is nothing to tell. */
export const outlookOf = ({ track, status, place }: Guidance): Outlook | null => {
  const { stepIndex, alongM } = place ?? { stepIndex: 0, alongM: 0 };
  const current = track.steps[stepIndex];
  if (!current || status === "offRoute") return null;
  const lastIndex = track.steps.length - 1;
  const nextIndex = status === "arrived" ? lastIndex : Math.min(lastIndex, stepIndex + 1);
  const shareLeft = (current.endM - alongM) / Math.max(1, current.endM - current.startM);
  return {
    nextIndex,
    next: track.steps[nextIndex] ?? current,
    toNextM: current.endM - alongM,
    after: track.steps[nextIndex + 1] ?? null,
    remainingM: track.lengthM - alongM,
    remainingS: current.afterS + shareLeft * current.durationS,
  };
};
