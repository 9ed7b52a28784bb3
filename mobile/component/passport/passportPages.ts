import type { ItineraryStop } from "@passport/core/trips/itinerary";
import { progressOf, type Progress } from "@passport/core/trips/progress";
import type { RouteState } from "@passport/core/wire/stops";

export type PassportItem =
  | { kind: "state"; key: string; state: RouteState; progress: Progress }
  | { kind: "stop"; key: string; entry: ItineraryStop };

/** The stops in trip order, with a heading wherever the road enters a state. */
export const passportPages = (itinerary: readonly ItineraryStop[]): PassportItem[] =>
  itinerary.flatMap((entry, index): PassportItem[] => {
    const { id, state } = entry.stop;
    const cell = { kind: "stop", key: id, entry } as const;
    if (itinerary[index - 1]?.stop.state === state) return [cell];
    const progress = progressOf(itinerary.filter(({ stop }) => stop.state === state));
    return [{ kind: "state", key: `before ${id}`, state, progress }, cell];
  });
