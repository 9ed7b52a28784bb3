import { FlashList } from "@shopify/flash-list";
import { act, screen } from "@testing-library/react-native";
import { stopNamed } from "@passport/core/testing/fixtures";
import { openTab, renderApp } from "@/app/testing/renderApp";
import * as numberedRow from "@/component/common/NumberedRow";

test("a location fix re-renders no list, and only the row whose distance reads differently", async () => {
  // FlashList is a memo of a forwardRef, and this is the function inside.
  const lists = jest.spyOn((FlashList as unknown as { type: { render: () => unknown } }).type, "render");
  const rows = jest.spyOn(numberedRow, "NumberedRow");
  const { phone } = await renderApp({ stamps: ["route-66-begin-sign"] });
  const fixAt = (metresAway: number) => act(async () => phone.standAt(stopNamed("willis-tower"), { metresAway }));
  await fixAt(700);
  for (const tab of ["Vault", "Journal", "Map", "Drive"]) await openTab(tab);
  await screen.findByText(/Directions unavailable here/);
  for (const spy of [lists, rows]) expect(spy).toHaveBeenCalled();

  jest.clearAllMocks();
  for (const metresAway of [690, 680, 670]) await fixAt(metresAway);
  expect(screen.getByText(/0\.4 mi north/)).toBeOnTheScreen();
  expect(lists).not.toHaveBeenCalled();
  expect(rows.mock.calls.map(([{ detail }]) => detail)).toEqual(["0.7 mi • Chicago • Stamped"]);
});
