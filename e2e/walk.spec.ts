import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { installRoads, lacksRoads } from "../server/anonymous/testing/roads";
import type { Phone } from "./support/phone";
import { ROOT } from "./support/server";
import { expect, test } from "./support/test";
import { filledAccount } from "./walk/filledAccount";
import { scaleText } from "./walk/textScale";

const FOLDER = process.env.SCREENSHOTS;
const USUAL = { name: "390", viewport: { width: 390, height: 844 }, textScale: 1 };
const SMALL = { name: "320", viewport: { width: 320, height: 568 }, textScale: 1 };
const LARGE_TEXT = { ...USUAL, name: "large", textScale: 2 };

const ROUTES = [...readFileSync(join(ROOT, "mobile/app/routes.ts"), "utf8").matchAll(/^ {2}([A-Z]\w+): /gm)]
  .map(([, name]) => name)
  .filter((name) => name !== "Tabs");
const NEXT_STOP = "chandler-armory";

for (const look of FOLDER ? [USUAL, SMALL, LARGE_TEXT] : [USUAL]) {
  /** `see` waits for the screen, runs axe on it, and with SCREENSHOTS set saves its picture and accessibility tree. */
  const walker = async (newPhone): Promise<Phone & { seen: string[]; see }> => {
    const phone: Phone = await newPhone({ viewport: look.viewport, deviceScaleFactor: FOLDER ? 1.5 : 1 });
    if (look.textScale > 1) await scaleText(phone.context, look.textScale);
    const seen: string[] = [];
    const see = async (name: string, sign, page = phone.page) => {
      await expect(sign.first()).toBeVisible();
      seen.push(name);
      if (look === USUAL && page === phone.page) await phone.expectAccessible();
      if (!FOLDER) return;
      await page.waitForTimeout(400);
      await page.screenshot({ path: join(FOLDER, `${name}-${look.name}.png`) });
      if (look === USUAL) writeFileSync(join(FOLDER, `${name}.yml`), await page.locator("body").ariaSnapshot());
    };
    return { ...phone, seen, see };
  };

  test.describe(`at ${look.viewport.width} wide with text at ${look.textScale}x`, () => {
    test.use({ serverEnv: {} });
    if (FOLDER) test.setTimeout(300_000);

    test("every route of a well-filled account opens, passes axe and logs no warning", async ({ newPhone, server }) => {
      const phone = await walker(newPhone);
      const { page, see, tap, heading, button, text } = phone;
      const visit = async (name: string, opener: string | RegExp, sign) => {
        await tap(opener);
        await see(name, sign);
        await tap("Back");
      };
      await phone.standAt(NEXT_STOP, { metres: 9000, bearing: 60 });
      await phone.signIn((await filledAccount(server)).email);
      await see("Passport", text("45 of 107 stamps"));
      await expect(text(/mi covered/)).toHaveCSS("font-size", `${14 * look.textScale}px`);
      await visit("Badges", "Badges", text(/\d+ of \d+ earned/));
      await phone.openStop("lou-mitchells");
      await see("StopDetail", button("Write entry"));
      await tap("Back");

      await phone.openTab("Map");
      await see("Map", text(/stops within/));
      await phone.openTab("Vault");
      await see("Vault", button(/^Photo 1/).locator("img"));
      await button(/^Photo 1/)
        .first()
        .click();
      await see("PhotoViewer", button("Delete photo"));
      await tap("Back");
      await phone.openTab("Journal");
      await see("Journal", text("Lunch inside a whale"));
      await visit("EntryEditor", /Lunch inside a whale/, heading("Edit entry"));

      await phone.openSettings();
      await see("Settings", heading("Settings"));
      await tap("Trips");
      await see("Trips", text("Home again by the old road"));
      await visit("TripSetup", "Plan a trip", button("Start trip"));
      await tap("Back");
      await visit("ProfilePrivacy", /Profile & Privacy/, text("Who can find you"));
      await tap("Friends");
      await see("Friends", button(/Burro Whisperer/));
      await visit("PublicProfile", /Burro Whisperer/, heading("Progress"));
      await page.getByRole("tab", { name: /Requests/ }).click();
      await see("Friends.requests", button(/^Accept/));
      await tap("Back");
      await visit("Leaderboard", "Leaderboard", text("You • 45 stamps"));
      await visit("Password", "Set a password", button("Save password"));
      await visit("YourData", "Your data", text("Linked to your account"));
      await visit("Credits", "Credits", text("GeoNames"));
      await tap("Sign out");
      await see("Settings.question", heading("Sign out?"));
      await tap("Cancel");
      await tap("Back");

      await phone.standAt(NEXT_STOP, { metres: 8000, bearing: 60 });
      await phone.openTab("Drive");
      await see("Drive", text("Directions unavailable here"));
      await visit("RouteSteps", "Route", button("Retry"));
      await visit("Detour", "Detour", heading("Detour"));
      await phone.goOffline();
      await phone.standAt(NEXT_STOP, { metres: 40 });
      await see("Drive.arrived", button(/^Check in at/));
      await tap(/^Check in at/);
      await phone.standAt(NEXT_STOP, { metres: 30 });
      await see("CheckIn", text(/You are here/));
      await phone.standAt(NEXT_STOP, { metres: 20 });
      await tap("Check in");
      await expect(heading("Stamp earned")).toBeVisible();
      if (FOLDER) await page.waitForTimeout(1500);
      await see("CheckIn.stamped", heading("Stamp earned"));
      await tap("Done");
      await tap(/1 change on this phone/);
      await see("Unsent", text("Waiting for connection"));

      expect(phone.seen.filter((name) => !name.includes(".")).sort()).toEqual(ROUTES.sort());
    });

    // These are no routes of their own, so they are walked only for their pictures.
    if (!FOLDER) return;

    test("a new account's screens, and the page of a failed launch", async ({ newPhone, server }) => {
      const phone = await walker(newPhone);
      const { see, tap, heading, text } = phone;
      await phone.context.clearPermissions();
      await phone.page.goto("/");
      await see("SignIn", heading("Sign in"));
      await phone.page.getByLabel("Email address").fill("traveler@example.com");
      const { code } = await server.letterAfter(() => tap("Email me a sign-in link"));
      await see("SignIn.code", heading("Check your email"));
      await phone.page.getByLabel("6-digit code").fill(code);
      await tap("Sign in");
      await see("Permissions", heading("Stamps need your location"));
      await tap("Not now");
      await tap("Back");
      await see("Passport.empty", text("No trip yet"));
      await tap(/No trip yet/);
      await see("Trips.empty", text("No trips yet"));
      await tap("Back");
      await phone.openTab("Vault");
      await see("Vault.empty", heading("No photos yet"));
      const secondTab = await phone.context.newPage();
      await secondTab.goto("/");
      await see("Failure", secondTab.getByText("Open in another tab?"), secondTab);
    });

    test("Road Trip Mode on real streets", async ({ newPhone, server }) => {
      test.skip(lacksRoads(), "Valhalla or the street extracts are missing");
      await installRoads(server.dataDir);
      const phone = await walker(newPhone);
      await phone.beginTrip({ stamps: ["route-66-begin-sign"] });
      await phone.standAt("route-66-begin-sign");
      await phone.openTab("Drive");
      await phone.see("Drive.turn", phone.text(/^Turn (left|right) onto/));
      await phone.tap("Route");
      await phone.see("RouteSteps.turns", phone.text("Roads © OpenStreetMap contributors"));
      await phone.tap("Back");
      await phone.goOffline();
      await phone.tap("Skip");
      await phone.see("Drive.skipped", phone.button("Undo"));
    });
  });
}
