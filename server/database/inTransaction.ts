import DataLoader from "dataloader";
import { CompiledQuery } from "kysely";
import { Outage } from "../http/errors";
import type { Database } from "./accountDatabase";
import { engineOf } from "./openDatabase";

/** It may wait for nothing but its own queries. */
type Work<Result = unknown> = (transaction: Database) => Promise<Result>;

const command = (transaction: Database, text: string): Promise<unknown> =>
  transaction.executeQuery(CompiledQuery.raw(text));

/** Gives the work's result, or the error for which it was undone. */
const inSavepoint = async (transaction: Database, work: Work): Promise<unknown> => {
  await command(transaction, "savepoint work");
  const outcome = await work(transaction).catch(async (error: unknown) => {
    // A full or failing disk may have undone the others' work too.
    if (error instanceof Outage || !(error instanceof Error)) throw error;
    await command(transaction, "rollback to work");
    return error;
  });
  await command(transaction, "release work");
  return outcome;
};

const commitTogether = (db: Database, works: readonly Work[]): Promise<unknown[]> =>
  db.transaction().execute(async (transaction) => {
    const outcomes: unknown[] = [];
    for (const work of works) outcomes.push(await inSavepoint(transaction, work));
    return outcomes;
  });

const waitingWork = new WeakMap<Database, DataLoader<Work, unknown>>();

/**
 * Resolves once the work is committed and on disk. SQLite's sync holds up the whole process, so there the writes that
 * arrive together share one commit, as they do inside PostgreSQL. Each still succeeds or fails alone.
 */
export const inTransaction = <Result>(db: Database, work: Work<Result>): Promise<Result> => {
  if (engineOf(db) === "postgres") return db.transaction().execute(work);
  const waiting =
    waitingWork.get(db) ??
    new DataLoader((works: readonly Work[]) => commitTogether(db, works), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
  waitingWork.set(db, waiting);
  return waiting.load(work) as Promise<Result>;
};
