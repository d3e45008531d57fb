import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { ResourceKey } from '../../fhir/resolve-resource-ids.ts';
import { REPORT_ATTACHMENTS } from '../lab-results/lab-attachment-repository.ts';

/** A report, or the files of a DocumentReference, that a patient has more than once. */
export interface RepeatedResource extends ResourceKey {
  kind: 'report' | 'files';
  /** The `sourceKey` of each Observation that the report lists. */
  observationKeys: string[];
}

// The columns in which two copies of the same content differ.
const IDENTITY_COLUMNS = sql`'{id,observation_id,release_at,self_only}'::text[]`;

const OBSERVATION_KEYS = sql`array(
  select source_key from lab_report_observations
  join lab_resource_versions on lab_resource_versions.id = observation_id
  where report_id = lab_reports.id and source_key is not null order by sort_index
)`;

const REPORT_CONTENT = sql`jsonb_build_array(
  to_jsonb(lab_reports) - ${IDENTITY_COLUMNS},
  array(
    select to_jsonb(lab_values) - ${IDENTITY_COLUMNS} from lab_report_observations as listing
    left join lab_values using (observation_id)
    where report_id = lab_reports.id order by listing.sort_index, lab_values.sort_index
  ),
  array(
    select content_hash from ${REPORT_ATTACHMENTS} join documents on documents.id = document_id
    where report_id = lab_reports.id order by 1
  )
)`;

/**
 * Omits a resource whose copies differ in any way. A sender can number resources per patient, and each
 * copy can hold a part or a correction that the other lacks.
 */
export async function listRepeatedResources(
  transaction: Transaction,
  patientId: string,
  limit: number,
): Promise<RepeatedResource[]> {
  const { rows } = await sql<RepeatedResource>`
    with records (id, kind, observation_keys, content) as (
      select id, 'report', ${OBSERVATION_KEYS}, ${REPORT_CONTENT}
      from lab_reports where patient_id = ${patientId}

      union all
      select substr(code, 6, 36)::uuid, 'files', '{}', jsonb_agg(
        jsonb_build_array(title, category, date, facility, note, visit_id, content_hash) order by code
      )
      from documents
      where patient_id = ${patientId} and code ~ '^fhir-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}-'
      group by 1
    )
    select ${patientId}::uuid as patient_id, source_key, min(kind) as kind,
      min(observation_keys) as observation_keys
    from records join lab_resource_versions using (id)
    where source_key is not null
    group by source_key
    having count(*) > 1 and count(distinct (observation_keys, content)) = 1
    limit ${limit}
  `.execute(transaction);
  return rows;
}
