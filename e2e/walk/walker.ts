import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { BrowserContextOptions, Locator } from "@playwright/test";
import type { Phone } from "../support/phone";
import { test as base, expect } from "../support/test";
import { CHOSEN_LOOKS, PICTURES, type Look } from "./looks";
import { savePictures } from "./pictures";
import { scaleText } from "./textScale";

const walkerWith = (phone: Phone, look: Look) => {
  const seen: string[] = [];

  /**
   * Waits for `sign` and runs axe. With SCREENSHOTS set, it saves the screen from top to end, and its accessibility
   * tree. `name` is the route's, and then any state after a dot: `Settings.question`.
   */
  const see = async (name: string, sign: Locator) => {
    await expect(sign.first()).toBeVisible();
    seen.push(name);
    const page = sign.page();
    if (PICTURES) await savePictures(page, join(PICTURES, `${name}-${look.name}`));
    if (look !== CHOSEN_LOOKS[0]) return;
    if (PICTURES) writeFileSync(join(PICTURES, `${name}.yml`), await page.locator("body").ariaSnapshot());
    if (page === phone.page) await phone.expectAccessible();
  };

  /** Opens a screen by its button, sees it and comes back. */
  const visit = async (name: string, opener: string | RegExp, sign: Locator) => {
    await phone.tap(opener);
    await see(name, sign);
    await phone.tap("Back");
  };

  return { ...phone, look, seen, see, visit };
};

export type Walker = ReturnType<typeof walkerWith>;

interface Fixtures {
  look: Look;
  walker: Walker;
  newWalker: (options?: BrowserContextOptions) => Promise<Walker>;
}

export const test = base.extend<Fixtures>({
  look: [CHOSEN_LOOKS[0]!, { option: true }],
  newWalker: ({ newPhone, look }, use) =>
    use(async (options) => {
      const phone = await newPhone({ viewport: look.viewport, deviceScaleFactor: PICTURES ? 1.5 : 1, ...options });
      if (look.textScale > 1) await scaleText(phone.context, look.textScale);
      return walkerWith(phone, look);
    }),
  walker: async ({ newWalker }, use) => use(await newWalker()),
});

/** Declares the tests once for each chosen look, each with a server of its own. */
export const atEachLook = (declareTests: () => void) => {
  for (const look of CHOSEN_LOOKS)
    test.describe(`at ${look.viewport.width} wide with text at ${look.textScale}x`, () => {
      test.use({ look, serverEnv: {} });
      if (PICTURES) test.setTimeout(600_000);
      declareTests();
    });
};

/** For states that are walked only for their pictures. */
export const whenTakingPictures = (declareTests: () => void) => {
  if (PICTURES) atEachLook(declareTests);
};
