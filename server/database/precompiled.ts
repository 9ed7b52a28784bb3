import type { Compilable, CompiledQuery, Kysely } from "kysely";

class Blank {
  constructor(readonly name: string) {}
}

/**
 * For the few queries of the busiest requests, where building one costs more than running it. `build` runs once for
 * each database, on blanks that stand for the values, so it must pass them on and never look at them.
 */
export const precompiled = <Tables, Values extends object, Row>(
  build: (db: Kysely<Tables>, values: Values) => Compilable<Row>,
): ((db: Kysely<Tables>, values: Values) => CompiledQuery<Row>) => {
  const templates = new WeakMap<Kysely<Tables>, CompiledQuery<Row>>();
  return (db, values) => {
    const blanks = (): Values =>
      Object.fromEntries(Object.keys(values).map((name) => [name, new Blank(name)])) as Values;
    const template = templates.get(db) ?? build(db, blanks()).compile();
    templates.set(db, template);
    const parameters = template.parameters.map((given) =>
      given instanceof Blank ? values[given.name as keyof Values] : given,
    );
    return { ...template, parameters };
  };
};
