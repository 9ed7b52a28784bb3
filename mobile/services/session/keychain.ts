/** Holds one secret. A read can throw while the phone is locked, which says nothing about the secret. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
