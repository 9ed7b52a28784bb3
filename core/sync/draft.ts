import { listOf, noRecords, type RecordKind, type RecordOf, type Records } from "./records";

/** Edits laid over records that stay untouched. */
export interface Draft {
  edits: Records;
  get<Kind extends RecordKind>(kind: Kind, key: string): RecordOf<Kind> | null | undefined;
  all<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
  put<Kind extends RecordKind>(kind: Kind, key: string, record: RecordOf<Kind> | null): void;
}

export const draftOver = (base: Records): Draft => {
  const edits = noRecords();
  return {
    edits,
    get: (kind, key) => (key in edits[kind] ? edits[kind][key] : base[kind][key]),
    all: (kind) => listOf({ ...base[kind], ...edits[kind] }),
    put<Kind extends RecordKind>(kind: Kind, key: string, record: RecordOf<Kind> | null) {
      const byKey: Record<string, RecordOf<Kind> | null> = edits[kind];
      byKey[key] = record;
    },
  };
};
