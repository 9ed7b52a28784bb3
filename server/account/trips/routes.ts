import { pageOf, pageQuery, stopId } from "@passport/core/wire/fields";
import { newTrip, stopMark, stopState, trip, tripPatch } from "@passport/core/wire/trips";
import type { App } from "../../http/createApp";
import type { Services } from "../../services";
import { idParams, newestFirst } from "../paging";
import { keyedWrite, userWrite } from "../sync/userWrite";
import { ownTrip } from "./tripRows";
import { createTrip, markStop, ownStopState, patchTrip } from "./tripWrites";

export const tripRoutes = (app: App, services: Services): void => {
  app.get(
    "/trips",
    { schema: { summary: "Trips, newest first", querystring: pageQuery, response: { 200: pageOf(trip) } } },
    ({ session, query }) =>
      newestFirst(
        services.db.selectFrom("trips").selectAll().where("userId", "=", session.userId),
        "createdAt",
        query.cursor,
      ),
  );

  app.post(
    "/trips",
    { schema: { summary: "Plans a trip", body: newTrip, response: { 200: trip, 201: trip } } },
    async ({ session, body }, reply) => {
      const { status, record } = await userWrite(services, session.userId, (write) => createTrip(write, body));
      return reply.code(status).send(record);
    },
  );

  app.patch(
    "/trips/:id",
    {
      schema: {
        summary: "Starts, ends, reopens or edits a trip, or sets its detour",
        params: idParams,
        body: tripPatch,
        response: { 200: trip },
      },
    },
    (request) => {
      const { id } = request.params;
      return keyedWrite(
        services,
        request,
        (write) => patchTrip(write, id, request.body),
        (write) => ownTrip(write, id),
      );
    },
  );

  app.put(
    "/trips/:id/stops/:stopId",
    {
      schema: {
        summary: "Skips a stop, or undoes the skip",
        params: idParams.extend({ stopId }),
        body: stopMark,
        response: { 200: stopState },
      },
    },
    (request) => {
      const place = { tripId: request.params.id, stopId: request.params.stopId };
      return keyedWrite(
        services,
        request,
        (write) => markStop(write, place, request.body),
        (write) => ownStopState(write, place),
      );
    },
  );
};
