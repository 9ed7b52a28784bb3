import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import type Sqlite from "better-sqlite3";
import { columnOf, withSqlite } from "../../backup/withSqlite";

/** One folder for each released version, which is never edited. */
export const FIXTURES = fileURLToPath(new URL("fixtures", import.meta.url));

const definitions = (sqlite: Sqlite.Database) =>
  sqlite
    .prepare<[], { type: string; name: string; sql: string }>("select * from sqlite_schema where sql is not null")
    .all();

export const schemaOf = (file: string): string[] =>
  withSqlite(file, (sqlite) => definitions(sqlite).map(({ sql }) => sql.replace(/\s+/g, " "))).sort();

/** Triggers come after the rows, so that loading the rows does not run them. */
const dumpOf = (sqlite: Sqlite.Database): string => {
  const rowsOf = (table: string) => {
    const values = columnOf(sqlite, `select name from pragma_table_info('${table}')`).map((name) => `quote("${name}")`);
    return columnOf(
      sqlite,
      `select 'insert into "${table}" values (' || ${values.join(" || ', ' || ")} || ')' from "${table}"`,
    );
  };
  const all = definitions(sqlite);
  return [
    `pragma user_version = ${sqlite.pragma("user_version", { simple: true })}`,
    "pragma foreign_keys = off",
    "begin",
    ...all.flatMap(({ type, name, sql }) => (type === "table" ? [sql, ...rowsOf(name)] : [])),
    ...all.flatMap(({ type, sql }) => (type === "table" ? [] : [sql])),
    "commit;\n",
  ].join(";\n");
};

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((path) => statSync(join(folder, path)).isFile());

const placeFor = (path: string): string => (mkdirSync(dirname(path), { recursive: true }), path);

/** Writes a data folder as text: each database as SQL, and any other file in base64. */
export const packFolder = (folder: string, fixture: string): void => {
  for (const path of filesIn(folder).filter((path) => !/-(wal|shm)$/.test(path))) {
    const [from, to] = [join(folder, path), placeFor(join(fixture, path))];
    if (/\.(sqlite|db)$/.test(path)) writeFileSync(`${to}.sql`, withSqlite(from, dumpOf));
    else writeFileSync(`${to}.base64`, `${readFileSync(from, "base64")}\n`);
  }
};

export const unpackFolder = (fixture: string, folder: string): string => {
  for (const path of filesIn(fixture)) {
    const [text, to] = [readFileSync(join(fixture, path), "utf8"), placeFor(join(folder, path.replace(/\.\w+$/, "")))];
    const isDatabase = path.endsWith(".sql");
    writeFileSync(to, isDatabase ? "" : text, "base64");
    if (isDatabase) withSqlite(to, (sqlite) => sqlite.exec(text));
  }
  return folder;
};
