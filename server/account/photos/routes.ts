import { pageOf, pageQuery } from "@passport/core/wire/fields";
import { newPhoto, photo, photoPatch } from "@passport/core/wire/photos";
import { removeFilesUnder } from "../../files/fileStore";
import type { App } from "../../http/createApp";
import { noContent } from "../../http/validation";
import { factsOf } from "../../log";
import type { Services } from "../../services";
import { idParams, newestFirst } from "../paging";
import { keyedWrite, userWrite } from "../sync/userWrite";
import { createArrivals } from "./arrivals";
import { fileRoutes } from "./fileRoutes";
import { partsPrefix, photoPrefix } from "./photoKeys";
import { ownPhoto, photoOf } from "./photoRows";
import { createPhoto, deletePhoto, patchPhoto } from "./photoWrites";

export const photoRoutes = (app: App, services: Services): void => {
  const { db, files, log } = services;
  const arrivals = createArrivals();
  app.addHook("preClose", arrivals.interruptAll);
  app.register((scope: App, _options, done) => {
    fileRoutes(scope, services, arrivals);
    done();
  });

  app.get(
    "/photos",
    { schema: { summary: "Photos, newest first", querystring: pageQuery, response: { 200: pageOf(photo) } } },
    async ({ session, query }) => {
      const own = db.selectFrom("photos").selectAll().where("userId", "=", session.userId);
      const { items, next } = await newestFirst(own, "createdAt", query.cursor);
      return { items: items.map(photoOf), next };
    },
  );

  app.post(
    "/photos",
    {
      schema: {
        summary: "Adds a photo to a stamped stop. Its file follows",
        body: newPhoto,
        response: { 200: photo, 201: photo },
      },
    },
    async ({ session, body }, reply) => {
      const { status, record } = await userWrite(services, session.userId, (write) => createPhoto(write, body));
      return reply.code(status).send(record);
    },
  );

  app.get(
    "/photos/:id",
    {
      schema: {
        summary: "One photo, with how much of its file has arrived",
        params: idParams,
        response: { 200: photo },
      },
    },
    async ({ session: { userId }, params: { id } }) => {
      await arrivals.settle(photoPrefix({ userId, id }));
      return photoOf(await ownPhoto({ db, userId }, id));
    },
  );

  app.patch(
    "/photos/:id",
    {
      schema: {
        summary: "Changes a photo's caption, or whether it is public",
        params: idParams,
        body: photoPatch,
        response: { 200: photo },
      },
    },
    (request) =>
      keyedWrite(
        services,
        request,
        (write) => patchPhoto(write, request.params.id, request.body),
        async (write) => photoOf(await ownPhoto(write, request.params.id)),
      ),
  );

  app.delete(
    "/photos/:id",
    { schema: { summary: "Deletes a photo and its files", params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      const deleted = { userId: request.session.userId, id: request.params.id };
      // Needs no write key: a deletion is final, so repeating it changes nothing.
      await userWrite(services, deleted.userId, (write) => deletePhoto(write, deleted.id));
      const removals = [photoPrefix(deleted), partsPrefix(deleted)].map((prefix) => removeFilesUnder(files, prefix));
      // The photo is already out of reach, and the sweep removes what a failing store keeps.
      await Promise.all(removals).catch((error: unknown) => log("outage", { part: "file store", ...factsOf(error) }));
      return reply.code(204).send();
    },
  );
};
