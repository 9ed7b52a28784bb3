import { createCatalogueReader, type ReadCatalogue } from "./catalogue/catalogue";
import { type Database, openAccountDatabase } from "./database/accountDatabase";
import type { FileStore } from "./files/fileStore";
import { openFileStore } from "./files/openFileStore";
import { type Log, standardLog } from "./log";
import { createMailer, type Mailer } from "./mail/mailer";
import type { Settings } from "./settings";

/** All that the account half reaches outside itself. */
export interface Services {
  settings: Settings;
  db: Database;
  files: FileStore;
  mail: Mailer;
  log: Log;
  /** Milliseconds since 1970. */
  now: () => number;
  readCatalogue: ReadCatalogue;
}

/** Opens what the settings name, except for the parts that are given. The caller ends with `db.destroy()`. */
export const openServices = async (settings: Settings, given: Partial<Services> = {}): Promise<Services> => ({
  settings,
  mail: given.mail ?? createMailer(settings),
  files: given.files ?? openFileStore(settings),
  log: given.log ?? standardLog,
  now: given.now ?? Date.now,
  readCatalogue: createCatalogueReader(),
  db: given.db ?? (await openAccountDatabase(settings)),
});
