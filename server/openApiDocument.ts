import { buildApp } from "./app";
import { openAccountDatabase } from "./database/accountDatabase";
import { IN_MEMORY } from "./database/sqliteDialect";
import { describeRoutes } from "./http/openApi";
import { openServices } from "./services";
import { readSettings } from "./settings";

/** Describes every route of both halves. It builds a server in memory to ask, and touches no data. */
export const openApiDocument = async (): Promise<object> => {
  const settings = readSettings({});
  const db = await openAccountDatabase(settings, IN_MEMORY);
  const app = await buildApp(await openServices(settings, { db }), { readingsInMemory: true, prepare: describeRoutes });
  const document = app.swagger();
  await app.close();
  await db.destroy();
  return document;
};
