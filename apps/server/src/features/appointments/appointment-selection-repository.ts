import type { Appointment, AppointmentDetails } from '@portal/contract/appointments';
import { idSchema, instantSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import { BACK_OFFICE_LANGUAGE, buildAccountLanguage } from '../../database/localized-text.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import type { DB } from '../../database/tables.generated.ts';
import {
  buildProfileRecordCondition,
  buildVisibilityCondition,
  type ReadingProfile,
} from '../../profiles/record-visibility.ts';
import { IS_ACTIVE_DOCTOR } from '../directory/active-conditions.ts';
import { buildAppointmentUnit, HOSPITAL_COLUMNS } from '../directory/directory-repository.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export type AppointmentSelection<Row> = SelectQueryBuilder<
  DB,
  'appointments' | 'doctors' | 'units' | 'hospitals',
  Row
>;

export const APPOINTMENT_DOCTOR = sql<AppointmentDetails['doctor']>`json_build_object(
  'id', doctors.id, 'code', doctors.code, 'name', doctors.name, 'title', doctors.title,
  'photoUrl', doctors.photo_url, 'fee', doctors.fee, 'currency', doctors.currency,
  'isActive', ${IS_ACTIVE_DOCTOR}
)`;

/** For the back office and jobs, which act on any patient's appointment. */
export function selectAnyAppointments(
  database: Database,
  language = BACK_OFFICE_LANGUAGE,
): AppointmentSelection<AppointmentDetails> {
  return database
    .selectFrom('appointments')
    .innerJoin('doctors', 'doctors.id', 'appointments.doctorId')
    .innerJoin('units', 'units.id', 'appointments.unitId')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select([
      'appointments.id',
      'appointments.code',
      'appointments.slotId',
      'appointments.kind',
      'appointments.status',
      'appointments.isAttendanceUnconfirmed',
      'appointments.startsAt',
      'appointments.endsAt',
      'appointments.instructions',
      'appointments.callRoomId',
      'appointments.cancelledBy',
      'appointments.cancellationReason',
      APPOINTMENT_DOCTOR.as('doctor'),
      buildAppointmentUnit(language).as('unit'),
      buildJsonObject('hospitals', HOSPITAL_COLUMNS).as('hospital'),
    ]);
}

/** The reason stays with the profile that entered it. */
export function buildVisibleReason(profile: ReadingProfile): RawBuilder<string> {
  const isOwnBooking = buildProfileRecordCondition('appointments', profile);
  return sql`case when ${isOwnBooking} then appointments.reason else '' end`;
}

export function buildBookedBy(profile: ReadingProfile): RawBuilder<Appointment['bookedBy']> {
  const bookingUserId = sql`(
    select owner_user_id from profiles as booking_profile where booking_profile.id = appointments.profile_id
  )`;

  return sql`json_build_object(
    'kind', case when appointments.is_hospital_booked then 'hospital' else 'account' end,
    'name', (select name from profiles as holder where owner_user_id = ${bookingUserId} and relation = 'self'),
    'isOwnAccount', (${bookingUserId} = ${profile.ownerUserId}) is true
  )`;
}

/** The appointments that `profile` can read, in its account's language. */
export function selectAppointments(
  database: Database,
  profile: ReadingProfile,
): AppointmentSelection<Appointment> {
  return selectAnyAppointments(database, buildAccountLanguage(profile.ownerUserId))
    .select([
      sql<string>`${profile.id}::uuid`.as('profileId'),
      buildVisibleReason(profile).as('reason'),
      buildBookedBy(profile).as('bookedBy'),
    ])
    .where(buildVisibilityCondition('appointments', profile));
}

export async function fetchAppointmentPage<Row extends AppointmentDetails>(
  selection: AppointmentSelection<Row>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<Row>> {
  let query = selection
    .orderBy('appointments.startsAt', direction)
    .orderBy('appointments.id', direction)
    .limit(limit + 1);

  if (cursor) {
    const [startsAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where((eb) =>
      eb(
        eb.refTuple('appointments.startsAt', 'appointments.id'),
        direction === 'asc' ? '>' : '<',
        eb.tuple(startsAt, id),
      ),
    );
  }

  return createPage<Row>(await query.execute(), limit, ({ startsAt, id }) => [startsAt, id]);
}
