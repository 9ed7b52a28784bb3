import Papa from "papaparse";
import { StartError } from "../../startError";
import { type Field, FIELDS } from "./stopSheet";

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  /** Only the columns that the file has. */
  cells: Partial<Record<Field, string>>;
}

export interface Table {
  rows: SheetRow[];
  notes: string[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;

const folded = (heading: string): string => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

const FIELDS_BY_HEADING = new Map(FIELDS.map((field) => [folded(field), field]));
const fieldOf = (heading: string): Field | undefined => FIELDS_BY_HEADING.get(folded(heading));

const isHeader = (cells: string[]): boolean => cells.length > 1 && cells.some((cell) => fieldOf(cell) === "id");

const isBlank = (cell: string): boolean => cell.trim() === "";

const columnsOf = (header: string[], rowNumber: number): { fields: (Field | undefined)[]; notes: string[] } => {
  const fields = header.map(fieldOf);
  const twice = fields.find((field, index) => field && fields.indexOf(field) < index);
  if (twice) throw new StartError(`Row ${rowNumber}: the column ${twice} appears twice.`);
  const unknown = header.filter((heading) => !fieldOf(heading) && !isBlank(heading)).map((text) => `"${text.trim()}"`);
  const absent = FIELDS.filter((field) => !fields.includes(field));
  if (unknown.length > 0 && absent.length > 0) {
    throw new StartError(
      `Row ${rowNumber}: no field is named ${unknown.join(" or ")}. Remove the column, or name it one of: ${absent.join(", ")}.`,
    );
  }
  return { fields, notes: unknown.map((heading) => `The column ${heading} is not a field, and is ignored.`) };
};

/** Finds the header, whatever stands above it and whatever separates its cells, and gives the filled rows below it. */
export const readTable = (text: string): Table => {
  const lines = text.replace(/\r\n?/g, "\n");
  const delimiter = DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(lines, { delimiter, preview: HEADER_WITHIN_ROWS }).data.some(isHeader),
  );
  if (!delimiter) throw new StartError(`No header was found. One row must name the columns: ${FIELDS.join(", ")}.`);

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter });
  if (errors[0]) {
    throw new StartError(
      `Row ${(errors[0].row ?? 0) + 1}: a quoted cell is not closed properly. Inside quotes, write a quote twice.`,
    );
  }
  const headerIndex = data.findIndex(isHeader);
  const header = data[headerIndex] ?? [];
  const { fields, notes } = columnsOf(header, headerIndex + 1);

  const rows = data.flatMap((cells, index): SheetRow[] => {
    if (index <= headerIndex || cells.every(isBlank)) return [];
    if (isHeader(cells) && cells.every((cell, column) => fieldOf(cell) === fields[column])) return [];
    const stray = cells.findIndex((cell, column) => !isBlank(cell) && isBlank(header[column] ?? ""));
    if (stray >= 0) {
      throw new StartError(
        `Row ${index + 1}, column ${stray + 1} ("${cells[stray]}") has no heading. A cell that holds "${delimiter}" needs quotes round it.`,
      );
    }
    const named = fields.flatMap((field, column) => (field ? [[field, cells[column] ?? ""] as const] : []));
    return [{ number: index + 1, cells: Object.fromEntries(named) }];
  });
  return { rows, notes };
};
