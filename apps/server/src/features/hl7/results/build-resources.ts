import type { FhirResource } from '@portal/contract/fhir-bundles';
import { isRtf } from '../../../fhir/attachments.ts';
import { deriveUuid } from '../../../text/derive-uuid.ts';
import { isLatestVersion } from './merge-reports.ts';
import { createResultFile } from './read-embedded-files.ts';
import type {
  ObservationElements,
  ReportState,
  ResultStatus,
  ResultValue,
  TranslatedReport,
} from './report-state.ts';

const WITHHOLDING_META = { security: [{ code: 'NOPAT' }] };
const LABORATORY_CATEGORY = [{ coding: [{ code: 'laboratory' }] }];
const PROVISIONAL_STATUSES: ResultStatus[] = ['partial', 'preliminary', 'unknown'];

// A report without OBR-25 has the first of these statuses that one of its values has.
const REPORT_STATUS_BY_VALUE_STATUS: [ResultStatus, ResultStatus][] = [
  ['registered', 'partial'],
  ['preliminary', 'preliminary'],
  ['unknown', 'unknown'],
  ['amended', 'amended'],
  ['appended', 'amended'],
  ['corrected', 'amended'],
  ['final', 'final'],
  ['cancelled', 'cancelled'],
];

/** An entry of the bundle. An Observation has the key of its value. */
export interface ReportEntry {
  resource: FhirResource;
  valueKey?: string;
}

/** Applies the finalizations. One whose value has not arrived gives a value without content. */
function listCurrentValues({ values, finalizations }: ReportState, now: Date): ResultValue[] {
  const valueByKey = new Map(values.map((value) => [value.key, value]));

  for (const { note, ...finalization } of finalizations) {
    const { key } = finalization;
    const value = valueByKey.get(key);

    if (!value) {
      valueByKey.set(key, { ...finalization, status: 'final', observations: [], files: [] });
    } else if (
      PROVISIONAL_STATUSES.includes(value.status) &&
      isLatestVersion(finalization, value, now)
    ) {
      const observations = value.observations.map((observation) =>
        note ? { ...observation, note: [{ text: note }] } : observation,
      );
      valueByKey.set(key, { ...value, status: 'final', observations });
    }
  }
  return [...valueByKey.values()].filter(({ status }) => status !== 'entered-in-error');
}

function hasContent({ observations, files }: ResultValue): boolean {
  return observations.length > 0 || files.length > 0;
}

/** False for an order whose values are all pending, unverified, withheld or removed. */
export function hasResult({ status, isWithheld, note, values }: ReportState): boolean {
  if (isWithheld || !status) return false;
  if (values.length === 0) return status === 'cancelled' || (Boolean(note) && status !== 'partial');

  return values.some(
    (value) => hasContent(value) && (value.status !== 'registered' || status === 'cancelled'),
  );
}

function getReportStatus(report: ReportState, values: ResultValue[]): ResultStatus {
  if (report.values.length > 0 && !values.some(hasContent)) return 'entered-in-error';
  if (report.status && report.status !== 'unknown') return report.status;

  const [, status = 'unknown'] =
    REPORT_STATUS_BY_VALUE_STATUS.find(([valueStatus]) =>
      values.some((value) => value.status === valueStatus),
    ) ?? [];
  return status;
}

function isPlainText({
  valueString,
  interpretation = [],
  note = [],
}: ObservationElements): boolean {
  return (
    valueString !== undefined && !isRtf(valueString) && interpretation.length + note.length === 0
  );
}

/** Returns the text of a report that consists of text lines, such as a radiologist's. */
function findNarrative(values: ResultValue[]): string | undefined {
  const observations = values.flatMap((value) => value.observations);
  const isTextOnly = values.every((value) => value.isText || value.files.length > 0);
  if (!isTextOnly || !observations.every(isPlainText)) return undefined;

  const sections = [...Map.groupBy(observations, ({ code }) => code.text)].map(
    ([heading, lines]) => ({ heading, text: lines.map((line) => line.valueString).join('\n') }),
  );
  if (!sections.some(({ text }) => text.trim().includes('\n'))) return undefined;

  return sections.length === 1
    ? sections[0]?.text
    : sections.map(({ heading, text }) => `${heading}\n${text}`).join('\n\n');
}

/** Converts the whole of `report` to a DiagnosticReport, which is first, and its Observations. */
export function buildReportEntries(
  { key, patientNumber, state: report }: TranslatedReport,
  now: Date,
): ReportEntry[] {
  const values = listCurrentValues(report, now);
  const narrative = findNarrative(values);
  const files = values.flatMap((value) => value.files);
  if (narrative) files.unshift(createResultFile('text/plain', Buffer.from(narrative)));

  const references: { reference: string }[] = [];
  const entries: ReportEntry[] = [];

  function addObservation(value: ResultValue, index: number, elements: object | undefined): void {
    const id = deriveUuid(`${key}/${value.key}/${index}`);
    const header = { resourceType: 'Observation', id, category: LABORATORY_CATEGORY };

    references.push({ reference: `Observation/${id}` });
    if (elements)
      entries.push({
        valueKey: value.key,
        resource: { ...header, status: value.status, ...elements },
      });
  }

  for (const value of values) {
    if (value.isWithheld) addObservation(value, 0, { meta: WITHHOLDING_META });
    // A listed Observation that is not in the bundle makes the report incomplete.
    else if (!hasContent(value)) addObservation(value, 0, undefined);
    else if (!narrative)
      value.observations.forEach((elements, index) => addObservation(value, index, elements));
  }

  const resource = {
    resourceType: 'DiagnosticReport',
    id: deriveUuid(key),
    meta: report.isWithheld ? WITHHOLDING_META : undefined,
    subject: { identifier: { type: { coding: [{ code: 'MR' }] }, value: patientNumber.value } },
    status: report.isWithheld ? 'unknown' : getReportStatus(report, values),
    category: [{ coding: (report.categoryCodes ?? ['LAB']).map((code) => ({ code })) }],
    code: report.code,
    effectiveDateTime: report.collectedAt,
    issued: report.issuedAt,
    performer: [{ display: report.facility }],
    conclusion: report.note,
    result: references,
    presentedForm: files.map(({ contentType, data }) => ({ contentType, data })),
  };
  return [{ resource }, ...entries];
}
