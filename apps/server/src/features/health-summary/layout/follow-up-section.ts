import type { Language } from '@portal/contract/fields';
import type { SummaryData } from '../read-summary-data.ts';
import type { OpenFollowUp } from '../summary-repository.ts';
import { buildSectionTable, type LimitedSection } from './section-table.ts';
import { formatShortDate } from './summary-formats.ts';
import { describeOmission, SUMMARY_MESSAGES } from './summary-messages.ts';

const COLUMN_POINTS = [225, 120, 130];

export function createFollowUpSection(
  { followUps, today }: SummaryData,
  language: Language,
): LimitedSection {
  const messages = SUMMARY_MESSAGES[language];

  function describeStatus({ isMissed, dueDate }: OpenFollowUp): string {
    if (isMissed) return messages.missed;
    return dueDate < today ? messages.overdue : '';
  }

  const rows = followUps.map((followUp) => [
    followUp.description,
    {
      text: [
        `${formatShortDate(followUp.dueDate, language)} `,
        { text: describeStatus(followUp), bold: true },
      ],
    },
    followUp.doctorName,
  ]);

  return (lineCount) =>
    buildSectionTable({
      title: messages.followUps,
      itemCount: rows.length,
      columnLabels: [messages.dueDate, messages.doctor],
      columnPoints: COLUMN_POINTS,
      rows: rows.slice(0, lineCount),
      emptyText: messages.noneRecorded,
      omissionText: describeOmission(rows.length - lineCount, language),
    });
}
