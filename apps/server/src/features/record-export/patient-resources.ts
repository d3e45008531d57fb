import { formatDoctorName } from '@portal/contract/directory';
import type { DocumentRow, PatientRow, VisitRow } from './export-repository.ts';
import {
  buildHl7Coding,
  buildHl7Concept,
  buildLoincConcept,
  buildReference,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';

const IDENTIFIER_TYPE_CODES: Record<PatientRow['identityType'], string> = {
  nationalId: 'NI',
  passport: 'PPN',
};

const DOCUMENT_TYPES: Record<DocumentRow['category'], object> = {
  lab: buildLoincConcept('11502-2', 'Laboratory report'),
  radiology: buildLoincConcept('18748-4', 'Diagnostic imaging study'),
  prescription: buildLoincConcept('57833-6', 'Prescription for medication'),
  exam: { text: 'Examination report' },
  other: { text: 'Other document' },
};

function buildIdentifier(typeCode: string, value: string): object {
  return { type: buildHl7Concept('v2-0203', typeCode), value };
}

export function buildPatient(row: PatientRow): ExportedResource {
  return {
    resourceType: 'Patient',
    id: row.id,
    identifier: [
      ...(row.patientNumber ? [buildIdentifier('MR', row.patientNumber)] : []),
      buildIdentifier(IDENTIFIER_TYPE_CODES[row.identityType], row.identityNumber),
    ],
    name: [{ text: row.name }],
    gender: row.sex ?? undefined,
    birthDate: row.birthDate,
  };
}

export function buildEncounter(row: VisitRow, subject: Reference): ExportedResource {
  return {
    resourceType: 'Encounter',
    id: row.id,
    status: 'finished',
    class: buildHl7Coding('v3-ActCode', 'AMB'),
    serviceType: { text: row.unitName },
    subject,
    participant: [{ individual: { display: formatDoctorName(row.doctor) } }],
    period: { start: row.visitedAt },
    reasonCode: buildTextList(row.summary),
    serviceProvider: { display: row.hospitalName },
  };
}

export function buildDocumentReference(row: DocumentRow, subject: Reference): ExportedResource {
  return {
    resourceType: 'DocumentReference',
    id: row.id,
    status: 'current',
    type: DOCUMENT_TYPES[row.category],
    subject,
    date: row.createdAt,
    author: row.facility ? [{ display: row.facility }] : undefined,
    description: [row.note, ...row.rxNames].filter(Boolean).join('\n') || undefined,
    content: [
      {
        attachment: {
          contentType: row.mimeType,
          size: row.sizeBytes,
          title: row.title || undefined,
          creation: row.date,
        },
      },
    ],
    context: row.visitId ? { encounter: [buildReference(row.visitId)] } : undefined,
  };
}
