import type { RouteState } from "@passport/core/wire/stops";

const CENTRAL = "America/Chicago";

/** The zone that the highway keeps in each state. */
export const USUAL_TIME_ZONES: Record<RouteState, string> = {
  IL: CENTRAL,
  MO: CENTRAL,
  KS: CENTRAL,
  OK: CENTRAL,
  TX: CENTRAL,
  NM: "America/Denver",
  AZ: "America/Phoenix",
  CA: "America/Los_Angeles",
};

// The first use of Intl costs a server tens of megabytes, so the usual zones are known without it.
const spellings = new Map<string, string | null>(Object.values(USUAL_TIME_ZONES).map((zone) => [zone, zone]));

const lookUp = (typed: string): string | null => {
  try {
    const { timeZone } = new Intl.DateTimeFormat("en-US", { timeZone: typed }).resolvedOptions();
    return timeZone.startsWith("America/") ? timeZone : null;
  } catch {
    return null;
  }
};

/** An American zone as every phone knows it (`us/central` is `America/Chicago`), or null when it is not one. */
export const timeZoneNamed = (typed: string): string | null => {
  if (!spellings.has(typed)) spellings.set(typed, lookUp(typed));
  return spellings.get(typed) ?? null;
};
