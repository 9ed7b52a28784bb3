import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { App } from "./createApp";

/** Makes `app.swagger()` describe the routes that are added from now on. */
export const describeRoutes = (app: App): void => {
  app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Route Stamp Passport", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
};
