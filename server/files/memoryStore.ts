import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { checkedKey, checkedPrefix, type FileStore } from "./fileStore";

type Operation = "save" | "open" | "remove";

export interface MemoryStore extends FileStore {
  /** The next `count` operations of this kind throw. `Infinity` keeps them failing, and 0 mends the store. */
  failNext: (count: number, operation?: Operation) => void;
}

/** The stand-in's store. */
export const createMemoryStore = (now: () => number = Date.now): MemoryStore => {
  const files = new Map<string, { content: Buffer; savedAt: number }>();
  const failuresLeft: Record<Operation, number> = { save: 0, open: 0, remove: 0 };

  const attempt = <Result>(operation: Operation, act: () => Result): Promise<Result> =>
    Promise.resolve().then(() => {
      if (failuresLeft[operation] === 0) return act();
      failuresLeft[operation] -= 1;
      throw new Error(`The file store was told to fail this ${operation}.`);
    });

  return {
    failNext: (count, operation = "save") => {
      failuresLeft[operation] = count;
    },
    stage: async (bytes, decide) => {
      const content = await buffer(Readable.from(bytes));
      return decide({
        read: () => Readable.from(content),
        keepAs: (key) => attempt("save", () => void files.set(checkedKey(key), { content, savedAt: now() })),
      });
    },
    open: (key) =>
      attempt("open", () => {
        const file = files.get(checkedKey(key));
        return file ? { size: file.content.length, bytes: Readable.from(file.content, { objectMode: false }) } : null;
      }),
    has: (key) => attempt("open", () => files.has(checkedKey(key))),
    remove: (key) => attempt("remove", () => void files.delete(checkedKey(key))),
    list: (prefix) => {
      checkedPrefix(prefix);
      const found = [...files].filter(([key]) => key.startsWith(prefix));
      return Readable.from(found.map(([key, { content, savedAt }]) => ({ key, size: content.length, savedAt })));
    },
  };
};
