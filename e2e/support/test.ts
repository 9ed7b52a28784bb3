import { test as base, expect, type BrowserContext, type BrowserContextOptions } from "@playwright/test";
import { lacks } from "../../server/testing/needs";
import { chromiumPath } from "./chromium";
import { phoneIn, type Phone } from "./phone";
import { startServer, type Server } from "./server";

interface Fixtures {
  /** Settings for a server of the test's own. Without them, the tests of a worker share one. */
  serverEnv: Record<string, string> | undefined;
  server: Server;
  /** A fresh profile with location allowed. It has opened no page yet. */
  phone: Phone;
  /** Another profile. `permissions: []` denies location, and `permissions: undefined` leaves it unasked. */
  newPhone: (options?: BrowserContextOptions, on?: Server) => Promise<Phone>;
  needsChromium: undefined;
}

const NO_CHROMIUM = lacks("Chromium", chromiumPath);
const BUILT_FILE = /\/(_expo|assets)\//;

/** Chromium itself logs each API call that is refused or finds no network, which is no fault of the app's. */
const collectComplaints = (context: BrowserContext, complaints: string[]) => {
  context.on("weberror", (error) => complaints.push(String(error.error().stack)));
  context.on("console", (message) => {
    if (!["warning", "error"].includes(message.type())) return;
    const { url } = message.location();
    if (message.text().startsWith("Failed to load resource") && !BUILT_FILE.test(url)) return;
    complaints.push(`${message.text()} (${url})`);
  });
};

export const test = base.extend<Fixtures, { sharedServer: () => Promise<Server> }>({
  serverEnv: [undefined, { option: true }],

  needsChromium: [
    async ({ serverEnv: _ }, use, testInfo) => {
      testInfo.skip(NO_CHROMIUM, "Chromium is missing");
      await use(undefined);
    },
    { auto: true },
  ],

  sharedServer: [
    async ({ browserName: _ }, use) => {
      let started: Promise<Server> | undefined;
      await use(() => (started ??= startServer()));
      await (await started)?.close();
    },
    { scope: "worker" },
  ],

  server: async ({ serverEnv, sharedServer }, use) => {
    const server = await (serverEnv ? startServer(serverEnv) : sharedServer());
    await use(server);
    if (serverEnv) await server.close();
  },

  newPhone: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await use(async (options, on = server) => {
      const context = await browser.newContext({ baseURL: on.url, permissions: ["geolocation"], ...options });
      contexts.push(context);
      collectComplaints(context, complaints);
      return phoneIn(context, on);
    });
    const heard = [...complaints];
    await Promise.all(contexts.map((context) => context.close()));
    expect(heard, "console warnings and errors").toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});

export { expect };
