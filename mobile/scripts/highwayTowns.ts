import type { RouteState } from "@passport/core/wire/stops";

/** Towns that the highway passes, by their GeoNames names. */
export const HIGHWAY_TOWNS: Record<RouteState, string> = {
  IL: `Cicero, Berwyn, Countryside, Elwood, Wilmington, Braidwood, Gardner, Chenoa, Lexington, Bloomington, Lincoln,
    Williamsville, Sherman, Divernon, Staunton, Edwardsville`,
  MO: `Pacific, Gray Summit, Villa Ridge, Saint Clair, Sullivan, Bourbon, Saint James, Rolla, Waynesville, Marshfield,
    Strafford, Carterville, Webb City, Joplin`,
  KS: "Galena",
  OK: `Commerce, Vinita, Chelsea, Claremore, Sapulpa, Kellyville, Bristow, Luther, Edmond, Bethany, Yukon, El Reno,
    Weatherford, Sayre`,
  TX: "Amarillo, Bushland",
  NM: "Moriarty, Edgewood, Milan, Thoreau, Church Rock",
  AZ: "Houck, Joseph City",
  CA: `Lenwood, San Bernardino, Rialto, Fontana, Upland, Claremont, La Verne, Glendora, Azusa, Duarte, Arcadia, Pasadena,
    South Pasadena, Echo Park, West Hollywood, Beverly Hills`,
};
