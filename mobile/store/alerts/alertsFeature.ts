import type { Feature } from "@/store/feature";
import { onChange } from "@/store/listen";
import { selectPendingStops } from "@/store/trips/tripSelectors";
import { rearmAlerts, selectAlertsOn } from "./alertCommands";

export const alertsFeature: Feature = {
  launch: () => (dispatch) => {
    // Fences that could not be armed are tried again at the next change, and check-in never depends on them.
    const rearm = (): void => void dispatch(rearmAlerts()).catch(() => undefined);
    dispatch(onChange((state) => selectAlertsOn(state) && selectPendingStops(state), rearm));
    rearm();
  },
  closeAccount: () => (dispatch) => dispatch(rearmAlerts()),
};
