import { z } from "zod";
import { instant } from "./fields";
import { ROUTE_STATES } from "./stops";

const badge = z.object({
  id: z.string(),
  name: z.string(),
  criteria: z.enum(["firstStamp", "stampsN", "stateComplete", "routeComplete", "photosN"]),
  threshold: z.int(),
  state: z.enum(ROUTE_STATES).nullable(),
});
export type Badge = z.infer<typeof badge>;

export const badgeStanding = badge.extend({ earnedAt: instant.nullable() });
export type BadgeStanding = z.infer<typeof badgeStanding>;

export const userBadge = z.object({ badgeId: z.string(), earnedAt: instant });
export type UserBadge = z.infer<typeof userBadge>;
