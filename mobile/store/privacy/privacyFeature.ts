import type { Feature } from "@/store/feature";
import { collectReadings, forgetReadingsMade } from "./readings";

export const privacyFeature: Feature = {
  openAccount: collectReadings,
  lastEdit: forgetReadingsMade,
  closeAccount:
    () =>
    (_dispatch, _getState, { device }) =>
      Promise.resolve().then(() => device.archive.forget()),
};
