import type { Language } from '../../database/tables.generated.ts';
import type {
  NotificationText,
  OfferParameters,
  Recipient,
  SubjectDetails,
} from '../notification-types.ts';
import { describeAppointment, formatStartTime } from './appointment-messages.ts';

interface WaitlistMessages {
  earlierTimeTitle: string;
  anyTimeTitle: string;
  bookingHint: string;
}

const MESSAGES: Record<Language, WaitlistMessages> = {
  en: {
    earlierTimeTitle: 'An earlier time is free',
    anyTimeTitle: 'An appointment time is free',
    bookingHint: 'It goes to whoever books it first.',
  },
  tr: {
    earlierTimeTitle: 'Daha erken bir saat açıldı',
    anyTimeTitle: 'Bir randevu saati açıldı',
    bookingHint: 'Bu saati ilk onaylayan alır.',
  },
};

export function composeOfferText(
  recipient: Recipient,
  entry: SubjectDetails['waitlistEntry'],
  { startsAt }: OfferParameters,
): NotificationText {
  const { earlierTimeTitle, anyTimeTitle, bookingHint } = MESSAGES[recipient.language];

  return {
    title: entry.hasAppointment ? earlierTimeTitle : anyTimeTitle,
    body: `${describeAppointment(recipient, { ...entry, startsAt })}\n${bookingHint}`,
    lockScreenBody: `${formatStartTime(startsAt, recipient.language)}\n${bookingHint}`,
  };
}
