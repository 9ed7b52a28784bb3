import { user } from "@passport/core/wire/account";
import { photo, photoFileQuery } from "@passport/core/wire/photos";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { OpenFile } from "../../files/fileStore";
import type { App } from "../../http/createApp";
import { asStoreOutage } from "../../http/errors";
import type { Services } from "../../services";
import { idParams } from "../paging";
import type { Arrivals } from "./arrivals";
import { openAvatar, receiveAvatar, switchAvatar } from "./avatars";
import { openPhotoFile } from "./openPhotoFile";
import { AVATAR_NAME, photoPrefix } from "./photoKeys";
import { photoOf } from "./photoRows";
import { receiveFile } from "./receiveFile";
import { announcedIn } from "./uploadHeaders";

const JPEG = "image/jpeg";

const sendJpeg = async (reply: FastifyReply, opening: Promise<OpenFile>): Promise<FastifyReply> => {
  const { size, bytes } = await opening.catch(asStoreOutage);
  return reply.type(JPEG).header("content-length", size).send(bytes);
};

/** The routes that carry pictures. They read a body themselves, as it arrives. */
export const fileRoutes = (app: App, services: Services, arrivals: Arrivals): void => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", (_request, _body, done) => done(null));

  app.put(
    "/photos/:id/file",
    {
      schema: {
        summary: "Uploads a photo's file, whole or in parts",
        consumes: [JPEG],
        params: idParams,
        response: { 200: photo },
      },
    },
    async ({ session: { userId }, params: { id }, headers, raw }) => {
      const announced = announcedIn(headers);
      const receiving = arrivals.receive(photoPrefix({ userId, id }), raw, announced, (arrival) =>
        receiveFile(services, { userId, id }, announced, arrival),
      );
      return photoOf(await receiving.catch(asStoreOutage));
    },
  );

  app.get(
    "/photos/:id/file",
    {
      schema: {
        summary: "A photo or its thumbnail: your own, or one that is shared",
        produces: [JPEG],
        params: idParams,
        querystring: photoFileQuery,
      },
    },
    ({ session, params, query }, reply) =>
      sendJpeg(reply, openPhotoFile(services, session.userId, params.id, query.size ?? "full")),
  );

  app.put(
    "/me/avatar",
    { schema: { summary: "Sets the profile picture", consumes: [JPEG], response: { 200: user } } },
    ({ session: { userId }, headers, raw }) => {
      const announced = announcedIn(headers);
      const receiving = arrivals.receive(photoPrefix({ userId, id: AVATAR_NAME }), raw, announced, (arrival) =>
        receiveAvatar(services, userId, announced, arrival),
      );
      return receiving.catch(asStoreOutage);
    },
  );

  app.delete("/me/avatar", { schema: { summary: "Removes the profile picture", response: { 200: user } } }, (request) =>
    switchAvatar(services, request.session.userId, null),
  );

  app.get(
    "/travelers/:id/avatar",
    {
      schema: {
        summary: "A public profile's picture, or your own",
        produces: [JPEG],
        params: idParams,
        querystring: z.object({ v: z.string().max(40).optional() }),
      },
    },
    ({ session, params }, reply) => sendJpeg(reply, openAvatar(services, session.userId, params.id)),
  );
};
