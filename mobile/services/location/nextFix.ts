import type { Fix } from "@passport/core/geo/fix";
import type { Device } from "@/services/device/device";

/** Runs GPS until a fix is accepted or the deadline passes, for work that has no screen. */
export const nextFix = (
  { locator, clock }: Device,
  accept: (fix: Fix) => boolean,
  deadlineMs: number,
): Promise<Fix | null> => {
  let stop = (): void => undefined;
  return new Promise<Fix | null>((resolve) => {
    const cancelDeadline = clock.after(deadlineMs, () => resolve(null));
    const stopWatching = locator.watch((fix) => accept(fix) && resolve(fix));
    stop = () => {
      cancelDeadline();
      stopWatching();
    };
  }).finally(() => stop());
};
