import { CRITICAL_FLAGS } from '@portal/contract/lab-results';
import { sql } from 'kysely';

const REPORT_VALUES = sql`
  lab_report_observations join lab_values using (observation_id) where report_id = lab_reports.id
`;
const VALID_VALUES = sql`${REPORT_VALUES} and lab_reports.status <> 'cancelled'`;

/** Subqueries for a row of `lab_reports`. A cancelled report has no flagged value. */
export const REPORT_COUNTS = {
  valueCount: sql<number>`(select count(*)::int from ${REPORT_VALUES})`,
  flaggedCount: sql<number>`(select count(*)::int from ${VALID_VALUES} and flag <> 'normal')`,
  criticalCount: sql<number>`(
    select count(*)::int from ${VALID_VALUES} and flag = any (${CRITICAL_FLAGS})
  )`,
};
