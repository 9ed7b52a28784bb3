import { join } from "node:path";

/** A path from the root of the checkout. */
export const fromRoot = (...path: string[]): string => join(import.meta.dirname, "..", ...path);
