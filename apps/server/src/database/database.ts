import { SECOND_MS } from '@portal/contract/durations';
import { Kysely, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Configuration } from '../configuration.ts';
import type { Logger } from '../logger.ts';
import { LOCK_TIMEOUT_MS } from './lock-timeout.ts';
import { enablePreparedStatements } from './prepared-statements.ts';
import { camelCaseRowPlugin, SnakeCaseDialect } from './snake-case-dialect.ts';
import type { DB } from './tables.generated.ts';

const DEFAULT_POOL_SIZE = 10;
export const EXPORT_POOL_SIZE = 3;
export const IMPORT_POOL_SIZE = 6;
export const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;
export const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;
export type PooledDatabase = Database & { pool: pg.Pool };

/** Converts PostgreSQL's `2027-01-15 10:00:00+03` to `2027-01-15T10:00:00+03:00`. */
function parseInstant(text: string): string {
  const hasOffsetMinutes = text.at(-3) === ':';
  return `${text.slice(0, 10)}T${text.slice(11)}${hasOffsetMinutes ? '' : ':00'}`;
}

/**
 * A `date` column is read as `YYYY-MM-DD` and a `timestamptz` column as an ISO 8601 string. The
 * session time zone is `TIME_ZONE`, so instants have the hospital's offset and a cast between
 * `date` and `timestamptz` uses the hospital's calendar day.
 */
export function createDatabase(
  configuration: Pick<Configuration, 'DATABASE_URL' | 'TIME_ZONE'>,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): PooledDatabase {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);

  const pool = new pg.Pool({
    connectionString: configuration.DATABASE_URL,
    options: `-c TimeZone=${configuration.TIME_ZONE} -c DateStyle=ISO -c jit=off -c lock_timeout=${LOCK_TIMEOUT_MS}`,
    max: poolSize,
    // An idle connection stays open, because closing it discards its prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });

  // An `error` event without a listener ends the process. The pool emits it for an idle client,
  // and the client itself emits it while it is checked out.
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Database connection lost'));
  });

  const database = new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [camelCaseRowPlugin],
  });
  return Object.assign(database, { pool });
}
