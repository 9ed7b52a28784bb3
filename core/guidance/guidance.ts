import { ACCURACY_WORST_M } from "../checkin/verification";
import type { Fix } from "../geo/fix";
import { metresBetween, type Position } from "../geo/position";
import { type Course, courseAfter, headingOf } from "./course";
import { type Expectation, type Match, matchAnywhere, matchNear, type Sighting } from "./matching";
import { NOTHING_SAID, type Prompt, promptDue } from "./prompts";
import type { Track } from "./track";

/** The car's place on the route at the last fix that fitted it. */
interface Place extends Expectation {
  stepIndex: number;
  farthestM: number;
  speedMps: number;
  timestamp: number;
}

/** A run of fixes that did not fit that place. */
interface Doubt {
  since: number;
  fixes: number;
  /** How many of the latest of them fitted some other part of the route. */
  elsewhere: number;
}

export interface Guidance {
  track: Track;
  /** A route is "joining" until the car first reaches it, as from a car park. */
  status: "joining" | "onRoute" | "offRoute" | "arrived";
  place: Place | null;
  doubt: Doubt | null;
  course: Course | null;
  timestamp: number | null;
  said: number;
  /** What to say because of the latest fix. */
  prompt: Prompt | null;
}

/** With no usable fix for this long, the traveller is told that GPS is lost. */
export const SIGNAL_LOST_AFTER_MS = 10_000;

const ROAD_HALF_WIDTH_M = 25;
const SPREAD_LEAST_M = 5;
const SPREAD_UNKNOWN_M = 15;
const FIXES_TO_BELIEVE = 3;
const OFF_ROUTE_AFTER_MS = 3000;
/** A fix a little older than the last came late. One much older shows that the clock was changed. */
const LATE_FIX_MOST_MS = 5000;
const STANDING_MPS = 0.3;
const SPEED_MOST_MPS = 45;
const WRONG_WAY_M = 60;
const ARRIVED_WITHIN_M = 15;
/** Parking and walking about do not count as leaving the route. */
const STAYS_ARRIVED_WITHIN_M = 250;
const NEAR_START_M = 400;
/** As far as a forecourt or a car park is from its road. */
const ON_TRACK_WITHIN_M = 120;

/** iOS marks a position as invalid with a negative accuracy. */
export const isUsable = ({ lat, lng, accuracyM }: Fix): boolean =>
  Number.isFinite(lat + lng) && (accuracyM === null || (accuracyM >= 0 && accuracyM <= ACCURACY_WORST_M));

export const isNearStart = (track: Track, position: Position): boolean =>
  metresBetween(position, track.start) <= NEAR_START_M;

/** Whether a route made earlier would serve a car that is here: on it and facing along it, or parked near its start. */
export const isOnTrack = (track: Track, { lat, lng, heading }: Position & { heading?: number }): boolean => {
  const sighting = { lat, lng, heading: heading ?? null, spreadM: SPREAD_UNKNOWN_M, toleranceM: ON_TRACK_WITHIN_M };
  return isNearStart(track, sighting) || matchAnywhere(track, sighting, 0) !== null;
};

export const startGuidance = (track: Track, course: Course | null = null): Guidance => ({
  track,
  status: "joining",
  place: null,
  doubt: null,
  course,
  timestamp: null,
  said: NOTHING_SAID,
  prompt: null,
});

const sightingOf = (fix: Fix): Sighting => {
  const spreadM = Math.max(SPREAD_LEAST_M, fix.accuracyM ?? SPREAD_UNKNOWN_M);
  return { lat: fix.lat, lng: fix.lng, spreadM, toleranceM: ROAD_HALF_WIDTH_M + spreadM, heading: headingOf(fix) };
};

const secondsSince = (place: Place, fix: Fix): number =>
  Math.max(0.1, Math.abs(fix.timestamp - place.timestamp) / 1000);

const expectationAt = (place: Place, fix: Fix): Expectation => {
  const seconds = secondsSince(place, fix);
  const measuredMps = fix.speedMps;
  const speedErrorMps = measuredMps === null ? 6 : 0.6 + measuredMps / 25;
  // Whatever the speed at both ends of a gap, the car may have braked or sped up within it.
  const driftM = speedErrorMps * seconds + 0.3 * seconds ** 2;
  return {
    alongM: place.alongM + ((place.speedMps + (measuredMps ?? place.speedMps)) / 2) * seconds,
    spreadM: Math.hypot(place.spreadM, driftM),
  };
};

