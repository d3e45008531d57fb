import { clinicalKindSchema } from '@portal/contract/clinical-status';
import { listClinicalItems } from '@portal/test-support/clinical-lists';
import { buildCodedConcept } from '@portal/test-support/lab-results';

const PATIENT = { reference: 'Patient/patient' };
const MEDICATION = {
  subject: PATIENT,
  status: 'active',
  medicationCodeableConcept: { text: 'Ramipril' },
};

const DEFAULTS_BY_TYPE = {
  MedicationRequest: { ...MEDICATION, intent: 'order' },
  MedicationStatement: MEDICATION,
  AllergyIntolerance: {
    patient: PATIENT,
    code: { text: 'Latex' },
    ...buildClinicalStatus('active'),
  },
  Condition: { subject: PATIENT, code: { text: 'Asthma' }, ...buildClinicalStatus('active') },
  Immunization: { patient: PATIENT, status: 'completed', vaccineCode: { text: 'Tetanus' } },
};

export const RESOURCE_TYPES = Object.keys(DEFAULTS_BY_TYPE);

export function buildClinicalStatus(code: string) {
  return { clinicalStatus: buildCodedConcept(code) };
}

export function buildVerificationStatus(code: string) {
  return { verificationStatus: buildCodedConcept(code) };
}

/** The default `id` is constant, so two resources of one type are versions of each other. */
export function buildResource(resourceType: string, overrides = {}) {
  return { resourceType, id: 'item', ...DEFAULTS_BY_TYPE[resourceType], ...overrides };
}

export async function listAllItems(profile) {
  const lists = await Promise.all(
    clinicalKindSchema.options.map((kind) => listClinicalItems(profile, kind)),
  );
  return lists.flat();
}
