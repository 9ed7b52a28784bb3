import type { ItineraryStop } from "@passport/core/trips/itinerary";
import type { MapPin } from "./mapProps";

export const pinsOf = (itinerary: readonly ItineraryStop[], targetId: string | null): MapPin[] =>
  itinerary.map(({ stop, state }) => ({
    stop,
    state: stop.id === targetId ? "target" : state === "visited" ? "stamped" : state,
  }));
