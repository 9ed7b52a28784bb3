import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { AccountClient } from "@/services/backend/accountClient";
import { type Answer, UNREACHABLE } from "@/services/backend/answer";
import { noContent } from "@/services/backend/httpClient";
import { ARCHIVE_NAME, ARCHIVE_PATH, ARCHIVE_TYPE, type ArchiveSaver } from "./archiveSaver";

const archiveFile = (): File => new File(Paths.cache, ARCHIVE_NAME);

const forget = (): void => {
  const file = archiveFile();
  if (file.exists) file.delete();
};

/** A Wi-Fi sign-in page downloads with a 200 too. */
const isZip = (file: File): boolean => {
  const handle = file.open();
  const start = handle.readBytes(2);
  handle.close();
  return String.fromCharCode(...start) === "PK";
};

/** Of a reply that is no success, expo-file-system gives only the status, in its error's message. */
const TURNED_AWAY = /response has status:? 4\d\d/;

/** The same request is turned away again, this time with the server's words. */
const askWhy = (client: AccountClient): Promise<Answer<true>> =>
  client.ask({ url: ARCHIVE_PATH, responseType: "arraybuffer", timeout: 5_000 }, noContent);

export const platformArchive: ArchiveSaver = {
  forget,
  // The archive goes straight to disk, since it can be larger than the app's memory.
  save: async ({ apiUrl, client, closed }) => {
    const headers = await client.authorization();
    if (!headers) return UNREACHABLE;
    const options = { headers, idempotent: true, signal: closed };
    const file = await File.downloadFileAsync(apiUrl + ARCHIVE_PATH, archiveFile(), options).catch(String);
    if (typeof file === "string" || closed.aborted || !isZip(file)) {
      forget();
      return typeof file === "string" && TURNED_AWAY.test(file) ? askWhy(client) : UNREACHABLE;
    }
    // Android's receiving app reads the file after this resolves, so it stays until the next export or sign-out.
    await shareAsync(file.uri, { mimeType: ARCHIVE_TYPE, UTI: "public.zip-archive" });
    return { kind: "ok", data: true };
  },
};
