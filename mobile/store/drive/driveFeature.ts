import { createSelector } from "@reduxjs/toolkit";
import { i18n } from "@/i18n/i18n";
import { anonymousClient } from "@/services/anonymous/anonymousClient";
import type { Unsubscribe } from "@/services/device/device";
import type { Directions } from "@/services/directions/directions";
import { legSaver, savedMiles } from "@/services/directions/legSaver";
import { liveDirections } from "@/services/directions/liveDirections";
import { Pilot } from "@/services/directions/pilot";
import { liveElseSaved, type SavedRoutes, savedRoutes } from "@/services/directions/savedRoutes";
import { promptWords } from "@/services/speech/promptWords";
import type { Feature } from "@/store/feature";
import { listen, onChange } from "@/store/listen";
import { selectFix } from "@/store/location/locationSlice";
import { selectUnits } from "@/store/profile/profile";
import type { AppThunk, RootState } from "@/store/store";
import { selectOnline } from "@/store/sync/phoneSlice";
import { selectAim, selectIsDriving, selectLegsAhead } from "./driveSelectors";
import {
  legsSaved,
  pilotReported,
  routeChanged,
  routeStyle,
  routeWanted,
  selectRouteRequest,
  selectWay,
  voiceMuted,
} from "./driveSlice";

const startPilot =
  (directions: Directions, saved: SavedRoutes): AppThunk<Unsubscribe[]> =>
  (dispatch, getState, { device: { clock, speaker } }) => {
    const say = (words: string): void => {
      if (!voiceMuted.select(getState())) speaker.say(words);
    };
    const pilot = new Pilot(directions, clock, {
      onReport: (report) => dispatch(pilotReported(report)),
      onRoute: ({ track, source }, { target, style }) => {
        dispatch(routeChanged({ ...track.route, line: track.line, source }));
        // So that guidance resumes after a restart with no signal.
        if (source === "live") void saved.keep(null, target, style, track.route);
      },
      onRouteDropped: () => dispatch(routeChanged(null)),
      onPrompt: (prompt, { target }) => say(promptWords(prompt, target.name, selectUnits(getState()))),
      onSignalLost: () => say(i18n.t("drive:spoken.signalLost")),
      onSilence: () => speaker.hush(),
    });
    pilot.aimAt(selectAim(getState()));
    const seeLatest = (): void => {
      const fix = selectFix(getState());
      if (fix) pilot.see(fix);
    };
    return [
      dispatch(onChange(selectAim, (aim) => pilot.aimAt(aim))),
      dispatch(onChange(selectFix, seeLatest)),
      dispatch(
        onChange(selectIsDriving, (isDriving) => {
          if (!isDriving) return pilot.pause();
          pilot.resume();
          seeLatest();
        }),
      ),
      dispatch(onChange(selectOnline, (isOnline) => isOnline && pilot.reconnected())),
      dispatch(onChange(voiceMuted.select, (isMuted) => isMuted && speaker.hush())),
      dispatch(listen({ actionCreator: routeWanted, effect: () => pilot.askAgain() })),
      () => pilot.pause(),
    ];
  };

// The traveller's own route goes first, and each time that it has been asked for is a time to try again.
const selectMaySave = (state: RootState): boolean =>
  selectIsDriving(state) && selectOnline(state) && selectWay(state) !== null && selectRouteRequest(state) !== "pending";

const selectSaving = createSelector([selectLegsAhead, routeStyle.select, selectMaySave], (legs, style, maySave) => ({
  legs,
  style,
  maySave,
}));

const startSaving =
  (live: Directions, saved: SavedRoutes): AppThunk<Unsubscribe[]> =>
  (dispatch, getState) => {
    const count = (): void => {
      const { legs, style } = selectSaving(getState());
      dispatch(legsSaved(savedMiles(saved, legs, style)));
    };
    const saver = legSaver(live, saved, count);
    const follow = onChange(selectSaving, ({ legs, style, maySave }) => {
      count();
      if (maySave) void saver.save(legs, style);
      else saver.stop();
    });
    return [dispatch(follow), () => saver.stop()];
  };

export const driveFeature: Feature = {
  openAccount:
    ({ closed }) =>
    (dispatch, _getState, { device, places }) => {
      const live = liveDirections(anonymousClient(device), device.clock);
      const saved = savedRoutes(places, device.clock);
      const endings = device.directions
        ? dispatch(startPilot(device.directions, saved))
        : [...dispatch(startPilot(liveElseSaved(live, saved), saved)), ...dispatch(startSaving(live, saved))];
      closed.addEventListener("abort", () => endings.forEach((end) => end()));
    },
};
