import { routes } from '@portal/contract/route-table';
import { createDoctor, createHospital, createUnit } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createLabTest } from '@portal/test-support/home-care';
import { createArticle } from '@portal/test-support/library';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';

const CODE = 'A';
const DUPLICATE_NUMBER = 'DUPLICATE';
const SLOT = {
  doctorCode: CODE,
  date: '2027-01-10',
  startTime: '08:00',
  endTime: '08:30',
  kind: 'inPerson',
};
const KNOWN_VALUES = {
  code: [CODE, 'B'],
  hospitalCode: [CODE],
  unitCode: [CODE],
  doctorCode: [CODE],
  // Only a patient without records can be retracted.
  patientNumber: [CODE, CODE, DUPLICATE_NUMBER],
  mergedPatientNumber: [DUPLICATE_NUMBER],
  visitCode: [CODE],
  testCodes: [CODE],
  articleCode: [CODE],
  identityNumber: ['20000000001'],
  currency: ['TRY'],
  phone: ['0216 000 00 09'],
  languages: ['tr', 'en'],
  date: [SLOT.date],
  startTime: [SLOT.startTime],
  endTime: [SLOT.endTime],
  contentBase64: [createPdf().toString('base64')],
};

export function listKnownValues(fieldName: string) {
  return KNOWN_VALUES[fieldName] ?? [];
}

export const importCollections = Object.values(routes).filter((route) => route.itemSchema);

/** Gives `CODE` a record in each collection that a row can refer to or retract. */
export async function publishKnownRecords(server, user) {
  await createHospital(server, { code: CODE });
  await createUnit(server, { code: CODE, hospitalCode: CODE });
  await createDoctor(server, { code: CODE, unitCode: CODE });
  await server.backOffice.callRoute(routes.importSlots, { body: { items: [SLOT] } });
  await createLabTest(server, { code: CODE });
  await createArticle(server, { code: CODE });

  await publishPatient(server, { patientNumber: DUPLICATE_NUMBER });
  const patient = await createLinkedPatient(server, { ...user, patientNumber: CODE });
  const visit = await publishVisit(server, patient, { code: CODE, doctorCode: CODE });
  await publishFollowUp(server, visit, { code: CODE });
  await publishFacilityDocument(server, patient, { code: CODE });
}
