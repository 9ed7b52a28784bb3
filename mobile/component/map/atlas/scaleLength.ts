import { METRES_PER_FOOT, METRES_PER_MILE } from "@passport/core/geo/distanceText";
import type { Units } from "@passport/core/wire/account";

const LONGEST_POINTS = 96;
const MEASURES = {
  mi: { long: ["mi", METRES_PER_MILE], short: ["ft", METRES_PER_FOOT] },
  km: { long: ["km", 1000], short: ["m", 1] },
} as const;

/** The longest round distance that a scale bar has room for. */
export const scaleLength = (metresPerPoint: number, units: Units): { text: string; points: number } => {
  const most = metresPerPoint * LONGEST_POINTS;
  const { long, short } = MEASURES[units];
  const [unit, metres] = most >= long[1] ? long : short;
  const power = 10 ** Math.floor(Math.log10(most / metres));
  const amount = power * ([5, 2].find((digit) => digit * power * metres <= most) ?? 1);
  return { text: `${amount.toLocaleString("en-US")} ${unit}`, points: (amount * metres) / metresPerPoint };
};
