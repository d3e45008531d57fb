import { formatLabLimits, formatLabResult } from '@portal/contract/clinician-lab-text';
import type { Language } from '@portal/contract/fields';
import { isCriticalFlag } from '@portal/contract/lab-results';
import type { TableCell } from 'pdfmake/interfaces.js';
import { PDF_COLORS } from '../../../pdf/pdf-definition.ts';
import type { FlaggedResults, FlaggedValue } from '../../lab-results/flagged-value-repository.ts';
import { buildDetailedCell, buildSectionTable, type LimitedSection } from './section-table.ts';
import { formatShortDate } from './summary-formats.ts';
import { describeOmission, SUMMARY_MESSAGES } from './summary-messages.ts';

const COLUMN_POINTS = [140, 138, 60, 53, 68];
const MAX_CELL_TEXT_LENGTH = 160;

interface ValueEntry {
  value: FlaggedValue;
  effectiveTime: number;
  cells: TableCell[];
  laterResultCell: TableCell;
}

/** A text result can be a whole report. */
function truncateText(text: string | null): string {
  if (text === null) return '';
  return text.length > MAX_CELL_TEXT_LENGTH ? `${text.slice(0, MAX_CELL_TEXT_LENGTH)} […]` : text;
}

function buildLaterResultCell(
  { laterResult, ...value }: FlaggedValue,
  language: Language,
): TableCell {
  if (!laterResult) return '';

  return buildDetailedCell(
    truncateText(formatLabResult({ ...value, ...laterResult })),
    formatShortDate(laterResult.effectiveAt, language),
  );
}

function buildValueCells(value: FlaggedValue, language: Language): TableCell[] {
  const messages = SUMMARY_MESSAGES[language];
  const result = {
    text: [
      { text: truncateText(formatLabResult(value)), bold: true },
      ` ${messages.labFlags[value.flag]}`,
    ],
    ...(isCriticalFlag(value.flag) && { bold: true, color: PDF_COLORS.danger }),
  };

  return [
    truncateText(value.name),
    buildDetailedCell(result, value.status === 'final' ? null : messages.labStatuses[value.status]),
    buildDetailedCell(formatLabLimits(value) ?? '', truncateText(value.rangeText)),
    buildDetailedCell('', formatShortDate(value.effectiveAt, language)),
  ];
}

/** Keeps the results of a test together, latest first, and shows each later result only once. */
function arrangeRows(entries: ValueEntry[]): TableCell[][] {
  const shownIds = new Set(entries.map(({ value }) => value.id));
  const rows = [];

  for (const testEntries of Map.groupBy(entries, ({ value }) => value.name).values()) {
    testEntries.sort((first, second) => second.effectiveTime - first.effectiveTime);

    for (const { value, cells, laterResultCell } of testEntries) {
      const latestId = value.laterResult?.id ?? value.id;
      rows.push([...cells, shownIds.has(latestId) ? '' : laterResultCell]);
      shownIds.add(latestId);
    }
  }
  return rows;
}

export function createLabSection(
  { values, normalCount, unassessedCount, flaggedCount, criticalCount }: FlaggedResults,
  language: Language,
): LimitedSection {
  const messages = SUMMARY_MESSAGES[language];
  const entries = values.map((value) => ({
    value,
    effectiveTime: Date.parse(value.effectiveAt),
    cells: buildValueCells(value, language),
    laterResultCell: buildLaterResultCell(value, language),
  }));

  return (lineCount) => {
    const shownEntries = entries.slice(0, lineCount);
    const omissionText = describeOmission(flaggedCount - shownEntries.length, language);
    const omittedCriticalCount =
      criticalCount - shownEntries.filter(({ value }) => isCriticalFlag(value.flag)).length;

    return buildSectionTable({
      title: messages.labValues,
      itemCount: flaggedCount,
      columnLabels: [
        messages.labColumns.result,
        messages.labColumns.range,
        messages.date,
        messages.laterResult,
      ],
      columnPoints: COLUMN_POINTS,
      rows: arrangeRows(shownEntries),
      emptyText:
        normalCount + unassessedCount > 0
          ? messages.describeUnflagged(normalCount, unassessedCount)
          : messages.noLabValues,
      omissionText:
        omittedCriticalCount > 0
          ? `${omissionText} ${messages.describeOmittedCritical(omittedCriticalCount)}`
          : omissionText,
    });
  };
}
