import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { claiming, geotagged, noise, noiseJpeg, segment } from "../../server/account/photos/testing/pictures";
import { jpegLayout, scanJpeg, withoutMetadata, type JpegLayout } from "./jpeg";

const clean = await noiseJpeg(1);
const tagged = await geotagged(clean);
const stripped = (file: Buffer) => Buffer.from(withoutMetadata(file, jpegLayout(file) as JpegLayout));

describe("reading a JPEG's layout", () => {
  test.each([
    ["baseline", () => noise(2, 70, 30).jpeg()],
    ["progressive", () => noise(2, 70, 30).jpeg({ progressive: true })],
    ["grey", () => noise(2, 70, 30).toColourspace("b-w").jpeg()],
    ["CMYK", () => noise(2, 70, 30).toColourspace("cmyk").jpeg()],
    ["wide-gamut", () => noise(2, 70, 30).withIccProfile("p3").jpeg()],
  ])("finds a %s file clean, and its size", async (_kind, make) => {
    const file = await make().toBuffer();
    expect(jpegLayout(file)).toEqual({ width: 70, height: 30, kept: [[0, file.length]], isClean: true });
  });

  test("takes every kind of metadata out of a geotagged file, and leaves the picture's bytes as they were", async () => {
    expect((await sharp(tagged).metadata()).exif).toBeDefined();
    expect(jpegLayout(tagged)).toMatchObject({ width: 64, height: 48, isClean: false });
    expect(stripped(tagged).equals(clean)).toBe(true);
  });

  test("drops stray bytes between segments, which decoders forgive", () => {
    const stray = [clean.subarray(0, 2), segment(0xfe, "x"), Buffer.from("\0\0stray"), clean.subarray(2)];
    expect(stripped(Buffer.concat(stray)).equals(clean)).toBe(true);
  });

  test("gives the same answer however the bytes are cut up", () => {
    const answersAlike = (sizes: number[]) => {
      const scanner = scanJpeg();
      for (let [at, turn] = [0, 0]; at < tagged.length; turn++) {
        scanner.push(tagged.subarray(at, (at += sizes[turn % sizes.length]!)));
      }
      expect(scanner.finish()).toEqual(jpegLayout(tagged));
    };
    const sizes = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1 });
    fc.assert(fc.property(sizes, answersAlike), { seed: 66, examples: [[[1]], [[2]], [[3]]] });
  });

  test("refuses a file that is cut off at any byte", () => {
    const answers = new Set([...clean.keys()].map((end) => jpegLayout(clean.subarray(0, end))));
    expect(answers).toEqual(new Set(["notJpeg", "cutShort"]));
  });

  test("refuses other formats at their first bytes", async () => {
    const others = [noise(3, 9, 9).png(), noise(3, 9, 9).webp(), noise(3, 9, 9).gif()].map((made) => made.toBuffer());
    for (const file of [...(await Promise.all(others)), Buffer.from("<svg/>")]) {
      expect(scanJpeg().push(file.subarray(0, 3))).toBe("notJpeg");
    }
  });

  test("refuses anything else that merely starts and ends like a JPEG", () => {
    const refused = (filling: Uint8Array) =>
      jpegLayout(Buffer.from([0xff, 0xd8, 0xff, ...filling, 0xff, 0xd9])) === "notJpeg";
    fc.assert(fc.property(fc.uint8Array({ maxLength: 2_000, size: "max" }), refused), { seed: 66 });
  });

  test("refuses a pixel bomb from its header, and a file of endless scans", () => {
    expect(scanJpeg().push(claiming(clean, 60_000, 60_000).subarray(0, 400))).toBe("tooManyPixels");
    expect(jpegLayout(claiming(clean, 8_064, 6_048))).toMatchObject({ width: 8_064 });
    const scan = clean.subarray(clean.indexOf(Buffer.from([0xff, 0xda])), -2);
    const endless = Buffer.concat([clean.subarray(0, -2), ...Array(100).fill(scan), clean.subarray(-2)]);
    expect(jpegLayout(endless)).toBe("tooManyPixels");
  });
});
