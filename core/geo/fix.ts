import type { Position } from "./position";

/** One reading of the device's location. */
export interface Fix extends Position {
  accuracyM: number | null;
  /** Degrees clockwise from north, or null when the device does not know. */
  heading: number | null;
  speedMps: number | null;
  /** The provider's time, in milliseconds, which need not agree with the phone's clock. */
  timestamp: number;
  mocked: boolean;
}
