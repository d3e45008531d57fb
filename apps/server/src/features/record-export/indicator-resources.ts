import { INDICATOR_UNITS, type IndicatorType } from '@portal/contract/indicator-rules';
import { UCUM_SYSTEM } from '../../fhir/element-schemas.ts';
import type { IndicatorRow } from './export-repository.ts';
import {
  buildHl7Concept,
  buildLoincConcept,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';
import { INDICATOR_LABELS, SOURCE_LABELS } from './indicator-labels.ts';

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

function buildValueElement({ type, value, diastolic }: IndicatorRow): object {
  const unit = {
    unit: INDICATOR_UNITS[type],
    system: UCUM_SYSTEM,
    code: INDICATOR_CODES[type].ucum,
  };
  if (diastolic === null) return { valueQuantity: { value, ...unit } };

  return {
    component: [
      { code: SYSTOLIC_CONCEPT, valueQuantity: { value, ...unit } },
      { code: DIASTOLIC_CONCEPT, valueQuantity: { value: diastolic, ...unit } },
    ],
  };
}

export function buildIndicatorObservation(row: IndicatorRow, subject: Reference): ExportedResource {
  const { loinc, category } = INDICATOR_CODES[row.type];

  return {
    resourceType: 'Observation',
    id: row.id,
    status: 'final',
    category: category && [buildHl7Concept('observation-category', category)],
    code: buildLoincConcept(loinc, INDICATOR_LABELS[row.type].en),
    subject,
    effectiveDateTime: row.localInstant,
    performer: [subject],
    ...buildValueElement(row),
    note: buildTextList(row.note),
    method: { text: SOURCE_LABELS[row.source].en },
  };
}
