import { type BatchReply, WRITE_KEY_HEADER, type WriteRequest } from "@passport/core/wire/batch";
import type { ErrorReply } from "@passport/core/wire/fields";
import type { FastifyRequest, RouteOptions } from "fastify";
import { z } from "zod";
import type { App } from "../../http/createApp";

const NOT_BATCHABLE: ErrorReply = {
  error: { code: "not_batchable", message: "That request cannot be sent in a batch." },
};

const isJsonWrite = ({ method, schema, config }: RouteOptions): boolean =>
  !config?.unbatched && (method === "DELETE" || schema?.body instanceof z.ZodObject);

/** Watches the routes that are added to `app` from now on, and gives a function that runs a batch through them. */
export const createBatchRunner = (
  app: App,
): ((from: FastifyRequest, requests: WriteRequest[]) => Promise<BatchReply>) => {
  const batchable: RegExp[] = [];
  app.addHook("onRoute", (route) => {
    if (isJsonWrite(route))
      batchable.push(new RegExp(`^${String(route.method)} ${route.url.replace(/:\w+/g, "[\\w-]+")}$`));
  });

  const runOne = async (
    from: FastifyRequest,
    { key, method, path, body }: WriteRequest,
  ): Promise<BatchReply["items"][number]> => {
    if (!batchable.some((route) => route.test(`${method} ${path}`))) return { key, status: 400, body: NOT_BATCHABLE };
    const { statusCode, headers, payload } = await app.inject({
      method,
      url: path,
      headers: { authorization: from.headers.authorization, [WRITE_KEY_HEADER]: key },
      remoteAddress: from.ip,
      payload: body,
    });
    const retryAfterS = headers["retry-after"] === undefined ? undefined : Number(headers["retry-after"]);
    return { key, status: statusCode, body: payload === "" ? null : (JSON.parse(payload) as unknown), retryAfterS };
  };

  return async (from, requests) => {
    const items: BatchReply["items"] = [];
    for (const request of requests) items.push(await runOne(from, request));
    return { items };
  };
};
