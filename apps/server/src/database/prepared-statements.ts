import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// These bound the memory of each connection. A statement past either limit runs unprepared.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 30;

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call, and planning a join costs
 * more than running it. `pg` prepares a statement once per connection when it has a name.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const isEligible = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (isEligible && !nameByText.has(text) && nameByText.size < MAX_STATEMENT_COUNT) {
      nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  async function acquireClient(): Promise<PostgresPoolClient> {
    const client = await pool.connect();

    function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
      return client.query({ name: getStatementName(text, values.length), text, values });
    }

    // The cast drops the cursor overload of `query`, which only `.stream()` calls.
    return {
      query: runQuery,
      release: client.release.bind(client),
    } as unknown as PostgresPoolClient;
  }

  return { connect: acquireClient, end: () => pool.end(), options: pool.options };
}
