import { formatDoctorName } from '@portal/contract/directory';
import type { CallDetails } from '@portal/contract/video-calls';
import type { CallRoom } from '../../access/call-room-repository.ts';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';

export async function getCallDetails(database: Database, room: CallRoom): Promise<CallDetails> {
  const { doctor, unitName, reason, relation, callerName, ...patient } = await database
    .selectFrom('appointments')
    .innerJoin('doctors', 'doctors.id', 'appointments.doctorId')
    .innerJoin('units', 'units.id', 'appointments.unitId')
    .innerJoin('profiles', 'profiles.id', 'appointments.profileId')
    .innerJoin('profiles as callers', 'callers.ownerUserId', 'profiles.ownerUserId')
    .leftJoin('patients', 'patients.id', 'profiles.patientId')
    .select([
      buildJsonObject('doctors', ['title', 'name']).as('doctor'),
      'units.name as unitName',
'appointments.reason',
      'callers.name as callerName',
      'profiles.relation',
      'profiles.name',
      'profiles.birthDate',
      'patients.patientNumber',
    ])
    .where('appointments.id', '=', room.appointmentId)
    .where('callers.relation', '=', 'self')
    .executeTakeFirstOrThrow();

  return {
    startsAt: room.startsAt,
    endsAt: room.endsAt,
    doctorName: formatDoctorName(doctor),
    unitName,
reason,
patient,
    caller: relation === 'self' ? null : { name: callerName, patientRelation: relation },
  };
}
