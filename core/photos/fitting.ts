import { PHOTO_LONG_EDGE, THUMBNAIL_SHORT_EDGE } from "../wire/photos";

export interface PixelSize {
  width: number;
  height: number;
}

const shrunk = ({ width, height }: PixelSize, scale: number): PixelSize => {
  const side = (pixels: number): number => Math.max(1, Math.round(pixels * Math.min(1, scale)));
  return { width: side(width), height: side(height) };
};

export const photoSize = (size: PixelSize): PixelSize =>
  shrunk(size, PHOTO_LONG_EDGE / Math.max(size.width, size.height));

/** Sharp enough to fill a square tile, unless it is a panorama, which would then be as heavy as a photo. */
export const thumbnailSize = (size: PixelSize): PixelSize => {
  const [short, long] = [Math.min(size.width, size.height), Math.max(size.width, size.height)];
  return shrunk(size, Math.min(THUMBNAIL_SHORT_EDGE / short, (3 * THUMBNAIL_SHORT_EDGE) / long));
};
