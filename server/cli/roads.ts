import { resolve } from "node:path";
import { Command } from "commander";
import { buildRoads } from "../anonymous/valhalla/buildRoads";
import { roadsFolder } from "../anonymous/valhalla/roadData";
import { readSettings } from "../settings";

export const roadsCommand = new Command("roads")
  .description("build routing data from OpenStreetMap extracts")
  .argument("<files...>", ".osm.pbf or .osm files")
  .action(async (files: string[]) => {
    const { dataDir } = readSettings(process.env);
    // npm runs a script in the project's root, and names the folder that it was typed in.
    const typedIn = process.env.npm_lifecycle_event === "roads" ? (process.env.INIT_CWD ?? "") : "";
    await buildRoads(
      dataDir,
      files.map((file) => resolve(typedIn, file)),
      console.log,
    );
    console.log(`Routing data is ready in ${roadsFolder(dataDir)}. A running server uses it at once.`);
  });
