import { addAccountHalf } from "./account/accountHalf";
import { catalogueRoutes } from "./catalogue/routes";
import { type App, createApp } from "./http/createApp";
import { limitRate } from "./http/rateLimit";
import { serveWebApp } from "./http/webApp";
import type { Services } from "./services";

export interface AppParts {
  /** The folder of the exported web app. */
  webRoot?: string;
  /** Runs before any route is added, so that its hooks see them all. */
  prepare?: (app: App) => Promise<void> | void;
}

export const buildApp = async (services: Services, { webRoot, prepare }: AppParts = {}): Promise<App> => {
  const app = createApp(services.settings, services.log);
  await prepare?.(app);
  app.register(async (scope: App) => {
    await limitRate(scope);
    catalogueRoutes(scope, services);
  });
  addAccountHalf(app, services);
  if (webRoot) serveWebApp(app, webRoot);
  await app.ready();
  return app;
};
