import type { Stop } from "../wire/stops";
import type { Direction } from "../wire/trips";

export const inTripOrder = (stops: readonly Stop[], direction: Direction): Stop[] => {
  const fromChicago = [...stops].sort((a, b) => a.routeMile - b.routeMile || (a.id < b.id ? -1 : 1));
  return direction === "EB" ? fromChicago : fromChicago.reverse();
};

export const isFinalStop = (stops: readonly Stop[], direction: Direction, stopId: string): boolean =>
  inTripOrder(stops, direction).findLast((stop) => !stop.retired)?.id === stopId;
