import { sql } from "kysely";
import type { Database } from "../database/accountDatabase";

// Asking for the tables costs more than reading them, and some tests read them hundreds of times.
const tableNames = new WeakMap<Database, string[]>();

/** Every row of every table as JSON text, by table, in a fixed order. */
export const databaseRows = async (db: Database, leaveOut: string[] = []): Promise<Record<string, string[]>> => {
  if (!tableNames.has(db))
    tableNames.set(
      db,
      (await db.introspection.getTables()).map(({ name }) => name),
    );
  const read = async (name: string) => {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    return [name, rows.map((row) => JSON.stringify(row)).sort()];
  };
  return Object.fromEntries(
    await Promise.all(
      tableNames
        .get(db)!
        .filter((name) => !leaveOut.includes(name))
        .map(read),
    ),
  );
};
