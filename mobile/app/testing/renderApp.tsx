import "@/i18n/i18n";
import { randomUUID } from "node:crypto";
import { stopNamed } from "@passport/core/testing/fixtures";
import type { Direction } from "@passport/core/wire/trips";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import { permissionsExplained } from "@/component/onboarding/permissionsExplained";
import { runningApp } from "@/store/runningApp";
import { signInAt } from "@/store/session/sessionCommands";
import { selectActiveTrip } from "@/store/trips/tripSelectors";
import type { FakeDeviceOptions } from "@/testing/fakeDevice";
import { launchPhone, type TestPhone } from "@/testing/testPhone";

interface AppOptions {
  signedIn?: boolean;
  /** The direction of an active trip, or null for an account with none. */
  trip?: Direction | null;
  stamps?: string[];
  device?: FakeDeviceOptions;
  /** Runs last before the first render. */
  arrange?: (phone: TestPhone) => unknown;
}

const phones: TestPhone[] = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));

/** The whole app on a fake device, against the stand-in server. Unless told otherwise it opens on a new trip's passport. */
export const renderApp = async ({ signedIn = true, trip = "EB", stamps = [], device, arrange }: AppOptions = {}) => {
  const phone = await launchPhone({ apiUrl: process.env.STAND_IN_URL, ...device });
  phones.push(phone);
  const email = `${randomUUID()}@example.com`;
  if (signedIn) {
    expect(await phone.dispatch(signInAt("/demo/sign-in", { email }))).toEqual({ ok: true });
    await phone.dispatch(permissionsExplained.set(true));
    if (trip) await phone.startTrip(trip);
    for (const id of stamps) await phone.stamp(stopNamed(id));
    await phone.sync();
  }
  await arrange?.(phone);
  jest.mocked(runningApp).mockResolvedValue(phone.store);
  render(<App />);
  await screen.findAllByRole("heading");
  return { phone, email, trip: phone.select(selectActiveTrip)! };
};

/** Presses the last button of that name, which is the one in a dialog if one is open. */
export const tap = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);

export const openTab = async (name: string) => fireEvent.press(await screen.findByLabelText(name));

export const openStop = async (stopId: string) => fireEvent.press(await screen.findByTestId(`cell-${stopId}`));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
