import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { SqlFiles } from "./sqlFiles";

export const expoSqlFiles: SqlFiles = {
  open: async (name) => {
    const database = await openDatabaseAsync(name);
    return {
      exec: (sql) => database.execAsync(sql),
      run: (sql, parameter) => database.runAsync(sql, parameter),
      all: (sql) => database.getAllAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  remove: deleteDatabaseAsync,
};
