import type { Stop } from "../wire/stops";

// Making a formatter costs far more than using one, and a passport dates a hundred stamps.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The calendar day (2027-05-14) that it was at the stop, wherever it is read. */
export const dateAtStop = (instant: string, { timeZone }: Pick<Stop, "timeZone">): string => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
  formatters.set(timeZone, formatter);
  const [month = "", day = "", year = ""] = formatter.format(new Date(instant)).split("/");
  return `${year.padStart(4, "0")}-${month}-${day}`;
};
