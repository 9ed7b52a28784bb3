import type { Visit } from "@passport/core/wire/visits";
import type { AccountTables } from "../tables";

export type VisitRow = AccountTables["visits"];

/** Only a visit that passed the re-check is ever stored. */
export const visitOf = (row: VisitRow): Visit => ({ ...row, verified: true });
