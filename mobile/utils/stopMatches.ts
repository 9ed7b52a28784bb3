import { STATE_NAMES } from "@passport/core/catalogue/stateNames";
import type { Stop } from "@passport/core/wire/stops";

// Phone keyboards type curly apostrophes, and few people type the accent of "Café".
const folded = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, "");

export const stopMatches = ({ name, town, state }: Stop, search: string): boolean => {
  const words = folded(`${name} ${town} ${state} ${STATE_NAMES[state]}`);
  return folded(search)
    .split(/\s+/)
    .every((typed) => words.includes(typed));
};
