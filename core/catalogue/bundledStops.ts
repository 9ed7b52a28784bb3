import { stop, type Stop } from "../wire/stops";
import stops from "./stops.json" with { type: "json" };

/** Seeds a new database, and fills the passport before the phone has had any signal. */
export const BUNDLED_STOPS: Stop[] = stop.array().parse(stops);
