import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { DOCTOR_NAME } from '../../database/doctor-name.ts';
import { buildVisibilityCondition, type ReadingProfile } from '../../profiles/record-visibility.ts';

export interface PatientDetails {
  name: string;
  birthDate: string;
  isLinked: boolean;
}

export interface LastVisit {
  date: string;
  doctorName: string;
}

export interface OpenFollowUp {
  dueDate: string;
  description: string;
  isMissed: boolean;
  doctorName: string;
}

export function getPatientDetails(
  database: Database,
  profile: ReadingProfile,
): Promise<PatientDetails> {
  return database
    .selectFrom('profiles')
    .select(['name', 'birthDate', sql<boolean>`patient_id is not null`.as('isLinked')])
    .where('id', '=', profile.id)
    .executeTakeFirstOrThrow();
}

/** Skips a visit of `today`: it is usually the one that the summary is for. */
export function findLastVisit(
  database: Database,
  profile: ReadingProfile,
  today: string,
): Promise<LastVisit | undefined> {
  return database
    .selectFrom('visits')
    .innerJoin('doctors', 'doctors.id', 'visits.doctorId')
    .select([sql<string>`visited_at::date`.as('date'), DOCTOR_NAME.as('doctorName')])
    .where(buildVisibilityCondition('visits', profile))
    .where(sql<boolean>`visited_at < ${today}::date`)
    .orderBy('visitedAt', 'desc')
    .orderBy('visits.id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The planned follow-ups, and those missed since `startDate`. Those due before it come last. */
export function listOpenFollowUps(
  database: Database,
  profile: ReadingProfile,
  startDate: string,
): Promise<OpenFollowUp[]> {
  const isMissed = sql<boolean>`follow_ups.status = 'missed'`;

  return database
    .selectFrom('followUps')
    .innerJoin('visits', 'visits.id', 'followUps.visitId')
    .innerJoin('doctors', 'doctors.id', 'visits.doctorId')
    .select([
      'dueDate',
      'followUps.description',
      isMissed.as('isMissed'),
      DOCTOR_NAME.as('doctorName'),
    ])
    .where(buildVisibilityCondition('visits', profile))
    .where(
      sql<boolean>`(follow_ups.status = 'planned' or (${isMissed} and due_date >= ${startDate}))`,
    )
    .orderBy(sql`due_date < ${startDate}, due_date, follow_ups.id`)
    .execute();
}
