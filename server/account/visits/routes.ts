import { pageOf, pageQuery } from "@passport/core/wire/fields";
import { newVisit, visit } from "@passport/core/wire/visits";
import type { App } from "../../http/createApp";
import type { Services } from "../../services";
import { newestFirst } from "../paging";
import { createRecentHistories } from "./recentHistories";
import { recordVisit } from "./recordVisit";
import { visitOf } from "./visitRows";

export const visitRoutes = (app: App, services: Services): void => {
  const recent = createRecentHistories();

  app.get(
    "/visits",
    { schema: { summary: "Stamps, newest first", querystring: pageQuery, response: { 200: pageOf(visit) } } },
    async ({ session, query }) => {
      const own = services.db.selectFrom("visits").selectAll().where("userId", "=", session.userId);
      const { items, next } = await newestFirst(own, "checkedInAt", query.cursor);
      return { items: items.map(visitOf), next };
    },
  );

  app.post(
    "/visits",
    {
      schema: {
        summary: "Re-checks a check-in's figures and stores its stamp",
        body: newVisit,
        response: { 200: visit, 201: visit },
      },
    },
    async ({ session, body }, reply) => {
      const { status, record } = await recordVisit(services, recent, session, body);
      return reply.code(status).send(record);
    },
  );
};
