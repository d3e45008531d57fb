import type { PreviousResult } from '@portal/contract/lab-results';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { LOINC_SYSTEM } from '../../fhir/element-schemas.ts';
import { buildVisibilityCondition, type ReadingProfile } from '../../profiles/record-visibility.ts';

/** True when a report uses the code of the value `alias` under another name too, such as "2 h". */
function buildReusedCodeCondition(alias: string, reportIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from lab_report_observations as sibling_listing
    join lab_values as sibling using (observation_id)
    where sibling_listing.report_id = ${sql.ref(reportIdColumn)}
      and sibling.test_key = ${sql.id(alias, 'testKey')} and sibling.name <> ${sql.id(alias, 'name')}
  )`;
}

// Without a code, "Glucose" can be of blood or of urine, and only the report's name tells which.
// Two laboratories can give one local code to different tests.
const IS_SAME_TEST = sql<boolean>`(
  earlier.test_key = current.test_key and earlier.unit_key = current.unit_key and case
    when current.code is null
      then earlier.name = current.name and lab_reports.search_text = current_report.search_text
    when earlier.search_text = current.search_text then true
    else current.code_system = ${LOINC_SYSTEM}
      and not ${buildReusedCodeCondition('current', 'currentReport.id')}
      and not ${buildReusedCodeCondition('earlier', 'labReports.id')}
  end
)`;

// Repeats the expression of the index that migration 033 creates.
const INDEX_CONDITION = sql<boolean>`
  earlier.patient_id = current.patient_id and right(earlier.test_key, 16) = right(current.test_key, 16)
`;

/** Maps the id of each number in `reportId` to the latest earlier number that `profile` may read. */
export async function findPreviousResults(
  database: Database,
  profile: ReadingProfile,
  reportId: string,
): Promise<Map<string, PreviousResult>> {
  // A scalar subquery lets the index scan stop at its first match. A join would read the whole history.
  const isComparable = sql<boolean>`(
    select bool_or(${IS_SAME_TEST})
    from lab_report_observations as listing join lab_reports on lab_reports.id = listing.report_id
    where listing.observation_id = earlier.observation_id
      and lab_reports.id <> current_report.id and lab_reports.status <> 'cancelled'
      and ${buildVisibilityCondition('labReports', profile)}
  )`;

  const { rows } = await sql<PreviousResult & { valueId: string }>`
    select current.id as value_id,
      previous.value, previous.value_digits, previous.comparator, previous.effective_at
    from lab_reports as current_report
    join lab_report_observations as current_listing on current_listing.report_id = current_report.id
    join lab_values as current using (observation_id)
    cross join lateral (
      select earlier.value, earlier.value_digits, earlier.comparator, earlier.effective_at
      from lab_values as earlier
      where ${INDEX_CONDITION} and earlier.effective_at < current.effective_at
        and earlier.value is not null and earlier.status <> 'cancelled' and ${isComparable}
      order by earlier.effective_at desc, earlier.id desc
      limit 1
    ) as previous
    where current_report.id = ${reportId} and current_report.status <> 'cancelled'
      and current.value is not null and current.status <> 'cancelled'
  `.execute(database);

  return new Map(rows.map(({ valueId, ...previous }) => [valueId, previous]));
}
