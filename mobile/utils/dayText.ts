import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** "May 14, 2027", from a calendar day, or from an instant read in the phone's time zone. */
export const dayText = (iso: string): string => format(parseISO(iso), "MMM d, yyyy");
