import {
  buildBundle,
  buildDocumentReference,
  buildObservation,
  buildReport,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import * as fc from 'fast-check';
import { z } from 'zod';
import { fhirAppointmentSchema } from '../../src/features/appointments/fhir/appointment-schema.ts';
import {
  allergyIntoleranceSchema,
  conditionSchema,
  immunizationSchema,
  medicationRequestSchema,
  medicationStatementSchema,
} from '../../src/features/clinical-lists/fhir/clinical-schemas.ts';
import {
  documentHeaderSchema,
  documentReferenceSchema,
} from '../../src/features/document-references/document-reference-schemas.ts';
import {
  diagnosticReportSchema,
  labHeaderSchema,
  observationSchema,
  resourceVersionSchema,
} from '../../src/features/lab-results/lab-schemas.ts';
import { LOINC_SYSTEM, resourceHeaderSchema, UCUM_SYSTEM } from '../../src/fhir/element-schemas.ts';
import { buildResource } from '../features/clinical-lists/clinical-resources.ts';
import { buildArbitraryInput, mixInFaults } from './arbitrary-input.ts';

// Repeated ids make a bundle amend, retract and refer to the resources of earlier bundles.
const RESOURCE_IDS = [...'abcdefghijklmnopqrstuvwxyz'];

// The import skips a resource whose stored status is later, so most resources share one status.
const labStatus = mixInFaults(
  fc.constant('final'),
  fc.constantFrom(...resourceVersionSchema.shape.status.options),
);

const KNOWN_VALUES = {
  id: RESOURCE_IDS,
  reference: ['Patient/patient', '#a', ...RESOURCE_IDS.map((id) => `Observation/${id}`)],
  resourceType: ['Observation', 'Patient', 'DiagnosticReport'],
  data: [createPdf().toString('base64')],
  system: [LOINC_SYSTEM, UCUM_SYSTEM],
  code: ['laboratory', 'MR', 'HH', 'NOPAT', 'normal', 'mg/dL'],
};

/** Generates an id, a status and up to two other elements of those that the import reads. */
function buildOverrides(
  resourceSchema: z.ZodObject,
  headerSchema: z.ZodObject = labHeaderSchema,
  status = labStatus,
) {
  const elements = Object.entries({ ...headerSchema.shape, ...resourceSchema.shape }).map(
    ([name, schema]) =>
      buildArbitraryInput(z.object({ [name]: schema }), (field) => KNOWN_VALUES[field] ?? []),
  );
  const version = fc.record({ id: fc.constantFrom(...RESOURCE_IDS), status });

  return fc
    .tuple(version, fc.array(fc.oneof(...elements), { maxLength: 2 }))
    .map(([versionElements, otherElements]) =>
      Object.assign({}, versionElements, ...otherElements),
    );
}

function buildContainingReport(observations, overrides) {
  const result = observations.map(({ id }) => ({ reference: `#${id}` }));
  return buildReport([], { contained: observations, result, ...overrides });
}

export function buildArbitraryBundle(patientNumber: string) {
  const observations = fc.uniqueArray(buildOverrides(observationSchema).map(buildObservation), {
    selector: ({ id }) => id,
    maxLength: 3,
  });

  return fc
    .tuple(observations, buildOverrides(diagnosticReportSchema))
    .chain(([results, overrides]) =>
      fc.constantFrom(
        results,
        [buildReport(results, overrides), ...results],
        [buildContainingReport(results, overrides)],
      ),
    )
    .map((resources) => buildBundle(patientNumber, resources));
}

export function buildArbitraryDocumentBundle(patientNumber: string) {
  const status = mixInFaults(fc.constant('current'), fc.constant('superseded'));

  return buildOverrides(documentReferenceSchema, documentHeaderSchema, status).map((overrides) =>
    buildBundle(patientNumber, [buildDocumentReference(overrides)]),
  );
}

export function buildArbitraryClinicalBundle(patientNumber: string) {
  const status = mixInFaults(fc.constant('completed'), fc.constant('active'));
  const resources = Object.entries({
    AllergyIntolerance: allergyIntoleranceSchema,
    Condition: conditionSchema,
    Immunization: immunizationSchema,
    MedicationRequest: medicationRequestSchema,
    MedicationStatement: medicationStatementSchema,
  }).map(([resourceType, schema]) =>
    buildOverrides(schema, resourceHeaderSchema, status).map((overrides) =>
      buildResource(resourceType, overrides),
    ),
  );

  return fc.oneof(...resources).map((resource) => buildBundle(patientNumber, [resource]));
}

export function buildArbitraryAppointmentBundle(patientNumber: string, doctorCode: string) {
  const status = mixInFaults(
    fc.constant('booked'),
    fc.constantFrom(...fhirAppointmentSchema.shape.status.options),
  );
  const participant = ['Patient/patient', `Practitioner/${doctorCode}`].map((reference) => ({
    actor: { reference },
  }));
  const appointment = {
    resourceType: 'Appointment',
    start: '2027-01-20T07:00:00Z',
    end: '2027-01-20T07:30:00Z',
    participant,
  };

  return buildOverrides(fhirAppointmentSchema, resourceHeaderSchema, status).map((overrides) =>
    buildBundle(patientNumber, [{ ...appointment, ...overrides }]),
  );
}
