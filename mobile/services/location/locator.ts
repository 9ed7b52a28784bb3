import type { Fix } from "@passport/core/geo/fix";
import type { Unsubscribe } from "@/services/device/device";

/** "approximate" is a grant that can never pass a check-in; "off" is the phone's own location switch. */
export type LocationAccess = "unasked" | "denied" | "off" | "approximate" | "whileUsing" | "always";

export const givesFixes = (access: LocationAccess | null): boolean =>
  access === "approximate" || access === "whileUsing" || access === "always";

export interface Locator {
  access(): Promise<LocationAccess>;
  askWhileUsing(): Promise<void>;
  /** Null where the platform has no background location. */
  askAlways: (() => Promise<void>) | null;
  /** Opens the system page that changes this state. Null where an app cannot, as in a browser. */
  openSettings: ((access: LocationAccess) => Promise<void>) | null;
  /** High accuracy, every fix. `onTrouble` means that access may have changed. */
  watch(onFix: (fix: Fix) => void, onTrouble: () => void): Unsubscribe;
  acceptsMocked: boolean;
}

interface PlatformReading {
  coords: { latitude: number; longitude: number } & Record<"accuracy" | "heading" | "speed", number | null>;
  timestamp: number;
  mocked?: boolean;
}

// iOS reports an unknown heading or speed as -1, and browsers as NaN.
const known = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

export const fixFrom = ({ coords, timestamp, mocked = false }: PlatformReading): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  heading: known(coords.heading),
  speedMps: known(coords.speed),
  timestamp,
  mocked,
});
