import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { Language } from '@portal/contract/fields';
import { formatDate } from '../../time/hospital-time.ts';
import type {
  NotificationText,
  Recipient,
  ResultParameters,
  SubjectDetails,
} from '../notification-types.ts';

type ReportChange = 'published' | 'updated';

type ReportTexts = Record<ReportChange, Record<Language, Omit<NotificationText, 'body'>>>;

const LABORATORY_TEXTS: ReportTexts = {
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

// The category stays off the lock screen, so one text covers imaging, pathology and letters.
const OTHER_TEXTS: ReportTexts = {
  published: {
    en: { title: 'New report', lockScreenBody: 'Open the app to see the report.' },
    tr: { title: 'Yeni rapor', lockScreenBody: 'Raporu görmek için uygulamayı açın.' },
  },
  updated: {
    en: { title: 'Report updated', lockScreenBody: 'Open the app to see the latest report.' },
    tr: {
      title: 'Rapor güncellendi',
      lockScreenBody: 'Güncel raporu görmek için uygulamayı açın.',
    },
  },
};

export function composeLabReportText(
  { language, patientName }: Recipient,
  { name, effectiveAt, category }: SubjectDetails['labReport'],
  { isCorrection }: ResultParameters,
): NotificationText {
  const texts = category === 'laboratory' ? LABORATORY_TEXTS : OTHER_TEXTS;

  return {
    ...texts[isCorrection ? 'updated' : 'published'][language],
    body: `${patientName}\n${name}, ${formatDate(getCalendarDate(effectiveAt), language)}`,
  };
}