/** The next place, if the fix is where the car could have got to from the last. */
const placeFollowing = (track: Track, place: Place, fix: Fix, sighting: Sighting): Place | null => {
  const expected = expectationAt(place, fix);
  const match = matchNear(track, sighting, expected);
  if (!match || match.alongM < place.farthestM - WRONG_WAY_M - sighting.spreadM) return null;
  const measuredMps = fix.speedMps;
  // At a red light the position drifts, and must not carry the car round the corner.
  const isStanding = measuredMps !== null && Math.max(measuredMps, place.speedMps) < STANDING_MPS;
  if (isStanding && Math.abs(match.alongM - place.alongM) < sighting.toleranceM) {
    return { ...place, speedMps: measuredMps, timestamp: fix.timestamp };
  }
  const seconds = secondsSince(place, fix);
  const inferredMps = place.speedMps + (match.alongM - expected.alongM) / (seconds + 2);
  return {
    alongM: match.alongM,
    spreadM: (expected.spreadM * sighting.spreadM) / Math.hypot(expected.spreadM, sighting.spreadM),
    stepIndex: match.segment.stepIndex,
    farthestM: Math.max(place.farthestM, match.alongM),
    speedMps: measuredMps ?? Math.min(SPEED_MOST_MPS, Math.max(0, inferredMps)),
    timestamp: fix.timestamp,
  };
};

const placeFound = ({ alongM, segment }: Match, fix: Fix, sighting: Sighting, last: Place | null): Place => ({
  alongM,
  spreadM: sighting.spreadM,
  stepIndex: segment.stepIndex,
  farthestM: alongM,
  speedMps: fix.speedMps ?? last?.speedMps ?? 0,
  timestamp: fix.timestamp,
});

const settledAt = (state: Guidance, place: Place): Guidance => {
  const due = promptDue(state.track, place, state.said);
  const status = state.track.lengthM - place.alongM <= ARRIVED_WITHIN_M ? "arrived" : "onRoute";
  return { ...state, status, place, doubt: null, ...due };
};

/** One odd fix changes nothing. Several in a row move the car to another part of the route, or off it. */
const doubting = (state: Guidance, fix: Fix, sighting: Sighting): Guidance => {
  const { track, place, course } = state;
  const found = matchAnywhere(track, { ...sighting, heading: course?.heading ?? null }, place?.alongM ?? 0);
  const doubt: Doubt = {
    since: state.doubt?.since ?? fix.timestamp,
    fixes: (state.doubt?.fixes ?? 0) + 1,
    elsewhere: found ? (state.doubt?.elsewhere ?? 0) + 1 : 0,
  };
  if (found && (!place || doubt.elsewhere >= FIXES_TO_BELIEVE)) {
    const hasGoneBack = place !== null && found.segment.stepIndex < place.stepIndex;
    const said = hasGoneBack ? NOTHING_SAID : state.said;
    return settledAt({ ...state, said }, placeFound(found, fix, sighting, place));
  }
  const hasLasted = doubt.fixes >= FIXES_TO_BELIEVE && Math.abs(fix.timestamp - doubt.since) >= OFF_ROUTE_AFTER_MS;
  return { ...state, doubt, status: place && !found && hasLasted ? "offRoute" : state.status };
};

/** The guidance after one more fix. */
export const advance = (before: Guidance, fix: Fix): Guidance => {
  const lateMs = (before.timestamp ?? -Infinity) - fix.timestamp;
  if (!isUsable(fix) || (lateMs >= 0 && lateMs <= LATE_FIX_MOST_MS)) return { ...before, prompt: null };
  const state = { ...before, prompt: null, timestamp: fix.timestamp, course: courseAfter(before.course, fix) };
  const { track, status, place } = state;
  if (status === "arrived" && metresBetween(fix, track.end) <= STAYS_ARRIVED_WITHIN_M) return state;
  const sighting = sightingOf(fix);
  const next = place && status === "onRoute" ? placeFollowing(track, place, fix, sighting) : null;
  return next ? settledAt(state, next) : doubting(state, fix, sighting);
};
