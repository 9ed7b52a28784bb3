import type { Compilable, CompiledQuery, Kysely } from "kysely";
import { engineOf } from "./openDatabase";

class Blank {
  constructor(readonly name: string) {}
}

/**
 * For the queries of the busiest requests, where building one costs more than running it. `build` runs once for each
 * engine and set of names, on blanks that stand for the values, so it must pass them on and never look at them.
 */
export const precompiled = <Tables, Values extends object, Row>(
  build: (db: Kysely<Tables>, values: Values) => Compilable<Row>,
): ((db: Kysely<Tables>, values: Values) => CompiledQuery<Row>) => {
  const templates = new Map<string, CompiledQuery<Row>>();
  return (db, values) => {
    const names = Object.keys(values);
    const shape = `${engineOf(db)} ${names.join()}`;
    const blanks = (): Values => Object.fromEntries(names.map((name) => [name, new Blank(name)])) as Values;
    const template = templates.get(shape) ?? build(db, blanks()).compile();
    templates.set(shape, template);
    const parameters = template.parameters.map((given) =>
      given instanceof Blank ? values[given.name as keyof Values] : given,
    );
    return { ...template, parameters };
  };
};

/** A precompiled query that is run for its first row. */
export const firstRowOf = <Tables, Values extends object, Row>(
  build: (db: Kysely<Tables>, values: Values) => Compilable<Row>,
): ((db: Kysely<Tables>, values: Values) => Promise<Row | undefined>) => {
  const compile = precompiled(build);
  return async (db, values) => (await db.executeQuery(compile(db, values))).rows[0];
};
