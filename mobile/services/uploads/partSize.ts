const KB = 1024;
/** More than nearly any photo, so that on a good link each is one request. */
const LARGEST = 4096 * KB;
/** A proxy that buffers requests loses the whole part in a drop, so a poor link gets small ones. */
const AFTER_TROUBLE = 128 * KB;
const SMALLEST = 32 * KB;
const SUCCESSES_TO_GROW = 8;

/** How much to send in one request. It carries over from photo to photo, as the link does. */
export interface PartSize {
  bytes(): number;
  succeeded(): void;
  failed(): void;
}

export const adaptivePartSize = (): PartSize => {
  let [bytes, successes] = [LARGEST, 0];
  return {
    bytes: () => bytes,
    succeeded: () => {
      if (++successes % SUCCESSES_TO_GROW === 0) bytes = Math.min(LARGEST, bytes * 2);
    },
    failed: () => {
      [bytes, successes] = [Math.max(SMALLEST, Math.min(AFTER_TROUBLE, bytes / 2)), 0];
    },
  };
};
