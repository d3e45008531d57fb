import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/** An SQL expression for the property `name` of a compiled query's input. */
export function createPlaceholder<Value>(name: string): RawBuilder<Value> {
  return sql`${new Placeholder(name)}`;
}

/**
 * Compiles a query once, and returns a function that runs it with `input` in its placeholders. It is
 * for the long queries of the busiest routes, where building the SQL takes much of a request's time.
 */
export function defineCompiledQuery<Input, Row>(
  buildQuery: (database: Database) => Compilable<Row>,
): (database: Database, input: Input) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (database, input) => {
    compiledQuery ??= buildQuery(database).compile();

    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? input[parameter.name as keyof Input] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
