/** Step n takes a file from version n to n + 1. A released step is never edited. */
export type Migrations = readonly string[];

const createTables = (...names: string[]): string =>
  names.map((name) => `CREATE TABLE ${name} (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`).join("\n");

/** `confirmed` is what the server has sent, and `local` the records that the outbox adds or changes. */
export type AccountTable = "confirmed" | "local" | "outbox" | "notes";
export const ACCOUNT_MIGRATIONS: Migrations = [createTables("confirmed", "local", "outbox", "notes")];

export const SHELF_MIGRATIONS: Migrations = [createTables("items")];

/** The one file that holds the traveller's coordinates. */
export const PLACES_FILE = "places.db";
