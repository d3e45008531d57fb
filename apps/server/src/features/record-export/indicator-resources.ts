import { INDICATOR_UNITS, type IndicatorType } from '@portal/contract/indicator-rules';
import { UCUM_SYSTEM } from '../../fhir/element-schemas.ts';
import { deriveUuid } from '../../text/derive-uuid.ts';
import type { TargetRow } from '../indicators/target-repository.ts';
import type { IndicatorRow } from './export-repository.ts';
import {
  buildHl7Concept,
  buildLoincConcept,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';
import {
  INDICATOR_LABELS,
  MEAL_CONTEXT_LABELS,
  REDUNDANT_ENTRY_LABEL,
  SOURCE_LABELS,
} from './indicator-labels.ts';

const INDICATOR_CODES: Record<IndicatorType, { loinc: string; ucum: string; category?: string }> = {
  bloodPressure: { loinc: '85354-9', ucum: 'mm[Hg]', category: 'vital-signs' },
  // It has no category, because a reader would take `laboratory` for a laboratory's result.
  glucose: { loinc: '2339-0', ucum: 'mg/dL' },
  weight: { loinc: '29463-7', ucum: 'kg', category: 'vital-signs' },
  bmi: { loinc: '39156-5', ucum: 'kg/m2', category: 'vital-signs' },
  pulse: { loinc: '8867-4', ucum: '/min', category: 'vital-signs' },
  temperature: { loinc: '8310-5', ucum: 'Cel', category: 'vital-signs' },
  height: { loinc: '8302-2', ucum: 'cm', category: 'vital-signs' },
  steps: { loinc: '41950-7', ucum: '/d', category: 'activity' },
  heartRate: { loinc: '8867-4', ucum: '/min', category: 'vital-signs' },
  bodyFat: { loinc: '41982-0', ucum: '%', category: 'exam' },
};

const SYSTOLIC_CONCEPT = buildLoincConcept('8480-6', 'Systolic blood pressure');
const DIASTOLIC_CONCEPT = buildLoincConcept('8462-4', 'Diastolic blood pressure');

function buildIndicatorConcept(type: IndicatorType): object {
  return buildLoincConcept(INDICATOR_CODES[type].loinc, INDICATOR_LABELS[type].en);
}

function buildQuantity(type: IndicatorType, value: number | null): object | undefined {
  if (value === null) return undefined;

  return {
    value,
    unit: INDICATOR_UNITS[type],
    system: UCUM_SYSTEM,
    code: INDICATOR_CODES[type].ucum,
  };
}

function buildValueElement({ type, value, diastolic, mealContext }: IndicatorRow): object {
  const valueQuantity = buildQuantity(type, value);

  if (diastolic !== null) {
    return {
      component: [
        { code: SYSTOLIC_CONCEPT, valueQuantity },
        { code: DIASTOLIC_CONCEPT, valueQuantity: buildQuantity(type, diastolic) },
      ],
    };
  }
  if (!mealContext) return { valueQuantity };

  const valueCodeableConcept = { text: MEAL_CONTEXT_LABELS[mealContext].en };
  return { valueQuantity, component: [{ code: { text: 'Meal context' }, valueCodeableConcept }] };
}

function buildNotes({ note, isRedundant }: IndicatorRow): object[] | undefined {
  const notes = buildTextList(note);
  return isRedundant ? [...(notes ?? []), { text: REDUNDANT_ENTRY_LABEL.en }] : notes;
}

export function buildIndicatorObservation(row: IndicatorRow, subject: Reference): ExportedResource {
  const { category } = INDICATOR_CODES[row.type];

  return {
    resourceType: 'Observation',
    id: row.id,
    status: 'final',
    category: category && [buildHl7Concept('observation-category', category)],
    code: buildIndicatorConcept(row.type),
    subject,
    effectiveDateTime: row.localInstant,
    performer: [subject],
    ...buildValueElement(row),
    note: buildNotes(row),
    method: { text: SOURCE_LABELS[row.source].en },
  };
}

export function buildIndicatorGoal(row: TargetRow, subject: Reference): ExportedResource {
  const { type } = row;
  const concept = type === 'bloodPressure' ? SYSTOLIC_CONCEPT : buildIndicatorConcept(type);
  const ranges = [
    { measure: concept, min: row.min, max: row.max },
    { measure: DIASTOLIC_CONCEPT, min: row.diastolicMin, max: row.diastolicMax },
  ].filter(({ min, max }) => min !== null || max !== null);

  return {
    resourceType: 'Goal',
    id: deriveUuid(`target:${subject.reference} ${type}`),
    lifecycleStatus: 'active',
    description: { text: `${INDICATOR_LABELS[type].en} target` },
    subject,
    expressedBy: subject,
    target: ranges.map(({ measure, min, max }) => ({
      measure,
      detailRange: { low: buildQuantity(type, min), high: buildQuantity(type, max) },
    })),
  };
}
