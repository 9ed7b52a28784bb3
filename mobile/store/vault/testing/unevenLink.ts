import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/**
 * A TCP relay on loopback, in front of a server on loopback, that counts what the phone sends and can stop it at an exact byte.
 * Bytes that the phone had handed to its own socket by then never went over the air, and are not counted.
 */
export const unevenLink = async (serverUrl: string) => {
  const sockets = new Set<Socket>();
  let trap: { atByte: number; spring: (drop: () => void) => void } | null = null;

  const relay = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), "127.0.0.1");
    let isStopped = false;
    for (const socket of [phone, server]) {
      sockets.add(socket.setNoDelay());
      socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    }
    phone.on("close", () => server.end());
    server.on("close", () => phone.destroy());
    server.on("data", (chunk) => isStopped || phone.write(chunk));
    phone.on("data", (chunk) => {
      if (isStopped) return;
      const passed = chunk.subarray(0, trap ? trap.atByte - link.bytesUp : chunk.length);
      link.bytesUp += passed.length;
      server.write(passed);
      if (!trap || link.bytesUp < trap.atByte) return;
      const { spring } = trap;
      [trap, isStopped] = [null, true];
      // The server is told first, as it would be on a link with any latency.
      spring(() => server.end());
    });
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  const link = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    bytesUp: 0,
    /** After this many more bytes, that connection carries nothing more. It stays open until it is dropped or given up. */
    stopAfter: (bytes: number, spring: (drop: () => void) => void) => {
      trap = { atByte: link.bytesUp + Math.max(1, Math.round(bytes)), spring };
    },
    stalledAfter: (bytes: number) => new Promise<() => void>((resolve) => link.stopAfter(bytes, resolve)),
    /** Drops a connection after each of these numbers of bytes. */
    dropEvery: (nextGap: () => number) =>
      link.stopAfter(nextGap(), (drop) => {
        drop();
        link.dropEvery(nextGap);
      }),
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(relay.close(), "close");
    },
  };
  return link;
};

export type UnevenLink = Awaited<ReturnType<typeof unevenLink>>;
