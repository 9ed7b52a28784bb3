import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** True when a test must be skipped. CI installs everything, so there a missing part is a failure. */
export const lacks = (name: string, present: unknown): boolean => {
  if (present) return false;
  if (process.env.CI) throw new Error(`${name} is missing, and CI skips nothing.`);
  console.warn(`Skipping the tests that need ${name}, which is missing.`);
  return true;
};

const OUTSIDE_DATA = fileURLToPath(new URL("../../../shared/data", import.meta.url));

/** Road extracts and recordings that others made, which are kept beside the checkout and never in it. */
export const outsideData = (...path: string[]): string => join(OUTSIDE_DATA, ...path);

export const lacksOutsideData = (): boolean => lacks("the outside data in ../shared/data", existsSync(OUTSIDE_DATA));
