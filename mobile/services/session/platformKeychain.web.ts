import { del, get, set } from "idb-keyval";
import type { Keychain } from "./keychain";

const KEY = "session";

export const platformKeychain: Keychain = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (secret) => set(KEY, secret),
  clear: () => del(KEY),
};
