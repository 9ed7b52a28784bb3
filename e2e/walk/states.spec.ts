import { test, whenTakingPictures } from "./walker";

whenTakingPictures(() => {
  test("a new account's screens, and the page of a failed launch", async ({ walker, server }) => {
    const { page, see, tap, heading, text } = walker;
    await walker.context.clearPermissions();
    await page.goto("/");
    await see("SignIn", heading("Sign in"));
    await page.getByLabel("Email address").fill("traveler@example.com");
    const { code } = await server.letterAfter(() => tap("Email me a sign-in link"));
    await see("SignIn.code", heading("Check your email"));
    await page.getByLabel("6-digit code").fill(code);
    await tap("Sign in");
    await see("Permissions", heading("Stamps need your location"));
    await tap("Not now");
    await tap("Back");
    await see("Passport.empty", text("No trip yet"));
    await tap(/No trip yet/);
    await see("Trips.empty", text("No trips yet"));
    await tap("Back");
    await walker.openTab("Vault");
    await see("Vault.empty", heading("No photos yet"));
    const secondTab = await walker.context.newPage();
    await secondTab.goto("/");
    await see("Failure", secondTab.getByText("Open in another tab?"));
  });
});
