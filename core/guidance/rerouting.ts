import { metresBetween, type Position } from "../geo/position";

/** The latest request for a route to the present target. */
export interface Asking {
  from: Position;
  atMs: number;
  /** Requests before it in the same run. */
  repeats: number;
}

const WAIT_FIRST_MS = 10_000;
const WAIT_LONGEST_MS = 120_000;
/** A car that has not moved would be given the same route again. */
const MOVED_LEAST_M = 75;

const waitAfter = ({ repeats }: Asking): number => Math.min(WAIT_LONGEST_MS, WAIT_FIRST_MS * 2 ** repeats);

/** The waits double while a traveller keeps ignoring the route, or while no answer comes. */
export const mayAskAgain = (last: Asking, position: Position, nowMs: number): boolean =>
  nowMs - last.atMs >= waitAfter(last) && metresBetween(last.from, position) >= MOVED_LEAST_M;

/** A route that served for a good while ends the run, so the next wrong turn is answered promptly. */
export const askingAfter = (last: Asking | null, from: Position, nowMs: number): Asking => ({
  from,
  atMs: nowMs,
  repeats: last && nowMs - last.atMs < 2 * WAIT_LONGEST_MS ? last.repeats + 1 : 0,
});
