import type { SignedIn } from "@passport/core/wire/account";
import type { Stop } from "@passport/core/wire/stops";
import type { Direction } from "@passport/core/wire/trips";
import type { Services } from "@/services/services";
import { checkIn } from "@/store/checkin/checkIn";
import { launchApp } from "@/store/launchApp";
import { startSession } from "@/store/session/accountLifecycle";
import type { AppDispatch, RootState } from "@/store/store";
import { syncNow } from "@/store/sync/syncCommands";
import { createTrip } from "@/store/trips/tripCommands";
import { selectActiveTrip } from "@/store/trips/tripSelectors";
import { fakeDevice, type FakeDeviceOptions } from "./fakeDevice";
import { manualClock } from "./manualClock";

/** The real store, SQLite, outbox and HTTP client on a fake device. Its clock moves only by `clock.advance`. */
export const launchPhone = async (options: FakeDeviceOptions = {}) => {
  const clock = manualClock();
  const hardware = fakeDevice({ clock, ...options });
  let store = await launchApp(hardware.device);
  const dispatch = ((action: never) => store.dispatch(action)) as AppDispatch;
  const select = <Value>(selector: (state: RootState) => Value) => selector(store.getState());

  const kill = () => {
    hardware.kill();
    clock.dropTimers();
  };

  const phone = {
    ...hardware,
    clock,
    dispatch,
    select,
    kill,
    store,
    services: (): Services => dispatch((_dispatch, _getState, services) => services),
    signIn: ({ token, user }: SignedIn) => dispatch(startSession({ token, user })),
    /** Resolves when the outbox and the pull are at rest. */
    sync: () => dispatch(syncNow()),
    relaunch: async () => {
      kill();
      phone.store = store = await launchApp(hardware.device);
    },
    startTrip: async (direction: Direction = "EB", title = "Summer on 66") => {
      await dispatch(createTrip({ title, direction }, { start: true }));
      return select(selectActiveTrip)!;
    },
    /** Stands at the stop and checks in. */
    stamp: (stop: Stop) => {
      hardware.standAt(stop);
      return dispatch(checkIn(stop));
    },
  };
  return phone;
};

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;
