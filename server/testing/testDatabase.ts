import { createDatabase } from "./postgres";

export const ON_POSTGRES = process.env.TEST_DATABASE === "postgres";

/** The address of a new, empty database when the tests run on PostgreSQL, and undefined when they run on SQLite. */
export const testDatabaseUrl = async (): Promise<string | undefined> =>
  ON_POSTGRES ? createDatabase(process.env.TEST_POSTGRES_URL!) : undefined;
