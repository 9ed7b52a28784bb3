import { isNearItsStop } from "@passport/core/privacy/readingRule";
import { reading } from "@passport/core/wire/readings";
import type { App } from "../../http/createApp";
import { ApiError } from "../../http/errors";
import { noContent } from "../../http/validation";
import type { PublicCatalogue } from "../publicCatalogue";
import { countReading } from "./counts";
import type { ReadingsDatabase } from "./readingsDatabase";

const READINGS_PER_MINUTE = 300;

export const readingRoutes = (app: App, db: ReadingsDatabase, catalogue: PublicCatalogue, now: () => number): void => {
  app.post(
    "/readings",
    {
      schema: { summary: "Counts a check-in attempt in its cell", body: reading, response: { 204: noContent } },
      config: { rateLimit: { max: READINGS_PER_MINUTE } },
    },
    async ({ body }, reply) => {
      const stop = (await catalogue.stops()).find(({ id }) => id === body.stopId);
      if (!stop) throw new ApiError(422, "unknown_stop", "That stop is not in the passport.");
      if (!isNearItsStop(body, stop)) throw new ApiError(422, "too_far", "A reading must be within 2 km of its stop.");
      await countReading(db, body, now());
      return reply.code(204).send();
    },
  );
};
