import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, tap } from "@/app/testing/renderApp";
import { readingsAllowed } from "@/store/privacy/readings";
import { selectUserId } from "@/store/session/sessionSlice";

const openYourData = async () => {
  const archive = { save: jest.fn(), forget: jest.fn() };
  const { phone } = await renderApp({ device: { archive } });
  await tap("Settings");
  await tap("Your data");
  await screen.findByText("Your GPS position is never stored with your account. The stops you stamp are.");
  return { phone, archive };
};

test("readings can be turned off, and a failed export says why until the next one works", async () => {
  const { phone, archive } = await openYourData();
  const toggle = screen.getByLabelText("Help find misplaced pins");
  // The test library also reads `aria-label`, which a phone's switch does not.
  expect(toggle).toHaveProp("accessibilityLabel");
  fireEvent(toggle, "valueChange", false);
  await waitFor(() => expect(phone.select(readingsAllowed.select)).toBe(false));

  archive.save.mockRejectedValueOnce(new Error("No space left"));
  await tap(/Export my data/);
  await screen.findByText(/could not be saved/);
  archive.save.mockResolvedValueOnce({ kind: "ok", data: true });
  await tap(/Export my data/);
  await screen.findByText("One zip file with your records and photos");
  expect(archive.save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test("deletion needs a connection, and then signs out and removes the export from the phone", async () => {
  const { phone, archive } = await openYourData();
  act(() => phone.setConnection({ online: false }));
  await tap("Delete account");
  await tap("Delete");
  await screen.findByText(/cannot be reached/);
  expect(phone.select(selectUserId)).not.toBeNull();

  act(() => phone.setConnection({ online: true }));
  await tap("Delete");
  await screen.findByText("Your account has been deleted.");
  await waitFor(() => expect(archive.forget).toHaveBeenCalled());
});
