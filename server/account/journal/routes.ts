import { pageOf, pageQuery, recordId } from "@passport/core/wire/fields";
import { entryPatch, journalEntry, newEntry } from "@passport/core/wire/journal";
import type { App } from "../../http/createApp";
import { noContent } from "../../http/validation";
import type { Services } from "../../services";
import { idParams, newestFirst } from "../paging";
import { keyedWrite, userWrite } from "../sync/userWrite";
import { createEntry, deleteEntry, ownEntry, patchEntry } from "./entryWrites";

export const journalRoutes = (app: App, services: Services): void => {
  app.get(
    "/journal",
    {
      schema: {
        summary: "Entries, newest first",
        querystring: pageQuery.extend({ tripId: recordId.optional() }),
        response: { 200: pageOf(journalEntry) },
      },
    },
    ({ session, query }) => {
      const own = services.db.selectFrom("entries").selectAll().where("userId", "=", session.userId);
      return newestFirst(query.tripId ? own.where("tripId", "=", query.tripId) : own, "createdAt", query.cursor);
    },
  );

  app.post(
    "/journal",
    { schema: { summary: "Writes an entry", body: newEntry, response: { 200: journalEntry, 201: journalEntry } } },
    async ({ session, body }, reply) => {
      const { status, record } = await userWrite(services, session.userId, (write) => createEntry(write, body));
      return reply.code(status).send(record);
    },
  );

  app.patch(
    "/journal/:id",
    { schema: { summary: "Edits an entry", params: idParams, body: entryPatch, response: { 200: journalEntry } } },
    (request) => {
      const { id } = request.params;
      return keyedWrite(
        services,
        request,
        (write) => patchEntry(write, id, request.body),
        (write) => ownEntry(write, id),
      );
    },
  );

  app.delete(
    "/journal/:id",
    { schema: { summary: "Deletes an entry", params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      await keyedWrite(
        services,
        request,
        (write) => deleteEntry(write, request.params.id),
        () => undefined,
      );
      return reply.code(204).send();
    },
  );
};
