/// <reference types="node" />
import { writeFileSync } from "node:fs";
import { join } from "node:path";

/** A path from the root of the repository. */
export const fromRoot = (path: string): string => join(__dirname, "../..", path);

export const writeGenerated = (name: string, value: unknown): void => {
  writeFileSync(fromRoot(`${name}.generated.json`), `${JSON.stringify(value)}\n`);
};
