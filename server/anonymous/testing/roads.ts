import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { lacks, lacksOutsideData, outsideData } from "../../testing/needs";
import { buildRoads } from "../valhalla/buildRoads";
import { enginePackage, roadsFolder } from "../valhalla/roadData";

const CACHE = fileURLToPath(new URL("../../../.cache/roads", import.meta.url));
const BUILDER = fileURLToPath(new URL("../valhalla/buildRoads.ts", import.meta.url));

const EXTRACTS = {
  /** Real streets round the first three stops and the last two. */
  streets: ["chicago-loop.osm.pbf", "santa-monica.osm.pbf"],
  /** The whole route as one made-up two-way road. */
  wholeLine: ["route66-line-SYNTHETIC.osm.pbf"],
};
type RoadSet = keyof typeof EXTRACTS;

export const lacksValhalla = () => lacks("the Valhalla engine", enginePackage());
export const lacksRoads = () => lacksValhalla() || lacksOutsideData();

/** A shared DATA_DIR that holds only routing data, built once. Read it; never write to it. */
export const cachedRoads = async (set: RoadSet = "streets") => {
  const files = EXTRACTS[set].map((name) => outsideData("roads", name));
  const hash = createHash("sha256");
  for (const file of [...files, BUILDER]) hash.update(await readFile(file));
  const dataDir = join(CACHE, hash.digest("hex").slice(0, 16));
  if (existsSync(dataDir)) return dataDir;
  await mkdir(CACHE, { recursive: true });
  const fresh = await mkdtemp(join(CACHE, "fresh-"));
  await buildRoads(fresh, files, () => undefined);
  // Another test file may have finished the same build first.
  await rename(fresh, dataDir).catch(() => rm(fresh, { recursive: true }));
  return dataDir;
};

/** Gives a server's DATA_DIR routing data. The server may already be running. */
export const installRoads = async (dataDir: string, set: RoadSet = "streets") =>
  cp(roadsFolder(await cachedRoads(set)), roadsFolder(dataDir), { recursive: true });
