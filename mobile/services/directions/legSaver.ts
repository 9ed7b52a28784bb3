import { type Leg, legMiles } from "@passport/core/guidance/ahead";
import type { RouteStyle } from "@passport/core/wire/directions";
import type { Directions } from "./directions";
import type { SavedRoutes } from "./savedRoutes";

export interface LegSaver {
  /** Saves those that are missing, nearest first and one at a time. A new call takes over from the last. */
  save(legs: readonly Leg[], style: RouteStyle): Promise<void>;
  stop(): void;
}

/** The miles beyond the target that can be driven on saved routes without a break. */
export const savedMiles = (saved: SavedRoutes, legs: readonly Leg[], style: RouteStyle): number => {
  const firstMissing = legs.findIndex(({ from, to }) => !saved.has(from, to, style));
  return legs.slice(0, firstMissing < 0 ? legs.length : firstMissing).reduce((sum, leg) => sum + legMiles(leg), 0);
};

export const legSaver = (live: Directions, saved: SavedRoutes, onSaved: () => void): LegSaver => {
  const withoutRoute = new Set<string>();
  let latestRun = 0;
  return {
    save: async (legs, style) => {
      const run = ++latestRun;
      for (const { from, to } of legs) {
        const name = `${from.id} ${to.id}`;
        if (saved.has(from, to, style) || withoutRoute.has(name)) continue;
        const answer = await live.route(from, to, style);
        if (run !== latestRun || answer.kind === "unavailable") return;
        if (answer.kind === "route") await saved.keep(from, to, style, answer.track.route);
        else withoutRoute.add(name);
        if (run !== latestRun) return;
        onSaved();
      }
    },
    stop: () => void latestRun++,
  };
};
