import type { Maneuver } from "@passport/core/wire/directions";
import type { IconName } from "@/component/common/Icon";

export const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: "car",
  straight: "arrow-up",
  slightLeft: "arrow-top-left",
  left: "arrow-left-top",
  sharpLeft: "arrow-bottom-left",
  slightRight: "arrow-top-right",
  right: "arrow-right-top",
  sharpRight: "arrow-bottom-right",
  uTurn: "arrow-u-down-left",
  keepLeft: "arrow-top-left",
  keepRight: "arrow-top-right",
  merge: "call-merge",
  roundabout: "rotate-left",
  arrive: "flag-checkered",
};
