import { UCUM_SYSTEM } from '../lab-results/fhir-schemas.ts';
import { findInterpretationCode } from '../lab-results/lab-flags.ts';
import type { LabReportRow, LabValueRow } from './export-repository.ts';
import {
  buildHl7Concept,
  buildReference,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';

function buildConcept(system: string | null, code: string | null, text: string): object {
  return { coding: code ? [{ system: system ?? undefined, code }] : undefined, text };
}

function buildQuantity(value: number | null, { unit, ucumCode }: LabValueRow): object | undefined {
  if (value === null) return undefined;
  return {
    value,
    unit: unit ?? undefined,
    ...(ucumCode && { system: UCUM_SYSTEM, code: ucumCode }),
  };
}

function buildValueElement(row: LabValueRow): object {
  const { value, comparator, valueText, valueCodeSystem, valueCode } = row;

  if (value !== null)
    return { valueQuantity: { ...buildQuantity(value, row), comparator: comparator ?? undefined } };
  if (valueText === null) return {};
  if (valueCode)
    return { valueCodeableConcept: buildConcept(valueCodeSystem, valueCode, valueText) };
  return { valueString: valueText };
}

function buildReferenceRanges(row: LabValueRow): object[] | undefined {
  const low = buildQuantity(row.rangeLow, row);
  const high = buildQuantity(row.rangeHigh, row);
  const text = row.rangeText ?? undefined;

  return low || high || text ? [{ low, high, text }] : undefined;
}

export function buildLabObservation(row: LabValueRow, subject: Reference): ExportedResource {
  const interpretationCode = findInterpretationCode(row.flag);

  return {
    resourceType: 'Observation',
    id: row.id,
    status: row.status,
    category: [buildHl7Concept('observation-category', 'laboratory')],
    code: buildConcept(row.codeSystem, row.code, row.name),
    subject,
    effectiveDateTime: row.effectiveText,
    ...buildValueElement(row),
    interpretation: interpretationCode && [
      buildHl7Concept('v3-ObservationInterpretation', interpretationCode),
    ],
    note: buildTextList(row.note),
    referenceRange: buildReferenceRanges(row),
  };
}

export function buildDiagnosticReport(row: LabReportRow, subject: Reference): ExportedResource {
  return {
    resourceType: 'DiagnosticReport',
    id: row.id,
    status: row.status,
    category: [buildHl7Concept('v2-0074', 'LAB')],
    code: buildConcept(row.codeSystem, row.code, row.name),
    subject,
    effectiveDateTime: row.effectiveText,
    result: row.valueIds.length > 0 ? row.valueIds.map(buildReference) : undefined,
    conclusion: row.conclusion ?? undefined,
  };
}
