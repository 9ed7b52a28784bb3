import { type Kysely, sql } from "kysely";

type Row = Record<string, unknown>;

/** Any database, whose tables are learnt by asking it. */
export type AnyDatabase = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 1000;

const parentsFirst = async (sqlite: AnyDatabase): Promise<string[]> => {
  const [seen, order] = [new Set<string>(), [] as string[]];
  const visit = async (table: string): Promise<void> => {
    if (seen.has(table)) return;
    seen.add(table);
    const keys = await sql<{ table: string }>`select "table" from pragma_foreign_key_list(${table})`.execute(sqlite);
    for (const key of keys.rows) await visit(key.table);
    order.push(table);
  };
  for (const { name, isView } of await sqlite.introspection.getTables()) if (!isView) await visit(name);
  return order;
};

/** Plain SQL can leave bytes in one of SQLite's text columns. No column is meant for bytes. */
const asText = (row: Row): Row => {
  for (const column in row) if (Buffer.isBuffer(row[column])) row[column] = String(row[column]);
  return row;
};

const copyRows = async (sqlite: AnyDatabase, postgres: AnyDatabase, table: string): Promise<number> => {
  const name = sql.table(table);
  // As one JSON parameter, which costs less to build and to parse than a parameter for each value.
  const insert = (rows: Row[]): Promise<unknown> =>
    sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)})`.execute(
      postgres,
    );
  let [batch, count] = [[] as Row[], 0];
  // SQLite reads the next batch while PostgreSQL stores the last.
  let storing: Promise<unknown> = Promise.resolve();
  for await (const row of sqlite.selectFrom(table).selectAll().stream()) {
    count++;
    if (batch.push(asText(row)) < ROWS_AT_ONCE) continue;
    await storing;
    storing = insert(batch);
    batch = [];
  }
  await storing;
  await insert(batch);
  return count;
};

/**
 * Makes every table in PostgreSQL a copy of SQLite's, in one transaction, and gives the number of rows.
 * `guard` runs once nothing else can write, and may throw to keep what is there.
 */
export const copyTables = async (
  sqlite: AnyDatabase,
  postgres: AnyDatabase,
  guard: (postgres: AnyDatabase) => Promise<void>,
): Promise<number> => {
  const tables = await parentsFirst(sqlite);
  return postgres.transaction().execute(async (target) => {
    // What triggers keep is copied too, so they must not run again.
    const setTriggers = async (state: "disable" | "enable"): Promise<void> => {
      for (const table of tables)
        await sql`alter table ${sql.table(table)} ${sql.raw(state)} trigger user`.execute(target);
    };
    await setTriggers("disable");
    await guard(target);
    await sql`truncate ${sql.join(tables.map((table) => sql.table(table)))}`.execute(target);
    let rows = 0;
    for (const table of tables) rows += await copyRows(sqlite, target, table);
    await setTriggers("enable");
    return rows;
  });
};
