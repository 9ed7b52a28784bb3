import { batch, batchReply } from "@passport/core/wire/batch";
import { changePage } from "@passport/core/wire/changes";
import { pageQuery } from "@passport/core/wire/fields";
import type { App } from "../../http/createApp";
import type { Services } from "../../services";
import { createBatchRunner } from "./batch";
import { changesSince } from "./changes";

/** Room for a full batch of the longest journal entries. */
const BATCH_MOST_BYTES = 2 * 1024 * 1024;

/** Add these first: a batch can reach only the routes that are added after it. */
export const syncRoutes = (app: App, services: Services): void => {
  const runBatch = createBatchRunner(app);

  app.get(
    "/changes",
    {
      schema: {
        summary: "The records changed or deleted since the cursor",
        querystring: pageQuery,
        response: { 200: changePage },
      },
    },
    ({ session, query }) => changesSince(services, session.userId, query.cursor),
  );

  app.post(
    "/batch",
    {
      bodyLimit: BATCH_MOST_BYTES,
      config: { unbatched: true },
      schema: {
        summary: "Runs several JSON writes in order, each succeeding or failing alone",
        body: batch,
        response: { 200: batchReply },
      },
    },
    (request) => runBatch(request, request.body.requests),
  );
};
