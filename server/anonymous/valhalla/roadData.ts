import { createRequire } from "node:module";
import { join } from "node:path";

export const roadsFolder = (dataDir: string): string => join(dataDir, "roads");

/** Valhalla's configuration for the data in use. A new build goes live by replacing this one file. */
export const liveConfigFile = (dataDir: string): string => join(roadsFolder(dataDir), "valhalla.json");

export interface ValhallaConfig {
  logging: object;
  /** In the live file, `tile_dir` is relative to the roads folder, so that DATA_DIR can move. */
  mjolnir: { tile_dir: string };
}

/** The engine package's entry file, or null where that optional dependency is not installed. */
export const enginePackage = (): string | null => {
  try {
    return createRequire(import.meta.url).resolve("@valhallajs/valhallajs");
  } catch {
    return null;
  }
};
