import type { Clock } from "@/services/device/device";

export interface ManualClock extends Clock {
  /** Lets time pass, running each timer that falls due and then `settle`. */
  advance(ms: number, settle?: () => Promise<unknown>): Promise<void>;
  /** Sets the phone's clock forward or back. No time passes. */
  jump(ms: number): void;
  dropTimers(): void;
}

export const nextTurn = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export const manualClock = (startMs = Date.now()): ManualClock => {
  let [elapsedMs, offsetMs] = [0, startMs];
  const timers = new Set<{ dueMs: number; run: () => void }>();
  return {
    wallMs: () => Math.round(elapsedMs + offsetMs),
    monotonicMs: () => elapsedMs,
    after: (delayMs, run) => {
      const timer = { dueMs: elapsedMs + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance: async (ms, settle = nextTurn) => {
      const endMs = elapsedMs + ms;
      for (await settle(); ; await settle()) {
        const [timer] = [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs);
        if (!timer) break;
        timers.delete(timer);
        elapsedMs = Math.max(elapsedMs, timer.dueMs);
        timer.run();
      }
      elapsedMs = endMs;
    },
    jump: (ms) => void (offsetMs += ms),
    dropTimers: () => timers.clear(),
  };
};
