import type { Language } from '@portal/contract/fields';
import type { TimeWindow } from '@portal/contract/home-care';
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

export function composeHomeCareText(
  { language, patientName }: Recipient,
  request: SubjectDetails['homeCareRequest'],
  { status, note, isRefundDue }: HomeCareParameters,
): NotificationText {
  const { title, statuses, timeWindows, refund } = MESSAGES[language];
  const lines = [
    statuses[status],
    note,
    `${patientName}, ${HOME_CARE_TYPE_NAMES[language][request.type]}`,
    `${formatDate(request.preferredDate, language)}, ${timeWindows[request.timeWindow]}`,
    status === 'awaitingPayment' && describeTotal(request, language),
    isRefundDue && refund,
  ];

  return {
    title,
    body: lines.filter(Boolean).join('\n'),
    lockScreenBody: statuses[status],
  };
}
