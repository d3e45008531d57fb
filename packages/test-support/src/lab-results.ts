import { randomUUID } from 'node:crypto';
import type { FhirResource } from '@portal/contract/fhir-bundles';
import type { RouteInput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import { createPdf } from './pdf.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

const COMMON_ELEMENTS = {
  status: 'final',
  subject: { reference: 'Patient/patient' },
  effectiveDateTime: '2026-11-02T08:30:00+03:00',
};

export function buildQuantity(value: number, unit = 'mg/dL') {
  return { value, unit, system: 'http://unitsofmeasure.org', code: unit };
}

export function buildLoincConcept(code: string, display: string) {
  return { coding: [{ system: 'http://loinc.org', code, display }] };
}

export function buildCodedConcept(code: string) {
  return { coding: [{ code }] };
}

export function buildAttachment(content: Buffer | string, contentType = 'application/pdf') {
  return { contentType, data: Buffer.from(content).toString('base64') };
}

export function buildPatient(patientNumber: string, id = 'patient') {
  return {
    resourceType: 'Patient',
    id,
    identifier: [{ type: { coding: [{ code: 'MR' }] }, value: patientNumber }],
  };
}

/** By default, a glucose of 90 mg/dL with no range. */
export function buildObservation(overrides: object = {}) {
  return {
    ...COMMON_ELEMENTS,
    resourceType: 'Observation',
    id: randomUUID(),
    category: [{ coding: [{ code: 'laboratory' }] }],
    code: buildLoincConcept('2345-7', 'Glucose'),
    valueQuantity: buildQuantity(90),
    ...overrides,
  };
}

export function buildReport(observations: { id: string }[], overrides: object = {}) {
  return {
    ...COMMON_ELEMENTS,
    resourceType: 'DiagnosticReport',
    id: randomUUID(),
    category: [{ coding: [{ code: 'LAB' }] }],
    code: buildLoincConcept('51990-0', 'Basic metabolic panel'),
    result: observations.map(({ id }) => ({ reference: `Observation/${id}` })),
    ...overrides,
  };
}

export function buildDocumentReference(overrides: object = {}) {
  return {
    resourceType: 'DocumentReference',
    id: randomUUID(),
    status: 'current',
    subject: COMMON_ELEMENTS.subject,
    type: buildLoincConcept('18842-5', 'Discharge summary'),
    date: '2027-01-10T08:30:00+03:00',
    custodian: { display: 'Moda Hospital' },
    content: [{ attachment: buildAttachment(createPdf()) }],
    ...overrides,
  };
}

/** The first entry is the Patient that the resources of this module refer to. */
export function buildBundle(patientNumber: string, resources: FhirResource[]) {
  return {
    resourceType: 'Bundle' as const,
    type: 'collection',
    entry: [buildPatient(patientNumber), ...resources].map((resource) => ({ resource })),
  };
}

export function publishLabResources(
  server: TestBackend,
  patientNumber: string,
  resources: FhirResource[],
  query: RouteInput<typeof routes.importFhirBundle>['query'] = {},
) {
  return server.backOffice.callRoute(routes.importFhirBundle, {
    query,
    body: buildBundle(patientNumber, resources),
  });
}

/** Publishes one report. Each item of `observationOverrides` becomes one of its Observations. */
export async function publishLabReport(
  server: TestBackend,
  patientNumber: string,
  observationOverrides: object[] = [{}],
  reportOverrides: object = {},
) {
  const observations = observationOverrides.map((overrides) => buildObservation(overrides));
  const report = buildReport(observations, reportOverrides);
  await publishLabResources(server, patientNumber, [report, ...observations]);

  return { report, observations };
}

/** Returns the first page of reports with their values, latest first. */
export async function listLabReports({ api, profileId }: TestProfile) {
  const { items } = await api.callRoute(routes.listLabReports, {
    params: { profileId },
    query: {},
  });

  return Promise.all(
    items.map(({ id: reportId }) =>
      api.callRoute(routes.getLabReport, { params: { profileId, reportId } }),
    ),
  );
}
