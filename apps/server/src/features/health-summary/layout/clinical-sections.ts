import { getDosageText, type ClinicalItem } from '@portal/contract/clinical-lists';
import { isCurrentItem } from '@portal/contract/clinical-status';
import type { Language } from '@portal/contract/fields';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { PDF_COLORS } from '../../../pdf/pdf-definition.ts';
import type { SummaryData } from '../read-summary-data.ts';
import { buildDetailedCell, buildSectionTable, type LimitedSection } from './section-table.ts';
import { formatShortDate } from './summary-formats.ts';
import { describeOmission, SUMMARY_MESSAGES, USER_SOURCE_MARK } from './summary-messages.ts';

const ITEM_COLUMN_POINTS = [195, 200, 80];
const CONDITION_COLUMN_POINTS = [241.5, 241.5];

function markSource(text: string, { source }: Pick<ClinicalItem, 'source'>): string {
  return source === 'user' ? `${text}\u00A0${USER_SOURCE_MARK}` : text;
}

function buildItemName(item: ClinicalItem, language: Language): Content[] {
  const messages = SUMMARY_MESSAGES[language];
  const status = messages.statuses[item.status];

  return [
    { text: markSource(item.name, item), bold: item.kind !== 'condition' && isCurrentItem(item) },
    { text: item.isSevere ? ` ${messages.severe}` : '', bold: true, color: PDF_COLORS.danger },
    { text: status ? ` (${status})` : '' },
  ];
}

function formatStart({ startDate, dateText }: ClinicalItem, language: Language): string {
  return startDate ? formatShortDate(startDate, language) : dateText;
}

function buildItemRow(item: ClinicalItem, language: Language): TableCell[] {
  const { until } = SUMMARY_MESSAGES[language];
  const end = item.endDate && `${until} ${formatShortDate(item.endDate, language)}`;

  return [
    { text: buildItemName(item, language) },
    buildDetailedCell(getDosageText(item, language) || item.reaction, item.note),
    buildDetailedCell('', formatStart(item, language), end),
  ];
}

export function buildAllergySection(
  { allergies, allergyStatement: statement }: SummaryData,
  language: Language,
): Content {
  const messages = SUMMARY_MESSAGES[language];

  return buildSectionTable({
    title: messages.allergies,
    itemCount: allergies.length,
    columnLabels: [messages.reaction, messages.since],
    columnPoints: ITEM_COLUMN_POINTS,
    rows: allergies.map((allergy) => buildItemRow(allergy, language)),
    emptyText: statement
      ? markSource(messages.statements[statement.type], statement)
      : messages.noneRecorded,
    isAlert: allergies.length > 0,
  });
}

export function createMedicationSection(
  title: string,
  medications: ClinicalItem[],
  language: Language,
): LimitedSection {
  const messages = SUMMARY_MESSAGES[language];
  const rows = medications.map((medication) => buildItemRow(medication, language));

  return (lineCount) =>
    buildSectionTable({
      title,
      itemCount: rows.length,
      columnLabels: [messages.dosage, messages.since],
      columnPoints: ITEM_COLUMN_POINTS,
      rows: rows.slice(0, lineCount),
      emptyText: messages.noneRecorded,
      omissionText: describeOmission(rows.length - lineCount, language),
    });
}

/** Has two conditions on each line. */
export function createConditionSection(
  conditions: ClinicalItem[],
  language: Language,
): LimitedSection {
  const messages = SUMMARY_MESSAGES[language];
  const cells = conditions.map((condition) => ({
    text: [
      ...buildItemName(condition, language),
      { text: `  ${formatStart(condition, language)}`, style: 'detail' },
    ],
  }));
  const rows = cells.flatMap((cell, index) =>
    index % 2 === 0 ? [[cell, cells[index + 1] ?? '']] : [],
  );

  return (lineCount) =>
    buildSectionTable({
      title: messages.conditions,
      itemCount: cells.length,
      columnLabels: [''],
      columnPoints: CONDITION_COLUMN_POINTS,
      rows: rows.slice(0, lineCount),
      emptyText: messages.noneRecorded,
      omissionText: describeOmission(cells.length - 2 * lineCount, language),
    });
}
