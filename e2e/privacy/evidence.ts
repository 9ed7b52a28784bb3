import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { buffer } from "node:stream/consumers";
import type { BrowserContext, Page } from "@playwright/test";
import pg from "pg";
import type { FileStore } from "../../server/files/fileStore";

/** Raw bytes, one character each. */
export interface Exhibit {
  name: string;
  bytes: string;
}

/** Every request that the profile makes, from any page or worker, with all of its headers. */
export const recordRequests = (context: BrowserContext) => {
  const recorded: Promise<Exhibit & { origin: string }>[] = [];
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (["blob:", "data:"].includes(url.protocol)) return;
    // A request that a navigation cut short never reports the headers that the network added.
    const lateness = new Promise((resolve) => setTimeout(resolve, 2000, request.headers()));
    const allHeaders = Promise.race([request.allHeaders().catch(() => request.headers()), lateness]);
    const body = request.postDataBuffer()?.toString("latin1");
    recorded.push(
      allHeaders.then((headers) => ({
        name: `${request.method()} ${url.pathname}`,
        origin: url.origin,
        bytes: [decodeURIComponent(url.search), JSON.stringify(headers), body].join("\n"),
      })),
    );
  });
  return () => Promise.all(recorded);
};

export const filesIn = async (folder: string): Promise<Exhibit[]> => {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(
    paths.map(async (path) => ({ name: relative(folder, path), bytes: await readFile(path, "latin1") })),
  );
};

/** Every object in a bucket, with its key, which the store's operator can read too. */
export const objectsIn = async (bucket: FileStore): Promise<Exhibit[]> => {
  const exhibits = [];
  for await (const { key } of bucket.list("")) {
    const file = await bucket.open(key);
    if (file) exhibits.push({ name: key, bytes: `${key}\n${(await buffer(file.bytes)).toString("latin1")}` });
  }
  return exhibits;
};

/** Every row of every table, found through the database's own list of them. */
export const rowsAt = async (url: string): Promise<Exhibit[]> => {
  const client = new pg.Client(url);
  await client.connect();
  const tables = await client.query(`select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`);
  const exhibits = [];
  for (const { name } of tables.rows) {
    const { rows } = await client.query(`select to_jsonb(t)::text as row from ${name} t`);
    exhibits.push({ name, bytes: rows.map(({ row }) => row).join("\n") });
  }
  await client.end();
  return exhibits;
};

/** All that the browser keeps for the app: its SQLite files, IndexedDB and web storage. */
export const storedOnPhone = (page: Page): Promise<Exhibit[]> =>
  page.evaluate(async () => {
    const bytesOf = async (value: unknown): Promise<string> => {
      if (value instanceof Blob) return bytesOf(await value.arrayBuffer());
      if (value instanceof ArrayBuffer) return bytesOf(new Uint8Array(value));
      if (value instanceof Uint8Array) return Array.from(value, (byte) => String.fromCharCode(byte)).join("");
      if (value && typeof value === "object") return (await Promise.all(Object.values(value).map(bytesOf))).join("\n");
      return String(value);
    };
    // A read fails if the app writes to the file meanwhile.
    const bytesInFile = async (handle: FileSystemFileHandle, triesLeft = 20): Promise<string> =>
      bytesOf(await handle.getFile()).catch((error) =>
        triesLeft ? bytesInFile(handle, triesLeft - 1) : Promise.reject(error),
      );
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

    const exhibits = [{ name: "web storage", bytes: JSON.stringify([localStorage, sessionStorage, document.cookie]) }];
    const walk = async (folder: FileSystemDirectoryHandle) => {
      for await (const handle of folder.values()) {
        if (handle.kind === "directory") await walk(handle);
        else {
          // The SQLite driver names its files at random, and starts each with the database's name.
          const bytes = await bytesInFile(handle);
          exhibits.push({ name: bytes.slice(0, 512).split("\0")[0] || "a released file", bytes });
        }
      }
    };
    await walk(await navigator.storage.getDirectory());
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        const values = await resultOf(database.transaction(store).objectStore(store).getAll());
        exhibits.push({ name: `${name}/${store}`, bytes: await bytesOf(values) });
      }
      database.close();
    }
    return exhibits;
  });
