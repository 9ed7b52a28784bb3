/** Both databases hold a boolean as 0 or 1. */
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** A wire record as a row: its booleans are flags. */
export type Stored<Record> = { [Field in keyof Record]: Record[Field] extends boolean ? Flag : Record[Field] };
