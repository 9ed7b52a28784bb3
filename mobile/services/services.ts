import { Mutex } from "async-mutex";
import type { AccountClient } from "./backend/accountClient";
import { type Ask, httpClient } from "./backend/httpClient";
import { type Databases, databasesOn } from "./cache/database";
import type { Ledger } from "./cache/ledger";
import { PLACES_FILE } from "./cache/schemas";
import { openShelf, type Shelf } from "./cache/shelf";
import type { Device } from "./device/device";
import type { SyncLoop } from "./sync/syncLoop";

/** The signed-in account. A new sign-in makes a new one, so work that holds an old one can touch no other account. */
export interface OpenAccount {
  userId: string;
  client: AccountClient;
  ledger: Ledger;
  sync: SyncLoop;
  /** Aborts when the account closes. */
  closed: AbortSignal;
  stop(): void;
}

export interface Services {
  device: Device;
  databases: Databases;
  /** The API without a token: sign-in and the catalogue. */
  askPublic: Ask;
  /** Settings and the catalogue. No position of the traveller's goes here. */
  preferences: Shelf;
  /** All that holds the traveller's coordinates, and nothing that names an account. Emptied at sign-out. */
  places: Shelf;
  account: OpenAccount | null;
  /** Accounts open and close one at a time. */
  sessionTurn: Mutex;
}

export const openServices = async (device: Device): Promise<Services> => {
  const databases = databasesOn(device.sqlFiles);
  return {
    device,
    databases,
    askPublic: httpClient(device.apiUrl, device),
    preferences: await openShelf(databases, "preferences.db"),
    places: await openShelf(databases, PLACES_FILE),
    account: null,
    sessionTurn: new Mutex(),
  };
};
