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

export function composeLabReportText(
  { language, patientName }: Recipient,
  { name, effectiveAt }: SubjectDetails['labReport'],
  { isCorrection }: ResultParameters,
): NotificationText {
  return {
    ...TEXTS[isCorrection ? 'updated' : 'published'][language],
    body: `${patientName}\n${name}, ${formatDate(getCalendarDate(effectiveAt), language)}`,
  };
}
