import axios, { type AxiosAdapter, AxiosHeaders } from "axios";
import type { TestServer } from "@passport/server/testing/testServer";

/** Hands requests to a server in this process without a socket, so that a test decides when each arrives. */
export const injectAdapter =
  (server: TestServer): AxiosAdapter =>
  async (config) => {
    const { pathname, search } = new URL(axios.getUri(config));
    const payload = config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data;
    const headers = AxiosHeaders.from(config.headers).toJSON(true) as Record<string, string>;
    if (payload === undefined) delete headers["Content-Type"];
    const reply = await server.send(config.method!.toUpperCase(), pathname + search, payload, headers);
    const data = config.responseType === "arraybuffer" ? reply.bytes : reply.bytes.toString();
    return { config, data, status: reply.status, statusText: "", headers: reply.headers as Record<string, string> };
  };
