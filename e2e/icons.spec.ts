import { readFileSync } from "node:fs";
import { fromRoot } from "../scripts/fromRoot";
import { expect, test } from "./support/test";

const library = (file: string) =>
  readFileSync(fromRoot(`node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`));

test("the app's font draws each of its icons as the whole font does, and no other", async ({ phone }) => {
  const glyphs = JSON.parse(library("glyphmaps/MaterialCommunityIcons.json").toString());
  const bundled = JSON.parse(readFileSync(fromRoot("mobile/dist/icons/MaterialCommunityIcons.json"), "utf8"));
  const icons = [...Object.keys(bundled), "penguin"].map((name) => [name, String.fromCodePoint(glyphs[name])] as const);
  const wholeFont = library("Fonts/MaterialCommunityIcons.ttf").toString("base64");
  await phone.beginTrip();
  const differing = await phone.page.evaluate(
    async ({ icons, wholeFont }) => {
      const bytes = Uint8Array.from(atob(wholeFont), (letter) => letter.charCodeAt(0));
      document.fonts.add(await new FontFace("whole", bytes).load());
      const drawn = (glyph: string, family: string) => {
        const pen = Object.assign(document.createElement("canvas"), { width: 64, height: 64 }).getContext("2d")!;
        pen.font = `48px ${family}`;
        pen.fillText(glyph, 8, 48);
        return pen.canvas.toDataURL();
      };
      return icons.filter(([, glyph]) => drawn(glyph, "material-community") !== drawn(glyph, "whole"));
    },
    { icons, wholeFont },
  );
  expect(bundled).toHaveProperty("chevron-left");
  expect(differing.map(([name]) => name)).toEqual(["penguin"]);
});
