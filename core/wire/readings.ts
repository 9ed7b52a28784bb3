import { z } from "zod";
import { stopId } from "./fields";
import { position } from "./directions";

/** Roughly where a check-in was tried. It names no person, trip, device or time. */
export const reading = z.strictObject({ stopId, ...position, outcome: z.enum(["stamped", "tooFar"]) });
export type Reading = z.infer<typeof reading>;
