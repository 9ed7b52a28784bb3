import type { AxiosResponse, InternalAxiosRequestConfig } from "axios";
import { onTestFinished } from "vitest";
import { startTestServer } from "@passport/server/testing/testServer";
import { injectAdapter } from "./injectAdapter";
import { launchPhone } from "./testPhone";

type Reply = Pick<AxiosResponse, "status" | "data"> & { headers?: Record<string, string> };
type Interceptor = (request: InternalAxiosRequestConfig) => Reply | Promise<Reply | undefined> | undefined;

/** A real server, and a signed-in phone with a synced trip. `intercept` can answer in the server's place. */
export const onTheRoad = async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const deliver = injectAdapter(server);
  const link = { intercept: (() => undefined) as Interceptor, requests: [] as InternalAxiosRequestConfig[] };

  const newPhone = () =>
    launchPhone({
      httpAdapter: async (config) => {
        link.requests.push(config);
        const reply = await link.intercept(config);
        return reply ? { headers: {}, ...reply, config, statusText: "" } : deliver(config);
      },
    });

  const traveler = await server.signIn();
  const phone = await newPhone();
  await phone.signIn(traveler);
  const trip = await phone.startTrip();
  await phone.sync();

  const secondPhone = async () => {
    const other = await newPhone();
    await other.signIn(await server.signIn(traveler.user.email));
    await other.sync();
    return other;
  };
  const stampsOnServer = async () => (await (await server.signIn(traveler.user.email)).get("/visits")).body.items;
  return { server, traveler, phone, trip, link, secondPhone, stampsOnServer };
};

export const ourError = (status: number, code: string, headers?: Record<string, string>): Reply => ({
  status,
  headers,
  data: { error: { code, message: `The server said ${code}.` } },
});
