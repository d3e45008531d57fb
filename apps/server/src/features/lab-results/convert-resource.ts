import type { LabStatus, ReportCategory } from '@portal/contract/lab-results';
import { computeRangeFlag } from '@portal/contract/range-flag';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Selectable } from 'kysely';
import type { LabReports, LabValues } from '../../database/tables.generated.ts';
import { isRtf, omitRtf } from '../../fhir/attachments.ts';
import { getConceptText, LOINC_SYSTEM, type Concept } from '../../fhir/element-schemas.ts';
import {
  formatQuantity,
  formatRange,
  getNumber,
  getUcumCode,
  getUnit,
} from '../../fhir/quantities.ts';
import { describeInterpretation, findInterpretationFlag } from './interpretations.ts';
import type { Component, DiagnosticReport, Observation, PublishedResource } from './lab-schemas.ts';
import { listExtensionTexts, type ResourceAttachments } from './read-lab-attachments.ts';
import { convertReferenceRanges } from './reference-range.ts';

export type ReportContent = Omit<
  Selectable<LabReports>,
  'id' | 'patientId' | 'releaseAt' | 'selfOnly'
>;
export type ValueContent = Omit<
  Selectable<LabValues>,
  'id' | 'patientId' | 'observationId' | 'sortIndex' | 'testKey' | 'unitKey'
>;
type CommonContent = Pick<ReportContent, keyof ReportContent & keyof ValueContent>;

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

/** Prefers LOINC, so that results from laboratories with different local codes share a trend. */
function findCoding(concept: Concept | undefined): Concept['coding'][number] | undefined {
  const codings = (concept?.coding ?? []).filter(
    ({ system = '', code }) => code && !PLACEHOLDER_SYSTEM_PATTERN.test(system),
  );
  return codings.find(({ system }) => system === LOINC_SYSTEM) ?? codings[0];
}

function convertCommonElements(
  { code, status }: Pick<PublishedResource, 'code' | 'status'>,
  effectiveTime: string,
): CommonContent {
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
    omitRtf(component.valueString) ??
    getConceptText(component.valueCodeableConcept) ??
    component.valueBoolean?.toString() ??
    formatRange(component.valueRange) ??
    component.valueDateTime ??
    component.valueTime
  );
}

function isPanel({ component, hasMember }: Observation): boolean {
  return component.length > 0 || hasMember.length > 0;
}

function joinLines(...lines: (string | null | undefined)[]): string | null {
  return lines.filter(Boolean).join('\n') || null;
}

/** Without `value[x]`, the result is in an interpretation or a text extension. */
function convertTexts(
  component: Component,
  isValueExpected: boolean,
): Pick<ValueContent, 'valueText' | 'note'> {
  const { interpretation, dataAbsentReason } = component;
  const valueText = findValueText(component) ?? null;
  const note = joinLines(...component.note.map(({ text }) => omitRtf(text)));
  // An interpretation that is not a flag, such as "Resistant", is part of the result.
  const finding = joinLines(
    ...interpretation
      .filter((concept) => !findInterpretationFlag(concept))
      .map(describeInterpretation),
  );

  if (!isValueExpected || valueText !== null || dataAbsentReason) {
    return { valueText, note: joinLines(getConceptText(dataAbsentReason), finding, note) };
  }

  const resultText = joinLines(finding, ...listExtensionTexts(component).map(omitRtf));
  return {
    valueText: resultText ?? joinLines(...interpretation.map(describeInterpretation)),
    note,
  };
}

function convertComponent(
  component: Component,
  observation: Observation,
  effectiveTime: string,
): ValueContent {
  const quantity = component.valueQuantity ?? { value: component.valueInteger?.toString() };
  const valueCoding = findCoding(component.valueCodeableConcept);
  const measurement = {
    value: getNumber(quantity),
    comparator: quantity.comparator ?? null,
    ...convertReferenceRanges(component.referenceRange, quantity),
  };
  const flag = findInterpretationFlag(...component.interpretation) ?? computeRangeFlag(measurement);
  const isCancelled = observation.status === 'cancelled';
  const isPanelHeading = component === observation && isPanel(observation);

  return {
    ...convertCommonElements({ code: component.code, status: observation.status }, effectiveTime),
    ...measurement,
    ...convertTexts(component, measurement.value === null && !isPanelHeading && !isCancelled),
    valueDigits: quantity.value ?? null,
    valueCodeSystem: valueCoding?.system ?? null,
    valueCode: valueCoding?.code ?? null,
    unit: getUnit(quantity) ?? null,
    ucumCode: getUcumCode(quantity) ?? null,
    flag: isCancelled ? null : flag,
    hasAttachment: component.valueAttachment !== undefined || isRtf(component.valueString),
  };
}

/** Returns the value of `observation`, then one value per component. */
export function convertObservation(
  observation: Observation,
  effectiveTime: string,
  attachments: ResourceAttachments,
): ValueContent[] {
  const ownValue = convertComponent(observation, observation, effectiveTime);
  const componentValues = observation.component.map((component) =>
    convertComponent(component, observation, effectiveTime),
  );

  const { value, valueText, flag } = ownValue;
  const note = joinLines(ownValue.note, attachments.text);
  const hasOwnResult =
    observation.note.some(({ text }) => isRtf(text)) ||
    [value, valueText, flag, note].some((field) => field !== null);
  if (isPanel(observation) && !hasOwnResult) return componentValues;

  return [{ ...ownValue, note, hasAttachment: attachments.files.length > 0 }, ...componentValues];
}

/** Returns the report of an Observation that no DiagnosticReport lists. */
export function convertObservationToReport(
  observation: Observation,
  effectiveTime: string,
): ReportContent {
  return {
    ...convertCommonElements(observation, effectiveTime),
    category: 'laboratory',
    conclusion: null,
    codedConclusion: null,
    narrative: null,
  };
}

export function convertReport(
  report: DiagnosticReport,
  category: ReportCategory,
  effectiveTime: string,
  attachments: ResourceAttachments,
): ReportContent {
  const conclusion = omitRtf(report.conclusion) ?? null;
  const codeTexts = report.conclusionCode.map(getConceptText).filter((text) => text !== conclusion);

  return {
    ...convertCommonElements(report, effectiveTime),
    category,
    conclusion,
    codedConclusion: joinLines(...codeTexts),
    narrative: attachments.text,
  };
}
