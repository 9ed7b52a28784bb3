import { readFile, stat } from "node:fs/promises";
import { codeOf } from "../log";
import { StartError } from "../startError";

const REASONS: Record<string, string> = {
  ENOENT: "there is no such file",
  EISDIR: "it is a folder",
  EACCES: "permission is denied",
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, "CSV UTF-8")',
};

export const readTextFile = async (path: string, mostMb: number): Promise<string> => {
  try {
    if ((await stat(path)).size > mostMb * 1024 * 1024) throw new Error(`it is larger than ${mostMb} MB`);
    return new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
  } catch (error) {
    throw new StartError(`Cannot read ${path}: ${REASONS[codeOf(error) ?? ""] ?? (error as Error).message}.`);
  }
};
