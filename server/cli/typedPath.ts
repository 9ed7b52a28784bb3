import { resolve } from "node:path";

/** npm runs this project's scripts in its root, and names the folder that the command was typed in. */
export const typedPath = (path: string): string =>
  resolve((process.env.npm_package_name === "route-stamp-passport" && process.env.INIT_CWD) || "", path);
