import type { App } from "./createApp";

/** Makes `app.swagger()` describe the routes that are added from now on. */
export const describeRoutes = async (app: App): Promise<void> => {
  // Loaded here, since a running server has no use for them.
  const [{ default: swagger }, { jsonSchemaTransform }] = await Promise.all([
    import("@fastify/swagger"),
    import("fastify-type-provider-zod"),
  ]);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Route Stamp Passport", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
};
