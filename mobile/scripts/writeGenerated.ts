/// <reference types="node" />
import { writeFileSync } from "node:fs";
import { fromRoot } from "../../scripts/fromRoot";

export const writeGenerated = (name: string, value: unknown): void => {
  writeFileSync(fromRoot(`${name}.generated.json`), `${JSON.stringify(value)}\n`);
};
