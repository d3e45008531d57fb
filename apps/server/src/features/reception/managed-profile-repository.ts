import type { ManagedProfile, PatientSummary } from '@portal/contract/reception';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import type { DB } from '../../database/tables.generated.ts';
import {
  buildActiveConsentCondition,
  buildCurrentConsentStatus,
} from '../../profiles/consent-conditions.ts';
import { CAN_STAFF_LINK } from '../../profiles/patient-link-repository.ts';
import { buildHolderColumn } from './person-repository.ts';

const PATIENT_REFERENCE = buildJsonObject('patients', [
  'id',
  'patientNumber',
  'name',
  'identityNumber',
]);

const ACCOUNT = sql<ManagedProfile['account']>`json_build_object(
  'id', users.id, 'phone', users.phone, 'holderName', ${buildHolderColumn('name')}
)`;

const MATCHING_PATIENTS = sql<ManagedProfile['matchingPatients']>`to_json(array(
  select ${PATIENT_REFERENCE} from patients
  where ${CAN_STAFF_LINK} and not users.is_reviewer
  order by patients.identity_number nulls last, patient_number
))`;

function selectListedProfiles(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'profiles' | 'users', ManagedProfile> {
  const linkedPatient = sql<ManagedProfile['linkedPatient']>`(
    select ${PATIENT_REFERENCE} from patients
    where patients.id = profiles.patient_id and ${buildActiveConsentCondition(now)}
  )`;

  return database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.ownerUserId')
    .select(['profiles.id', 'relation', 'name', 'birthDate', 'identityType', 'identityNumber'])
    .select([
      buildCurrentConsentStatus(now).as('consentStatus'),
      ACCOUNT.as('account'),
      linkedPatient.as('linkedPatient'),
      MATCHING_PATIENTS.as('matchingPatients'),
    ])
    .where('isRemoved', '=', false)
    .where('deletionRequestedAt', 'is', null)
    .orderBy(sql`relation, profiles.created_at, profiles.id`);
}

export function listAccountProfiles(
  database: Database,
  userId: string,
  now: Date,
): Promise<ManagedProfile[]> {
  return selectListedProfiles(database, now).where('ownerUserId', '=', userId).execute();
}

/** The profiles that are linked to the patient, or have its identity number. */
export function listPatientProfiles(
  database: Database,
  { id, identityNumber }: PatientSummary,
  now: Date,
): Promise<ManagedProfile[]> {
  return selectListedProfiles(database, now)
    .where(sql<boolean>`(patient_id = ${id} or identity_number = ${identityNumber})`)
    .execute();
}
