import { Command } from "commander";
import { buildRoads } from "../anonymous/valhalla/buildRoads";
import { roadsFolder } from "../anonymous/valhalla/roadData";
import { readSettings } from "../settings";
import { typedPath } from "./typedPath";

export const roadsCommand = new Command("roads")
  .description("build routing data from OpenStreetMap extracts")
  .argument("<files...>", ".osm.pbf or .osm files")
  .action(async (files: string[]) => {
    const { dataDir } = readSettings(process.env);
    await buildRoads(dataDir, files.map(typedPath), console.log);
    console.log(`Routing data is ready in ${roadsFolder(dataDir)}. A running server uses it at once.`);
  });
