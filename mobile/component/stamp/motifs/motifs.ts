import { BRIDGES } from "./bridges";
import { BUILDINGS } from "./buildings";
import { CREATURES } from "./creatures";
import { FOOD } from "./food";
import { KEEPSAKES } from "./keepsakes";
import { LANDSCAPES } from "./landscapes";
import { MOTORING } from "./motoring";
import { SIGNS } from "./signs";
import { TOWERS } from "./towers";

/** Each motif fills a box 100 wide and 80 high, with its ground at 76. */
export const MOTIFS = {
  ...BRIDGES,
  ...BUILDINGS,
  ...CREATURES,
  ...FOOD,
  ...KEEPSAKES,
  ...LANDSCAPES,
  ...MOTORING,
  ...SIGNS,
  ...TOWERS,
};
