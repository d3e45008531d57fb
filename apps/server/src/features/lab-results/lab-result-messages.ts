import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { Language } from '@portal/contract/fields';
import type { NewNotification, NotificationText } from '../../notifications/create-notification.ts';
import { formatDate } from '../../time/hospital-time.ts';
import type { ChangedReport } from './lab-import-repository.ts';

type ReportChange = 'published' | 'updated';

const MAX_NAMED_REPORT_COUNT = 3;

const TEXTS: Record<ReportChange, Record<Language, Omit<NotificationText, 'body'>>> = {
  published: {
    en: { title: 'New lab results', lockScreenBody: 'Open the app to see the results.' },
    tr: {
      title: 'Yeni tahlil sonuçları',
      lockScreenBody: 'Sonuçları görmek için uygulamayı açın.',
    },
  },
  updated: {
    en: { title: 'Lab results updated', lockScreenBody: 'Open the app to see the latest results.' },
    tr: {
      title: 'Tahlil sonuçları güncellendi',
      lockScreenBody: 'Güncel sonuçları görmek için uygulamayı açın.',
    },
  },
};

function describeReports(reports: ChangedReport[], language: Language): string[] {
  const lines = reports
    .slice(0, MAX_NAMED_REPORT_COUNT)
    .map(
      ({ name, effectiveAt }) => `${name}, ${formatDate(getCalendarDate(effectiveAt), language)}`,
    );

  const remainingCount = reports.length - lines.length;
  if (remainingCount === 0) return lines;

  return [
    ...lines,
    language === 'tr' ? `ve ${remainingCount} sonuç daha` : `and ${remainingCount} more`,
  ];
}

export function buildResultNotification(
  reports: ChangedReport[],
  change: ReportChange,
): NewNotification {
  const onlyReport = reports.length === 1 ? reports[0] : undefined;
  const namedReportIds = reports.slice(0, MAX_NAMED_REPORT_COUNT).map(({ id }) => id);

  return {
    type: 'result-ready',
    // A repeated import changes no report and builds no notification, so every call is distinct.
    // deleteOrphanedNotifications reads namedReportIds from the key.
    deduplicationKey: `lab-import:${randomUUID()}:${namedReportIds.join(',')}`,
    path: onlyReport ? `/lab-results/${onlyReport.id}` : '/lab-results',
    composeText: (language, patientName) => ({
      ...TEXTS[change][language],
      body: [patientName, ...describeReports(reports, language)].join('\n'),
    }),
  };
}
