import { z } from "zod";
import { instant, recordId, stopId } from "./fields";

export const newVisit = z.strictObject({
  id: recordId,
  tripId: recordId,
  stopId,
  checkedInAt: instant,
  distanceM: z.number().nonnegative(),
  accuracyM: z.number(),
  /** The fix's age at the tap, so that a visit can sync any time later. */
  fixAgeMs: z.number().nonnegative(),
});
export type NewVisit = z.infer<typeof newVisit>;

export const visit = z.object({ ...newVisit.shape, userId: recordId, verified: z.boolean() });
export type Visit = z.infer<typeof visit>;
