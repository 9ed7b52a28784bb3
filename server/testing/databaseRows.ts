import { sql } from "kysely";
import type { Database } from "../database/accountDatabase";

/** Every row of every table as JSON text, by table, in a fixed order. */
export const databaseRows = async (db: Database, leaveOut: string[] = []): Promise<Record<string, string[]>> => {
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (leaveOut.includes(name)) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    rowsByTable[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return rowsByTable;
};
