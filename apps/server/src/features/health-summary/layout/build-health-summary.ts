import type { Language } from '@portal/contract/fields';
import type { UnitPreferences } from '@portal/contract/unit-preferences';
import type { Content } from 'pdfmake/interfaces.js';
import type { PdfDefinition } from '../../../pdf/pdf-definition.ts';
import { MAX_SECTION_ROW_COUNT, type SummaryData } from '../read-summary-data.ts';
import {
  buildAllergySection,
  createConditionSection,
  createMedicationSection,
} from './clinical-sections.ts';
import { createFollowUpSection } from './follow-up-section.ts';
import { createIndicatorSection } from './indicator-section.ts';
import { createLabSection } from './lab-section.ts';
import { formatShortDate } from './summary-formats.ts';
import { SUMMARY_MESSAGES, USER_SOURCE_MARK } from './summary-messages.ts';

const MAX_PAGE_COUNT = 2;

/** The limits per section to try when the whole summary exceeds `MAX_PAGE_COUNT`. */
const REDUCED_LINE_COUNTS = [60, 50, 42, 36, 30, 25, 21, 18, 15, 12, 9, 6, 4, 2, 1, 0];

function buildHeader(
  { patient, startDate, today, lastVisit }: SummaryData,
  language: Language,
): Content[] {
  const messages = SUMMARY_MESSAGES[language];
  const formatDate = (date: string): string => formatShortDate(date, language);

  const patientLines = [
    { text: patient.name, fontSize: 12, bold: true },
    `${messages.birthDate}: ${formatDate(patient.birthDate)}`,
  ];
  const periodLines = [
    {
      text: `${messages.period}: ${formatDate(startDate)} – ${formatDate(today)}`,
      bold: true,
      marginTop: 3.5,
    },
    lastVisit
      ? `${messages.lastVisit}: ${formatDate(lastVisit.date)}, ${lastVisit.doctorName}`
      : '',
  ];

  return [
    {
      columns: [
        { stack: patientLines, width: '45%' },
        { stack: periodLines, width: '55%', alignment: 'right' },
      ],
      fontSize: 9,
    },
    patient.isLinked ? [] : { text: messages.notLinked, fontSize: 9, bold: true, marginTop: 6 },
  ];
}

export function buildHealthSummary(
  data: SummaryData,
  units: UnitPreferences,
  language: Language,
): PdfDefinition {
  const { patient, today, medications, pendingMedications } = data;
  const messages = SUMMARY_MESSAGES[language];

  const buildMedicationSection = createMedicationSection(
    messages.medications,
    medications,
    language,
  );
  const requiredContent = [
    ...buildHeader(data, language),
    buildAllergySection(data, language),
    buildMedicationSection(medications.length),
  ];
  const limitedSections = [
    ...(pendingMedications.length > 0
      ? [createMedicationSection(messages.pendingMedications, pendingMedications, language)]
      : []),
    createConditionSection(data.conditions, language),
    createLabSection(data.labResults, language),
    createIndicatorSection(data, units, language),
    createFollowUpSection(data, language),
  ];

  function buildContent(lineCount: number): Content[] {
    return [...requiredContent, ...limitedSections.map((buildSection) => buildSection(lineCount))];
  }

  return {
    language,
    title: messages.title,
    footerText: {
      stack: [
        `${USER_SOURCE_MARK} ${messages.userSource}`,
        `${patient.name} · ${messages.describeIssue(formatShortDate(today, language))}`,
      ],
      style: 'detail',
    },
    content: buildContent(MAX_SECTION_ROW_COUNT),
    pageLimit: {
      maxPageCount: MAX_PAGE_COUNT,
      shorterContents: REDUCED_LINE_COUNTS.map(buildContent),
    },
  };
}
