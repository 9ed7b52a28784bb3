import { routeLine, type RouteLine } from "../wire/stops";
import line from "./overviewLine.generated.json" with { type: "json" };

/** The route as straight lines between stops and towns, drawn until a maintainer loads a detailed one. */
export const OVERVIEW_LINE: RouteLine = routeLine.parse(line);
