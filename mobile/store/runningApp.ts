import { device } from "@/environment/device";
import { launchApp } from "./launchApp";
import type { AppStore } from "./store";

let launching: Promise<AppStore> | null = null;

/** The one store of this process, shared by the screens and the background task. A failed launch can be tried again. */
export const runningApp = (): Promise<AppStore> =>
  (launching ??= launchApp(device).catch((error: unknown) => {
    launching = null;
    throw error;
  }));
