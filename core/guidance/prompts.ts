import type { Track, TrackStep } from "./track";

/** Something to say. The phone puts it into words, in the traveller's units. */
export interface Prompt {
  /** The step whose manoeuvre is coming. */
  step: TrackStep;
  /** Null when the manoeuvre is to be made now. */
  distanceM: number | null;
  /** A manoeuvre that follows too closely to get its own warning. */
  then: TrackStep | null;
  /** The first step, on setting off. */
  departure: TrackStep | null;
}

/** Each manoeuvre is announced at most three times: on joining its road, in good time, and at the turn. */
const [AHEAD, SOON, NOW] = [0, 1, 2];
const STAGES = 3;
export const NOTHING_SAID = -1;

const NOW_SECONDS = 7;
const NOW_LEAST_M = 40;
const SOON_SECONDS = 35;
const SOON_LEAST_M = 200;
/** A prompt takes about this long to say, so none starts when the next is nearer than that. */
const SPEAKING_SECONDS = 6;
/** The next road is announced once the car is clear of the last junction. */
const CLEAR_OF_TURN_M = 20;

interface Place {
  stepIndex: number;
  alongM: number;
  speedMps: number;
}

/** `said` only rises along a route, so no prompt is repeated however the distance or the speed wavers. */
export const promptDue = (track: Track, place: Place, said: number): { prompt: Prompt; said: number } | null => {
  const { stepIndex, alongM, speedMps } = place;
  const [current, step, following] = [track.steps[stepIndex], track.steps[stepIndex + 1], track.steps[stepIndex + 2]];
  if (!current || !step) return null;
  const distanceM = step.startM - alongM;
  const nowM = Math.max(NOW_LEAST_M, speedMps * NOW_SECONDS);
  const soonM = Math.max(SOON_LEAST_M, speedMps * SOON_SECONDS);
  const stage = distanceM <= nowM ? NOW : distanceM <= soonM ? SOON : AHEAD;
  const rank = stepIndex * STAGES + stage;
  if (rank <= said) return null;

  const isFirst = said === NOTHING_SAID;
  const speakingM = Math.max(NOW_LEAST_M, speedMps * SPEAKING_SECONDS);
  if (stage !== NOW && !isFirst) {
    const untilNextStageM = distanceM - (stage === SOON ? nowM : soonM);
    if (untilNextStageM < speakingM || alongM - current.startM < CLEAR_OF_TURN_M) return null;
  }
  const prompt: Prompt = {
    step,
    distanceM: stage === NOW ? null : distanceM,
    then: following && stage !== AHEAD && step.endM - step.startM <= nowM + speakingM ? following : null,
    departure: isFirst && stepIndex === 0 ? current : null,
  };
  // A first prompt on the brink of the second stands for both.
  const coversSoon = stage === AHEAD && distanceM - soonM < speakingM;
  return { prompt, said: coversSoon ? rank + 1 : rank };
};
