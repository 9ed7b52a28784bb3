// Rewrites the icons and every *.generated.json file, which are committed: npx tsx mobile/scripts/buildArt.ts
import { buildAnimations } from "./buildAnimations";
import { buildGeography } from "./buildGeography";
import { buildIcons } from "./buildIcons";
import { buildOverviewLine } from "./buildOverviewLine";
import { measureLetters } from "./measureLetters";

buildOverviewLine();
buildGeography();
buildAnimations();
void measureLetters().then(buildIcons);
