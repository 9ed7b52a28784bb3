import { recordId } from "@passport/core/wire/fields";
import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";
import { badRequest } from "../http/errors";

export const PAGE_SIZE = 200;

export const idParams = z.object({ id: recordId });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const writeCursor = (parts: (string | number)[]): string => parts.join("_");

export const readCursor = <Parts>(cursor: string, shape: z.ZodType<Parts>): Parts => {
  const { success, data } = shape.safeParse(cursor.split("_"));
  if (!success) throw badRequest("That cursor did not come from this list.");
  return data;
};

export const cursorNumber = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

const timeAndId = z.tuple([z.iso.datetime(), recordId]);

/** One page of the query's rows, newest first by the time in `column`. */
export const newestFirst = async <
  Tables,
  Table extends keyof Tables,
  Column extends string,
  Row extends Record<Column | "id", string>,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  column: Column,
  cursor: string | undefined,
): Promise<Page<Row>> => {
  const after = cursor ? readCursor(cursor, timeAndId) : undefined;
  const rows = await (after ? query.where(sql<boolean>`(${sql.ref(column)}, id) < (${sql.join(after)})`) : query)
    .orderBy(sql.ref(column), "desc")
    .orderBy(sql.ref("id"), "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), next: last ? writeCursor([last[column], last.id]) : null };
};
