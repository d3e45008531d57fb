import { sql } from 'kysely';

// An inactive hospital hides its units, and an inactive unit its doctors.

export const IS_ACTIVE_UNIT = sql<boolean>`(
  units.active and (select active from hospitals where hospitals.id = units.hospital_id)
)`;

export const IS_ACTIVE_DOCTOR = sql<boolean>`(
  doctors.active and (select ${IS_ACTIVE_UNIT} from units where units.id = doctors.unit_id)
)`;
