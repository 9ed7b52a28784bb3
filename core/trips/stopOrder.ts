import type { Stop } from "../wire/stops";
import type { Direction } from "../wire/trips";

const fromChicago = (a: Stop, b: Stop): number => a.routeMile - b.routeMile || (a.id < b.id ? -1 : 1);
const ORDERS: Record<Direction, typeof fromChicago> = { EB: fromChicago, WB: (a, b) => fromChicago(b, a) };

export const inTripOrder = (stops: readonly Stop[], direction: Direction): Stop[] => [...stops].sort(ORDERS[direction]);

export const isFinalStop = (stops: readonly Stop[], direction: Direction, stopId: string): boolean => {
  const stop = stops.find(({ id, retired }) => id === stopId && !retired);
  return !!stop && stops.every((other) => other === stop || other.retired || ORDERS[direction](other, stop) < 0);
};
