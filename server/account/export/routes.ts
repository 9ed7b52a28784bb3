import type { App } from "../../http/createApp";
import { asStoreOutage } from "../../http/errors";
import type { Services } from "../../services";
import { countAttempts } from "../signin/attempts";
import { streamArchive } from "./archive";
import { exportContents } from "./contents";

const ZIP = "application/zip";

export const exportRoutes = (app: App, services: Services): void => {
  app.get(
    "/me/export",
    {
      exposeHeadRoute: false,
      schema: { summary: "Every record and picture of the account, as one zip", produces: [ZIP] },
    },
    async ({ session }, reply) => {
      await countAttempts(services, [["exports", session.userId]]);
      const contents = await exportContents(services, session.userId);
      // Once the archive has begun, a store that is down can only break the connection.
      for (const [, key] of contents.pictures.slice(0, 1)) await services.files.has(key).catch(asStoreOutage);
      return reply
        .type(ZIP)
        .header("content-disposition", 'attachment; filename="route-stamp-passport.zip"')
        .send(streamArchive(services.files, contents));
    },
  );
};
