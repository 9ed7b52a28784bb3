import { setTimeout as sleep } from "node:timers/promises";
import type { spawnServer } from "../../testing/serverProcess";
import type { Traveler } from "../../testing/testServer";

type Headers = Record<string, string>;

/** The test server's client, over real sockets. `urlNow` picks the process for each request. */
export const clientOver = (urlNow: () => string, token?: string) => {
  const send = async (method: string, path: string, payload?: unknown, headers: Headers = {}) => {
    const reply = await fetch(urlNow() + path, {
      method,
      headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: Buffer.isBuffer(payload) ? new Uint8Array(payload) : JSON.stringify(payload),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get("content-type")?.includes("json") && bytes.length > 0;
    const body = isJson ? JSON.parse(bytes.toString()) : null;
    return { status: reply.status, headers: Object.fromEntries(reply.headers), body, bytes };
  };
  const verb = (method: string) => (path: string, payload?: unknown, headers?: Headers) =>
    send(method, path, payload, headers);
  const get = (path: string, headers?: Headers) => send("GET", path, undefined, headers);
  return { send, get, post: verb("POST"), put: verb("PUT"), patch: verb("PATCH"), delete: verb("DELETE") };
};

/** Asks `server` for a code, reads it from its output, and spends it wherever `urlNow` points. */
export const signInOver = async (
  server: ReturnType<typeof spawnServer>,
  email: string,
  urlNow?: () => string,
): Promise<Traveler> => {
  const url = await server.listening;
  const printedBefore = server.output().length;
  await clientOver(() => url).post("/auth/link", { email });
  const printedCode = () => /Sign-in code: (\d+)\n/.exec(server.output().slice(printedBefore))?.[1];
  for (let waits = 0; !printedCode() && waits < 500; waits++) await sleep(10);
  const where = urlNow ?? (() => url);
  const { body } = await clientOver(where).post("/auth/link/confirm", { email, code: printedCode() });
  return { ...body, ...clientOver(where, body.token) };
};
