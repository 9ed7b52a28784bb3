import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** For programs that cannot be told to take port 0. All are held at once, so no two are the same. */
export const freePorts = async (count: number): Promise<number[]> => {
  const holders = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(holders.map((holder) => once(holder, "listening")));
  const ports = holders.map((holder) => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map((holder) => once(holder.close(), "close")));
  return ports;
};

export const freePort = async (): Promise<number> => (await freePorts(1))[0]!;
