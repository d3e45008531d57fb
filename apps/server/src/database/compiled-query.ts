import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';

/** A value, or the placeholder that stands for it inside `defineQuery`. */
export type QueryValue<Value> = Value | RawBuilder<Value>;

export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

function createPlaceholders<Values extends object>(values: Values): Placeholders<Values> {
  const entries = Object.keys(values).map((name) => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Returns a function that runs the query of `buildQuery`, compiled once per set of keys in `values`.
 * Use it on the most frequent routes, where building the SQL would be a quarter of the request.
 */
export function defineQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: (
    database: Database,
    placeholders: Placeholders<Values>,
  ) => Compilable<Row> | RawBuilder<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  const queryByValueNames: Record<string, CompiledQuery<Row>> = {};

  return async (database, values) => {
    const valueNames = Object.keys(values).join();
    queryByValueNames[valueNames] ??= buildQuery(database, createPlaceholders(values)).compile(
      database,
    );

    const compiledQuery = queryByValueNames[valueNames];
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );

    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
