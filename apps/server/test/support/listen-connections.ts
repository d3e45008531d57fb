import { sql } from 'kysely';

/** Terminates the LISTEN connections of every server on the database of `server`. */
export async function terminateListenConnections({ database }) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen "%'
  `.execute(database);
}
