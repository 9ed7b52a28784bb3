import * as imported from "@googlemaps/polyline-codec";
import type { Position } from "../geo/position";

// Bundlers get the package's named exports. Node gets its UMD build, which has only a default one.
const codec = (imported as { default?: typeof imported }).default ?? imported;

const DECIMALS = 6;

export const decodeLine = (polyline: string): Position[] =>
  codec.decode(polyline, DECIMALS).map(([lat, lng]) => ({ lat, lng }));

export const encodeLine = (line: Position[]): string => codec.encode(line, DECIMALS);
