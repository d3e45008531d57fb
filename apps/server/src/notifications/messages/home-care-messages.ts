import type { Language } from '@portal/contract/fields';
import type { TimeWindow } from '@portal/contract/home-care';
import { formatArrivalHours, getVisitDate } from '@portal/contract/home-care-schedule';
import type { HomeCareStatus } from '@portal/contract/home-care-status';
import { HOME_CARE_TYPE_NAMES } from '@portal/contract/home-care-type-names';
import { formatMoney } from '@portal/contract/money';
import { formatDate } from '../../time/hospital-time.ts';
import type {
  HomeCareParameters,
  NotificationText,
  Recipient,
  SubjectDetails,
} from '../notification-types.ts';

interface RequestMessages {
  title: string;
  statuses: Record<HomeCareStatus, string>;
  changes: Record<NonNullable<HomeCareParameters['change']>, string>;
  reminderTitle: string;
  preparation: string;
  preparationHint: string;
  timeWindows: Record<TimeWindow, string>;
  total: string;
  refund: string;
}

const MESSAGES: Record<Language, RequestMessages> = {
  en: {
    title: 'Home care update',
    statuses: {
      awaitingQuote: 'We have received your form.',
      awaitingPayment: 'Your price is ready. Pay to submit your request.',
      submitted: 'Your request is submitted. We will confirm it soon.',
      confirmed: 'Your request is confirmed.',
      onTheWay: 'Our team is on the way.',
      completed: 'Your request is completed.',
      cancelled: 'Your request is cancelled.',
    },
    changes: {
      quoteCorrected: 'We have corrected your quote. Check it before you pay.',
      visitMoved: 'Your home visit has a new time.',
    },
    reminderTitle: 'Home visit reminder',
    preparation: 'How to prepare',
    preparationHint: 'Open the app to see how to prepare.',
    timeWindows: { morning: 'morning', afternoon: 'afternoon', evening: 'evening' },
    total: 'Total',
    refund: 'Your payment will be refunded.',
  },
  tr: {
    title: 'Evde bakım talebiniz',
    statuses: {
      awaitingQuote: 'Formunuzu aldık.',
      awaitingPayment: 'Fiyatınız hazır. Talebinizi iletmek için ödeme yapın.',
      submitted: 'Talebiniz iletildi. Kısa süre içinde onaylayacağız.',
      confirmed: 'Talebiniz onaylandı.',
      onTheWay: 'Ekibimiz yola çıktı.',
      completed: 'Talebiniz tamamlandı.',
      cancelled: 'Talebiniz iptal edildi.',
    },
    changes: {
      quoteCorrected: 'Fiyat teklifinizi düzelttik. Ödemeden önce kontrol edin.',
      visitMoved: 'Ev ziyaretinizin zamanı değişti.',
    },
    reminderTitle: 'Ev ziyareti hatırlatması',
    preparation: 'Hazırlık',
    preparationHint: 'Nasıl hazırlanacağınızı uygulamada görebilirsiniz.',
    timeWindows: { morning: 'sabah', afternoon: 'öğleden sonra', evening: 'akşam' },
    total: 'Toplam',
    refund: 'Ödemeniz iade edilecek.',
  },
};

function describeTotal(
  { price, currency }: SubjectDetails['homeCareRequest'],
  language: Language,
): string {
  if (price === null || currency === null) return '';

  return `${MESSAGES[language].total}: ${formatMoney(price, currency, language)}`;
}

function describeTime(request: SubjectDetails['homeCareRequest'], language: Language): string {
  const { arrival, timeWindow } = request;
  const hours = arrival ? formatArrivalHours(arrival) : MESSAGES[language].timeWindows[timeWindow];

  return `${formatDate(getVisitDate(request), language)}, ${hours}`;
}

function describePreparation(
  { preparation }: SubjectDetails['homeCareRequest'],
  language: Language,
): string {
  return preparation && `${MESSAGES[language].preparation}: ${preparation}`;
}

function joinLines(lines: (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function composeHomeCareText(
  { language, patientName }: Recipient,
  request: SubjectDetails['homeCareRequest'],
  { status, change, note, isRefundDue }: HomeCareParameters,
): NotificationText {
  const { title, statuses, changes, refund } = MESSAGES[language];
  const headline = change ? changes[change] : statuses[status];
  const announcesArrival = status === 'confirmed' && request.arrival !== null;

  return {
    title,
    body: joinLines([
      headline,
      note,
      `${patientName}, ${HOME_CARE_TYPE_NAMES[language][request.type]}`,
      describeTime(request, language),
      status === 'awaitingPayment' && describeTotal(request, language),
      status === 'confirmed' && describePreparation(request, language),
      isRefundDue && refund,
    ]),
    lockScreenBody: joinLines([headline, announcesArrival && describeTime(request, language)]),
  };
}

export function composeHomeVisitReminderText(
  { language, patientName }: Recipient,
  request: SubjectDetails['homeCareRequest'],
): NotificationText {
  const { reminderTitle, preparationHint } = MESSAGES[language];
  const time = describeTime(request, language);

  return {
    title: reminderTitle,
    body: joinLines([
      `${patientName}, ${HOME_CARE_TYPE_NAMES[language][request.type]}`,
      time,
      describePreparation(request, language),
    ]),
    // An instruction can name a test.
    lockScreenBody: joinLines([time, request.preparation && preparationHint]),
  };
}
