const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 5 * 60_000;
const LONGEST_RETRY_AFTER_MS = 60 * 60_000;

/**
 * The wait after the given number of failures in a row, for the outbox and the photo queue alike.
 * Jitter, from `random` in [0, 1), keeps a tour bus that regains signal from retrying in step.
 */
export const retryDelayMs = (failures: number, random: number, retryAfterMs = 0): number => {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
  return Math.max(Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS), (ceiling * (1 + random)) / 2);
};
