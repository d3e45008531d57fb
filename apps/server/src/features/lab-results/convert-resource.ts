import type { LabStatus } from '@portal/contract/lab-results';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Insertable } from 'kysely';
import type { LabReports, LabValues } from '../../database/tables.generated.ts';
import {
  getConceptText,
  LOINC_SYSTEM,
  type Component,
  type Concept,
  type Observation,
  type PublishedResource,
} from './fhir-schemas.ts';
import { computeRangeFlag, findInterpretationFlag } from './lab-flags.ts';
import { formatQuantity, formatRange, getUcumCode, getUnit } from './quantities.ts';
import { convertReferenceRanges } from './reference-range.ts';

export type ReportContent = Omit<Insertable<LabReports>, 'id' | 'patientId'>;
export type ValueContent = Omit<
  Insertable<LabValues>,
  'id' | 'patientId' | 'observationId' | 'sortIndex'
>;

const STATUS_BY_FHIR_STATUS: Record<PublishedResource['status'], LabStatus> = {
  registered: 'registered',
  partial: 'preliminary',
  preliminary: 'preliminary',
  final: 'final',
  amended: 'amended',
  corrected: 'amended',
  appended: 'amended',
  cancelled: 'cancelled',
  unknown: 'unknown',
};

// Their codes, such as `unknown`, stand for a missing code, so unrelated tests share them.
const PLACEHOLDER_SYSTEM_PATTERN = /(data-absent-reason|NullFlavor)$/;

export function findEffectiveTime({
  effectiveDateTime,
  effectiveInstant,
  effectivePeriod,
}: PublishedResource): string | undefined {
  return effectiveDateTime ?? effectiveInstant ?? effectivePeriod?.start ?? effectivePeriod?.end;
}

/** Prefers LOINC, so that results from laboratories with different local codes share a trend. */
function findCoding(concept: Concept | undefined): Concept['coding'][number] | undefined {
  const codings = (concept?.coding ?? []).filter(
    ({ system = '', code }) => code && !PLACEHOLDER_SYSTEM_PATTERN.test(system),
  );
  return codings.find(({ system }) => system === LOINC_SYSTEM) ?? codings[0];
}

/** Returns the columns that a report and a value have in common. */
export function convertCommonElements(
  { code, status }: Pick<PublishedResource, 'code' | 'status'>,
  effectiveTime: string,
): Omit<ReportContent, 'conclusion'> {
  const coding = findCoding(code);
  const name = getConceptText(code) ?? '';

  return {
    codeSystem: coding?.system ?? null,
    code: coding?.code ?? null,
    name,
    searchText: normalizeSearchText(name),
    status: STATUS_BY_FHIR_STATUS[status],
    effectiveAt: effectiveTime,
    effectiveText: effectiveTime,
  };
}

function findValueText(component: Component): string | undefined {
  if (component.valueRatio) {
    const { numerator, denominator } = component.valueRatio;
    return `${formatQuantity(numerator)}:${formatQuantity(denominator)}`;
  }
  return (
    component.valueString ??
    getConceptText(component.valueCodeableConcept) ??
    component.valueBoolean?.toString() ??
    formatRange(component.valueRange) ??
    component.valueDateTime ??
    component.valueTime
  );
}

function convertComponent(
  component: Component,
  observation: Observation,
  effectiveTime: string,
): ValueContent {
  const quantity = component.valueQuantity ?? { value: component.valueInteger };
  const valueCoding = findCoding(component.valueCodeableConcept);
  const measurement = {
    value: quantity.value ?? null,
    comparator: quantity.comparator ?? null,
    ...convertReferenceRanges(component.referenceRange, quantity),
  };
  const flag = findInterpretationFlag(...component.interpretation) ?? computeRangeFlag(measurement);

  const noteLines = [
    getConceptText(component.dataAbsentReason),
    // An interpretation that is not a flag, such as "Resistant", is part of the result.
    ...component.interpretation
      .filter((concept) => !findInterpretationFlag(concept))
      .map(getConceptText),
    ...(component === observation ? observation.note.map(({ text }) => text) : []),
  ];

  return {
    ...convertCommonElements({ code: component.code, status: observation.status }, effectiveTime),
    ...measurement,
    valueText: findValueText(component) ?? null,
    valueCodeSystem: valueCoding?.system ?? null,
    valueCode: valueCoding?.code ?? null,
    unit: getUnit(quantity) ?? null,
    ucumCode: getUcumCode(quantity) ?? null,
    flag: observation.status === 'cancelled' ? null : flag,
    note: noteLines.filter(Boolean).join('\n') || null,
  };
}

/** Returns the value of `observation`, then one value per component. */
export function convertObservation(
  observation: Observation,
  effectiveTime: string,
): ValueContent[] {
  const ownValue = convertComponent(observation, observation, effectiveTime);
  const componentValues = observation.component.map((component) =>
    convertComponent(component, observation, effectiveTime),
  );

  const isPanel = componentValues.length > 0 || observation.hasMember.length > 0;
  const hasOwnResult = [ownValue.value, ownValue.valueText, ownValue.flag, ownValue.note].some(
    (field) => field !== null,
  );

  return isPanel && !hasOwnResult ? componentValues : [ownValue, ...componentValues];
}
