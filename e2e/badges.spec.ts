import { expect, test } from "./support/test";

test("acceptance check 11: a first check-in earns the First stamp badge with today's date, even offline", async ({
  phone,
}) => {
  const badge = phone.page.getByTestId("badge-first-stamp");
  const openBadges = async () => {
    await phone.openTab("Passport");
    await phone.tap(/Badges/);
  };
  await phone.beginTrip();
  await openBadges();
  await expect(badge).toHaveText(/First stamp.*Check in at any stop.*Locked/);
  await phone.tap("Back");

  await phone.goOffline();
  await phone.openStop("willis-tower");
  await phone.tap("Check in");
  await expect(phone.heading("Check-in")).toBeVisible();
  await phone.standAt("willis-tower");
  await phone.tap("Check in");
  await expect(phone.text("First stamp")).toBeVisible();

  await phone.page.reload();
  await openBadges();
  const today = await phone.page.evaluate(() => new Date().toLocaleDateString("en-US", { dateStyle: "medium" }));
  await expect(badge).toContainText(`Earned ${today}`);
  await expect(phone.heading("1 of 16 earned")).toBeVisible();
  await phone.expectAccessible();
});
