import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { Platform } from "react-native";
import { PLACES_FILE } from "./schemas";

/**
 * iOS backs up the default folder, where a backup would put the traveller's positions beside the account. It leaves out
 * the cache folder, and purges that only when space is short and the app is closed, which these records can bear.
 */
export const openSqlite = async (name: string): Promise<SQLiteDatabase> => {
  if (name !== PLACES_FILE || Platform.OS !== "ios") return openDatabaseAsync(name);
  const backedUp = new Directory(Paths.document, "SQLite");
  for (const file of [new File(backedUp, `${name}-journal`), new File(backedUp, name)]) {
    if (file.exists) await file.move(Paths.cache, { overwrite: true });
  }
  return openDatabaseAsync(name, {}, Paths.cache.uri);
};
