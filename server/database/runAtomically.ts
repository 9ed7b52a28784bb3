import { CompiledQuery } from "kysely";
import { codeOf } from "../log";
import type { Database } from "./accountDatabase";
import { inTransaction } from "./inTransaction";
import { engineOf } from "./openDatabase";

const BROKEN_CONSTRAINT = /^(SQLITE_CONSTRAINT|23\d{3}$)/;

/** PostgreSQL takes writes in a WITH clause, and runs them after the main statement. */
const asOneStatement = (queries: readonly CompiledQuery[]): CompiledQuery => {
  const parameters: unknown[] = [];
  const [main, ...others] = queries.map((query) => {
    const before = parameters.length;
    parameters.push(...query.parameters);
    return query.sql.replace(/\$(\d+)/g, (_, place: string) => `$${Number(place) + before}`);
  });
  const clauses = others.map((text, index) => `write${index} as (${text})`).join(", ");
  return CompiledQuery.raw(`${clauses && `with ${clauses} `}${main}`, parameters);
};

/**
 * Commits all of the writes, or none and gives false when one breaks a constraint. It takes one round trip to
 * PostgreSQL, so no write may depend on another's result, and no two may change the same row.
 */
export const runAtomically = async (db: Database, writes: readonly CompiledQuery[]): Promise<boolean> => {
  try {
    if (engineOf(db) === "postgres") await db.executeQuery(asOneStatement(writes));
    else {
      await inTransaction(db, async (transaction) => {
        for (const write of writes) await transaction.executeQuery(write);
      });
    }
    return true;
  } catch (error) {
    if (BROKEN_CONSTRAINT.test(codeOf(error) ?? "")) return false;
    throw error;
  }
};
