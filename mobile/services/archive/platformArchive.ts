import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { UNREACHABLE } from "@/services/backend/answer";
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

export const platformArchive: ArchiveSaver = {
  forget,
  // The archive goes straight to disk, since it can be larger than the app's memory.
  save: async ({ apiUrl, client, closed }) => {
    const headers = await client.authorization();
    if (!headers) return UNREACHABLE;
    const options = { headers, idempotent: true, signal: closed };
    const file = await File.downloadFileAsync(apiUrl + ARCHIVE_PATH, archiveFile(), options).catch(() => null);
    if (!file || closed.aborted || !isZip(file)) {
      forget();
      return UNREACHABLE;
    }
    // Android's receiving app reads the file after this resolves, so it stays until the next export or sign-out.
    await shareAsync(file.uri, { mimeType: ARCHIVE_TYPE, UTI: "public.zip-archive" });
    return { kind: "ok", data: true };
  },
};
