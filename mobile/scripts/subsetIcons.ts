/// <reference types="node" />
// Writes the icon font and its table of names into the given folder, with only the icons that the app draws.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import subsetFont from "subset-font";
import { ICON_NAMES } from "../theme/iconNames";

const FONT = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";

const subsetInto = async (folder: string): Promise<void> => {
  const used = Object.fromEntries(ICON_NAMES.map((name) => [name, glyphs[name]]));
  const whole = readFileSync(createRequire(import.meta.url).resolve(FONT));
  const font = await subsetFont(whole, String.fromCodePoint(...Object.values(used)));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "MaterialCommunityIcons.ttf"), font);
  writeFileSync(join(folder, "MaterialCommunityIcons.json"), JSON.stringify(used));
};

void subsetInto(process.argv[2] ?? ".");
