import type { ReportCategory } from '@portal/contract/lab-results';
import { buildJsonDecimal } from '../../fhir/decimals.ts';
import { UCUM_SYSTEM } from '../../fhir/element-schemas.ts';
import { findInterpretationCode } from '../lab-results/interpretations.ts';
import type { LabReportRow, LabValueRow } from './export-repository.ts';
import {
  buildHl7Concept,
  buildReference,
  buildTextList,
  type ExportedResource,
  type Reference,
} from './fhir-elements.ts';

// Sections of HL7 table 0074.
const SECTION_BY_CATEGORY: Record<ReportCategory, string> = {
  laboratory: 'LAB',
  pathology: 'SP',
  genetics: 'GE',
  imaging: 'RAD',
  other: 'OTH',
};

function buildConcept(system: string | null, code: string | null, text: string): object {
  return { coding: code ? [{ system: system ?? undefined, code }] : undefined, text };
}

function buildQuantity(
  value: number | null,
  digits: string | null,
  { unit, ucumCode }: LabValueRow,
): object | undefined {
  if (value === null) return undefined;
  return {
    value: digits === null ? value : buildJsonDecimal(digits),
    unit: unit ?? undefined,
    ...(ucumCode && { system: UCUM_SYSTEM, code: ucumCode }),
  };
}

function buildValueElement(row: LabValueRow): object {
  const { value, comparator, valueText, valueCodeSystem, valueCode } = row;

  if (value !== null)
    return {
      valueQuantity: {
        ...buildQuantity(value, row.valueDigits, row),
        comparator: comparator ?? undefined,
      },
    };
  if (valueText === null) return {};
  if (valueCode)
    return { valueCodeableConcept: buildConcept(valueCodeSystem, valueCode, valueText) };
  return { valueString: valueText };
}

function buildReferenceRanges(row: LabValueRow): object[] | undefined {
  const low = buildQuantity(row.rangeLow, row.rangeLowDigits, row);
  const high = buildQuantity(row.rangeHigh, row.rangeHighDigits, row);
  const text = row.rangeText ?? undefined;

  const ranges = [
    ...(low || high || text ? [{ low, high, text }] : []),
    ...row.otherRanges.map((otherText) => ({ type: { text: 'Other' }, text: otherText })),
  ];
  return ranges.length > 0 ? ranges : undefined;
}

export function buildLabObservation(row: LabValueRow, subject: Reference): ExportedResource {
  const interpretationCode = row.isCancelled ? undefined : findInterpretationCode(row.flag);

  return {
    resourceType: 'Observation',
    id: row.id,
    status: row.isCancelled ? 'cancelled' : row.status,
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

function buildTextAttachment(text: string): object {
  return { contentType: 'text/plain; charset=utf-8', data: Buffer.from(text).toString('base64') };
}

export function buildDiagnosticReport(row: LabReportRow, subject: Reference): ExportedResource {
  return {
    resourceType: 'DiagnosticReport',
    id: row.id,
    status: row.status,
    category: [buildHl7Concept('v2-0074', SECTION_BY_CATEGORY[row.category])],
    code: buildConcept(row.codeSystem, row.code, row.name),
    subject,
    effectiveDateTime: row.effectiveText,
    result: row.valueIds.length > 0 ? row.valueIds.map(buildReference) : undefined,
    conclusion: row.conclusion ?? undefined,
    conclusionCode: buildTextList(row.codedConclusion),
    presentedForm: row.narrative ? [buildTextAttachment(row.narrative)] : undefined,
  };
}
