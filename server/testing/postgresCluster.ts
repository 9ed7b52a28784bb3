import type { TestProject } from "vitest/node";
import { lacks } from "./needs";
import { postgresPrograms, startPostgres } from "./postgres";

/** Vitest's global setup for the tests that run again on PostgreSQL. */
export default async (project: TestProject) => {
  if (lacks("PostgreSQL", postgresPrograms())) {
    project.config.testNamePattern = /(?!)/;
    return undefined;
  }
  const { url, stop } = await startPostgres();
  project.config.env.TEST_POSTGRES_URL = url;
  return stop;
};
