import { sql } from 'kysely';

/** The title and name in a row of `doctors`. */
export const DOCTOR_NAME = sql<string>`concat_ws(' ', nullif(doctors.title, ''), doctors.name)`;
