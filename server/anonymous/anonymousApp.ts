import { type App, createApp } from "../http/createApp";
import type { Log } from "../log";
import type { Settings } from "../settings";
import { StartError } from "../startError";
import { addAnonymousHalf } from "./anonymousHalf";
import { fetchedCatalogue } from "./publicCatalogue";
import { repeatWhileOpen } from "./repeatWhileOpen";

const REFRESH_EVERY_MS = 60_000;

/** The anonymous half with no account database, file store or mail, for a process or host of its own. */
export const buildAnonymousApp = async (settings: Settings, log: Log): Promise<App> => {
  if (!settings.catalogueUrl) {
    throw new StartError("CATALOGUE_URL must be set to the main server's address, where the stops are read.");
  }
  const app = createApp(settings, log);
  const catalogue = fetchedCatalogue(settings.catalogueUrl);
  repeatWhileOpen(app, log, REFRESH_EVERY_MS, catalogue.refresh);
  addAnonymousHalf(app, { settings, catalogue, log, now: Date.now });
  await app.ready();
  return app;
};
