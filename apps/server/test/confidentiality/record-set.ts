import { clinicalKindSchema } from '@portal/contract/clinical-status';
import { publishClinicalItem } from '@portal/test-support/clinical-lists';
import { createUniqueCode } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createLabTest } from '@portal/test-support/home-care';
import { publishAppointment } from '@portal/test-support/hospital-appointments';
import {
  buildAttachment,
  buildDocumentReference,
  buildObservation,
  buildReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { sql } from 'kysely';

export const TODAY = '2027-01-11';

async function readRecordIds({ database }, code: string) {
  const { rows } = await sql`
    select visits.id as visit_id, documents.id as document_id, lab_reports.id as report_id,
      lab_values.id as value_id, appointments.id as appointment_id, call_room_id,
      (select id from follow_ups where code = ${code}) as follow_up_id,
      (select id from clinical_items where code = ${code} and kind = 'medication') as clinical_item_id
    from visits, documents, appointments,
      lab_reports join lab_report_observations on report_id = lab_reports.id
      join lab_values using (observation_id)
    where ${code} = all (array[visits.code, documents.code, appointments.code, lab_reports.name])
  `.execute(database);
  return rows[0];
}

function publishResources(server, { patientNumber }, code: string, restrictions) {
  const observation = buildObservation({ id: code, effectiveDateTime: TODAY });
  const report = buildReport([observation], {
    id: code,
    code: { text: code },
    effectiveDateTime: TODAY,
    presentedForm: [buildAttachment(createPdf())],
  });
  const documents = [buildAttachment('%PDF-1.4 letter'), buildAttachment('Note', 'text/plain')].map(
    (attachment, index) => buildDocumentReference({ id: code + index, content: [{ attachment }] }),
  );

  return publishLabResources(
    server,
    patientNumber,
    [report, observation, ...documents],
    restrictions,
  );
}

/**
 * Publishes one record of every kind, and returns their ids by the name of the route parameter.
 * `inUnit` has the restrictions of the kinds that belong to the doctor's unit, if they differ.
 */
export async function publishRecordSet(server, patient, options) {
  const {
    code = createUniqueCode(),
    doctorCode,
    restrictions = {},
    inUnit = restrictions,
  } = options;
  const { visitDate = TODAY, appointmentDate = '2027-01-12' } = options;
  const appointment = {
    doctorCode,
    kind: 'video',
    selfOnly: inUnit.selfOnly,
    withheld: 'releaseAt' in inUnit,
  };

  await publishVisit(server, patient, {
    code,
    doctorCode,
    date: visitDate,
    time: '08:00',
    ...inUnit,
  });
  await createLabTest(server, { code: 'TSH', name: 'TSH' });
  await publishFollowUp(server, { code }, { code, dueDate: '2027-01-13', testCodes: ['TSH'] });
  await publishFacilityDocument(server, patient, { code, date: TODAY, ...restrictions });
  await publishFacilityDocument(server, patient, {
    code: `${code}-visit`,
    date: TODAY,
    visitCode: code,
  });
  await publishAppointment(server, patient, { ...appointment, code, date: appointmentDate });
  await publishAppointment(server, patient, {
    ...appointment,
    code: `${code}-past`,
    date: '2027-01-04',
    status: 'completed',
  });
  await publishResources(server, patient, code, restrictions);
  for (const kind of clinicalKindSchema.options) {
    await publishClinicalItem(server, patient, kind, { code, ...restrictions });
  }

  return readRecordIds(server, code);
}
