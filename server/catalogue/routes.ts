import { routeLine, stopList } from "@passport/core/wire/stops";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { App } from "../http/createApp";
import { noContent } from "../http/validation";
import type { Services } from "../services";
import type { TaggedJson } from "./catalogue";

const sendTagged = (request: FastifyRequest, reply: FastifyReply, { json, tag }: TaggedJson): FastifyReply => {
  reply.header("etag", tag).header("cache-control", "no-cache");
  // A proxy that compresses the reply marks its tag as weak, and a client may send several.
  if (request.headers["if-none-match"]?.includes(tag)) return reply.code(304).send();
  return reply.type("application/json; charset=utf-8").send(json);
};

export const catalogueRoutes = (app: App, { db, readCatalogue }: Services): void => {
  app.get(
    "/stops",
    { schema: { summary: "Every stop, from Chicago, with an ETag", response: { 200: stopList, 304: noContent } } },
    async (request, reply) => sendTagged(request, reply, (await readCatalogue(db)).stopsReply),
  );
  app.get(
    "/route-line",
    { schema: { summary: "The route as GeoJSON, with an ETag", response: { 200: routeLine, 304: noContent } } },
    async (request, reply) => sendTagged(request, reply, (await readCatalogue(db)).routeLineReply),
  );
};
