import { Command } from "commander";
import { pinsReport } from "../anonymous/readings/pinsReport";
import { openReadingsDatabase, readingsDatabaseFile } from "../anonymous/readings/readingsDatabase";
import { fetchedCatalogue, type PublicCatalogue } from "../anonymous/publicCatalogue";
import { createCatalogueReader } from "../catalogue/catalogue";
import { openAccountDatabase } from "../database/accountDatabase";
import { readSettings, type Settings } from "../settings";
import { StartError } from "../startError";

/** On the anonymous half's own host there is no account database to read the stops from. */
const readStops = async (settings: Settings): ReturnType<PublicCatalogue["stops"]> => {
  if (settings.catalogueUrl) {
    const catalogue = fetchedCatalogue(settings.catalogueUrl);
    await catalogue.refresh().catch(() => Promise.reject(new StartError("No stops could be read at CATALOGUE_URL.")));
    return catalogue.stops();
  }
  const db = await openAccountDatabase(settings);
  return (await createCatalogueReader()(db).finally(() => db.destroy())).stops;
};

export const pinsCommand = new Command("pins")
  .description("list the stops where refused check-ins gather in one place")
  .action(async () => {
    const settings = readSettings(process.env);
    if (settings.anonymousUrl && !settings.catalogueUrl && !settings.readingsDatabaseUrl) {
      throw new StartError("The readings are kept at ANONYMOUS_URL. Run this command on that host.");
    }
    const stops = await readStops(settings);
    console.error(
      `Database: ${settings.readingsDatabaseUrl ? "READINGS_DATABASE_URL" : readingsDatabaseFile(settings)}`,
    );
    const db = await openReadingsDatabase(settings);
    console.log(await pinsReport(db, stops, Date.now()).finally(() => db.destroy()));
  });
