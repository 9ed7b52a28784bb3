import { ROUTE_STATES, type Stop, STOP_CATEGORIES } from "@passport/core/wire/stops";
import type { Stored } from "../database/columns";
import type { Migration } from "../database/openDatabase";

export interface CatalogueTables {
  stops: Stored<Stop>;
  /** The widest radius that each stop has ever had. Triggers keep it. */
  stopRadii: { stopId: string; widestM: number };
  /** The maintainer's detailed line, in the row with id 1. Without it the bundled overview is served. */
  routeLine: { id: 1; geojson: string };
  /** One row. Triggers replace the revision on any edit of the stops or the line, by any program. */
  catalogueRevision: { revision: string };
}

const oneOf = (values: readonly string[]): string => values.map((value) => `'${value}'`).join(", ");
const NEVER_DELETED = "Stops are retired, never deleted, and keep their ids.";

const KEEP_WIDEST = `insert into "stopRadii" values (new.id, new."radiusM")
  on conflict ("stopId") do update set "widestM" = excluded."widestM" where excluded."widestM" > "stopRadii"."widestM"`;

const sqliteTriggers = (): string[] => {
  const revise = `update "catalogueRevision" set revision = hex(randomblob(16))`;
  const refuse = `select raise(abort, '${NEVER_DELETED}')`;
  return [
    ...["insert", "update"].map(
      (act) => `create trigger stops_${act} after ${act} on stops begin ${KEEP_WIDEST}; ${revise}; end`,
    ),
    ...["insert", "update", "delete"].map(
      (act) => `create trigger line_${act} after ${act} on "routeLine" begin ${revise}; end`,
    ),
    `create trigger stops_delete before delete on stops begin ${refuse}; end`,
    `create trigger stops_rename before update on stops when new.id <> old.id begin ${refuse}; end`,
  ];
};

const postgresTriggers = (): string[] => {
  const routine = (name: string, body: string): string =>
    `create function ${name}() returns trigger language plpgsql as $$ begin ${body}; return null; end $$`;
  return [
    routine("keep_widest", KEEP_WIDEST),
    routine("revise_catalogue", `update "catalogueRevision" set revision = gen_random_uuid()`),
    routine("keep_stops", `raise exception '${NEVER_DELETED}'`),
    `create trigger widest after insert or update on stops for each row execute function keep_widest()`,
    `create trigger revise after insert or update on stops for each row execute function revise_catalogue()`,
    `create trigger revise after insert or update or delete or truncate on "routeLine" execute function revise_catalogue()`,
    `create trigger keep before delete or truncate on stops execute function keep_stops()`,
    `create trigger keep_id before update on stops for each row when (new.id <> old.id) execute function keep_stops()`,
  ];
};

const SQLITE_STOP_ID = `id glob '[a-z0-9]*' and id not glob '*[^a-z0-9-]*' and length(id) <= 80`;
const POSTGRES_STOP_ID = `id ~ '^[a-z0-9][a-z0-9-]{0,79}$'`;

// The checks refuse an edit in plain SQL that the app could not show.
export const catalogueMigration: Migration = (engine) => [
  `create table stops (
    id text not null primary key check (${engine === "sqlite" ? SQLITE_STOP_ID : POSTGRES_STOP_ID}),
    name text not null check (name <> ''),
    town text not null,
    state text not null check (state in (${oneOf(ROUTE_STATES)})),
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    "radiusM" integer not null default 200 check ("radiusM" between 1 and 100000 and "radiusM" = round("radiusM")),
    category text not null check (category in (${oneOf(STOP_CATEGORIES)})),
    description text not null,
    "routeMile" double precision not null check ("routeMile" between 0 and 100000),
    "stampArtKey" text not null,
    "timeZone" text not null,
    retired integer not null default 0 check (retired in (0, 1))
  )`,
  `create table "stopRadii" ("stopId" text not null primary key, "widestM" integer not null)`,
  `create table "routeLine" (id integer not null primary key check (id = 1), geojson text not null)`,
  `create table "catalogueRevision" (revision text not null)`,
  `insert into "catalogueRevision" values ('')`,
  ...(engine === "sqlite" ? sqliteTriggers() : postgresTriggers()),
];
