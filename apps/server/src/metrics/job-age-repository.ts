import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

interface QueueAge {
  queue: string;
  /** Zero when no job is waiting. */
  ageSeconds: number;
}

/**
 * A job counts from its due time or, once it has failed, from its creation. The statistics of pg-boss
 * start again at each retry, so they show no delay while every attempt fails.
 */
export async function listOldestJobAges(database: Database, now: Date): Promise<QueueAge[]> {
  const { rows } = await sql<QueueAge>`
    select queue.name as queue,
      greatest(extract(epoch from ${now}::timestamptz - oldest.waiting_since), 0)::float8 as age_seconds
    from pgboss.queue
    cross join lateral (
      select min(case when state = 'retry' then job.created_on else start_after end) as waiting_since
      from pgboss.job
      where job.name = queue.name and state < 'active' and not blocked
    ) as oldest
  `.execute(database);

  return rows;
}
