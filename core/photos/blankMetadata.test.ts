import sharp from "sharp";
import { expect, test } from "vitest";
import * as pictures from "../../server/account/photos/testing/pictures";
import { blankMetadata } from "./blankMetadata";
import { jpegLayout, type JpegLayout, withoutMetadata } from "./jpeg";

const clean = await pictures.noiseJpeg(1);
const blanked = (file: Buffer, orientation = 1) =>
  Buffer.from(blankMetadata(file, jpegLayout(file) as JpegLayout, orientation));
const pixelsOf = (file: Buffer) => sharp(file, { failOn: "warning" }).raw().toBuffer();

test("a geotagged file keeps its length and its picture, and loses all else", async () => {
  const tagged = await pictures.geotagged(clean);
  const file = blanked(tagged);
  expect([file.length, file.includes("SECRET")]).toEqual([tagged.length, false]);
  expect((await sharp(file).metadata()).exif).toHaveLength(32);
  expect(Buffer.from(withoutMetadata(file, jpegLayout(file) as JpegLayout)).equals(clean)).toBe(true);
  expect((await pixelsOf(file)).equals(await pixelsOf(clean))).toBe(true);
});

test.each(pictures.ORIENTATIONS)("orientation %i still turns the picture upright", async (orientation) => {
  const file = blanked(await pictures.turnedJpeg(orientation), orientation);
  expect(await pictures.cornersOf(await sharp(file).autoOrient().toBuffer())).toEqual(pictures.UPRIGHT_CORNERS);
});

test.each([0, 31, 32, 33, 35, 36, 65_569, 65_570, 65_572, 65_573, 200_000])(
  "%i bytes of metadata leave a file that a strict decoder reads",
  async (size) => {
    const segments = [];
    for (let left = size; left >= 0; left -= 60_004)
      segments.push(pictures.segment(0xe5, "S".repeat(Math.min(left, 60_000))));
    const file = blanked(Buffer.concat([clean.subarray(0, 2), ...segments, clean.subarray(2)]));
    expect(file.includes("SSSS")).toBe(false);
    expect((await pixelsOf(file)).equals(await pixelsOf(clean))).toBe(true);
  },
);
