import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** A loopback port in front of a test's own database or store, which drops every connection while it is down. */
export const relayTo = async (address: string) => {
  const sockets = new Set<Socket>();
  let isUp = true;
  const relay = createServer((near) => {
    if (!isUp) return void near.destroy();
    const far = connect(Number(new URL(address).port), "127.0.0.1");
    for (const [one, other] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(one.setNoDelay());
      one
        .on("error", () => undefined)
        .on("close", () => (sockets.delete(one), other.destroy()))
        .pipe(other);
    }
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  const setUp = (up: boolean) => {
    isUp = up;
    if (!up) for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => (setUp(false), void relay.close()));
  const url = new URL(address);
  url.port = String((relay.address() as AddressInfo).port);
  return { url: url.href, setUp };
};
