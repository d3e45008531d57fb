import type { AllergyStatement } from '@portal/contract/clinical-lists';
import type { ClinicalStatus } from '@portal/contract/clinical-status';
import { deriveUuid } from '../../text/derive-uuid.ts';
import type { ExportedItem } from './clinical-export-repository.ts';
import {
  buildHl7Concept,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';

const MEDICATION_STATUS_CODES: Partial<Record<ClinicalStatus, string>> = {
  active: 'active',
  planned: 'intended',
  scheduled: 'intended',
  onHold: 'on-hold',
  stopped: 'stopped',
  cancelled: 'not-taken',
  completed: 'completed',
  expired: 'completed',
};

const STATEMENT_CODINGS = {
  noKnownAllergies: { code: '716186003', display: 'No known allergy' },
  noKnownDrugAllergies: { code: '409137002', display: 'No known drug allergy' },
};

function buildNameConcept({ name, codings }: ExportedItem): object {
  return { coding: codings.length > 0 ? codings : undefined, text: name };
}

/** The user can be the patient or a caregiver, so this is not a reference to the Patient. */
function buildAsserter({ source }: Pick<ExportedItem, 'source'>): object | undefined {
  return source === 'user' ? { display: 'The patient or a caregiver' } : undefined;
}

function buildMedicationStatement(item: ExportedItem, subject: Reference): ExportedResource {
  const { id, status, startDate, endDate, dosage } = item;
  const period = { start: startDate ?? undefined, end: endDate ?? undefined };

  return {
    resourceType: 'MedicationStatement',
    id,
    status: MEDICATION_STATUS_CODES[status] ?? 'unknown',
    medicationCodeableConcept: buildNameConcept(item),
    subject,
    effectivePeriod: startDate || endDate ? period : undefined,
    informationSource: buildAsserter(item),
    note: buildTextList(item.note),
    dosage: buildTextList(dosage),
  };
}

/** The elements that AllergyIntolerance and Condition share. */
function buildFindingElements(
  item: ExportedItem,
  clinicalSystem: string,
  verificationSystem: string,
): object {
  const { status, startDate, dateText } = item;
  const isUnconfirmed = status === 'unconfirmed';
  const clinicalStatus = buildHl7Concept(clinicalSystem, isUnconfirmed ? 'active' : status);

  return {
    clinicalStatus: status === 'unknown' ? undefined : clinicalStatus,
    verificationStatus: isUnconfirmed ? buildHl7Concept(verificationSystem, status) : undefined,
    code: buildNameConcept(item),
    ...(startDate ? { onsetDateTime: startDate } : { onsetString: dateText || undefined }),
    asserter: buildAsserter(item),
    note: buildTextList(item.note),
  };
}

function buildAllergyIntolerance(item: ExportedItem, patient: Reference): ExportedResource {
  return {
    resourceType: 'AllergyIntolerance',
    id: item.id,
    patient,
    ...buildFindingElements(item, 'allergyintolerance-clinical', 'allergyintolerance-verification'),
    criticality: item.isSevere ? 'high' : undefined,
    reaction: item.reaction ? [{ manifestation: buildTextList(item.reaction) }] : undefined,
  };
}

function buildCondition(item: ExportedItem, subject: Reference): ExportedResource {
  // FHIR allows an abatement only with these statuses.
  const hasAbated = ['inactive', 'remission', 'resolved'].includes(item.status);

  return {
    resourceType: 'Condition',
    id: item.id,
    subject,
    ...buildFindingElements(item, 'condition-clinical', 'condition-ver-status'),
    abatementDateTime: hasAbated && item.endDate ? item.endDate : undefined,
  };
}

function buildImmunization(item: ExportedItem, patient: Reference): ExportedResource {
  const { id, startDate, dateText } = item;

  return {
    resourceType: 'Immunization',
    id,
    status: 'completed',
    vaccineCode: buildNameConcept(item),
    patient,
    ...(startDate
      ? { occurrenceDateTime: startDate }
      : { occurrenceString: dateText || 'Unknown' }),
    ...(item.source === 'user' && {
      primarySource: false,
      reportOrigin: buildHl7Concept('immunization-origin', 'recall'),
    }),
    note: buildTextList(item.note),
    isSubpotent: item.isSubpotent || undefined,
  };
}

export function buildClinicalResource(item: ExportedItem, subject: Reference): ExportedResource {
  switch (item.kind) {
    case 'medication':
      return buildMedicationStatement(item, subject);
    case 'allergy':
      return buildAllergyIntolerance(item, subject);
    case 'condition':
      return buildCondition(item, subject);
    case 'immunization':
      return buildImmunization(item, subject);
  }
}

export function buildAllergyStatement(
  statement: NonNullable<AllergyStatement>,
  patient: Reference,
): ExportedResource {
  return {
    resourceType: 'AllergyIntolerance',
    id: deriveUuid(`${patient.reference}/${statement.type}`),
    patient,
    clinicalStatus: buildHl7Concept('allergyintolerance-clinical', 'active'),
    code: { coding: [{ system: 'http://snomed.info/sct', ...STATEMENT_CODINGS[statement.type] }] },
    asserter: buildAsserter(statement),
  };
}
