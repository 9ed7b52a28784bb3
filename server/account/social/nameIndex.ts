import type { Database } from "../../database/accountDatabase";
import type { UserRow } from "../tables";

/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "’": "'",
};

/** A name without its case, accents and invisible characters. */
export const foldName = (name: string): string =>
  name
    .normalize("NFKD")
    .replace(/[\p{Mark}\p{Format}]/gu, "")
    .toUpperCase()
    .toLowerCase()
    .replace(/[^ -~]/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();

/** A word starts at each run of letters or of digits, at each symbol, and anywhere in scripts written without spaces. */
const WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|\p{Letter}+|\p{Number}+|\S/gu;

/** The name from the start of each word, so that a search is one range of an index however many users there are. */
export const nameKeysOf = (name: string): string[] => {
  const folded = foldName(name);
  return Array.from(folded.matchAll(WORD), ({ index }) => folded.slice(index));
};

export const indexName = async (db: Database, { id, displayName, isPublic }: UserRow): Promise<void> => {
  await db.deleteFrom("nameKeys").where("userId", "=", id).execute();
  const rows = isPublic ? nameKeysOf(displayName).map((key) => ({ key, userId: id })) : [];
  if (rows.length > 0) await db.insertInto("nameKeys").values(rows).execute();
};
