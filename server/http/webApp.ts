import fastifyStatic from "@fastify/static";
import type { App } from "./createApp";

const HASHED_FOLDER = "/_expo/static/";

/** Serves the exported web app. The emailed link opens /sign-in, where the app reads the token from the fragment. */
export const serveWebApp = (app: App, root: string): void => {
  app.register(async (scope) => {
    await scope.register(fastifyStatic, { root, cacheControl: false });
    scope.addHook("onSend", (request, reply, _payload, done) => {
      const lasting = reply.statusCode === 200 && request.url.startsWith(HASHED_FOLDER);
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
      done();
    });
    scope.get("/sign-in", { schema: { hide: true } }, (_, reply) => reply.sendFile("index.html"));
  });
};
