import type { App } from "../http/createApp";
import { factsOf, type Log } from "../log";

/** Runs a chore before the app is ready and then at each interval. A failure is logged, and waits for the next turn. */
export const repeatWhileOpen = (app: App, log: Log, everyMs: number, chore: () => Promise<void>): void => {
  let running = Promise.resolve();
  const run = (): Promise<void> =>
    (running = running.then(chore).catch((error: unknown) => log("chore failed", factsOf(error))));
  const timer = setInterval(() => void run(), everyMs).unref();
  app.addHook("onReady", run);
  app.addHook("preClose", () => {
    clearInterval(timer);
    return running;
  });
};
