import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { MultiPolygon, Polygon } from "geojson";
import simplify from "simplify-js";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { STATE_NAMES } from "@passport/core/catalogue/stateNames";
import { fromRoot } from "./fromRoot";

// The Census Bureau's outlines, to about 2 km, against which the catalogue tool checks a stop's state.
const TOLERANCE_DEGREES = 0.02;

const source = createRequire(import.meta.url).resolve("us-atlas/states-10m.json");
const atlas = JSON.parse(readFileSync(source, "utf8")) as Topology<{ states: GeometryCollection<{ name: string }> }>;
const { features } = feature(atlas, atlas.objects.states);

const mainlandOf = (name: string): number[][] => {
  const shape = features.find(({ properties }) => properties.name === name)?.geometry as Polygon | MultiPolygon;
  const rings = shape.type === "Polygon" ? shape.coordinates : shape.coordinates.flat();
  const longest = rings.reduce((most, ring) => (ring.length > most.length ? ring : most));
  const points = longest.map(([x = 0, y = 0]) => ({ x, y }));
  return simplify(points, TOLERANCE_DEGREES, true).map(({ x, y }) => [Number(x.toFixed(2)), Number(y.toFixed(2))]);
};

const outlines = Object.fromEntries(Object.entries(STATE_NAMES).map(([code, name]) => [code, mainlandOf(name)]));
writeFileSync(fromRoot("server/catalogue/checks/stateOutlines.generated.json"), `${JSON.stringify(outlines)}\n`);
