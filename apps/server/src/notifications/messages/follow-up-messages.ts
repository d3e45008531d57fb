import type { Language } from '@portal/contract/fields';
import { formatDate } from '../../time/hospital-time.ts';
import type {
  FollowUpParameters,
  NotificationText,
  Recipient,
  SubjectDetails,
} from '../notification-types.ts';

const MESSAGES: Record<Language, { title: string; dueDate: string }> = {
  en: { title: 'Planned follow-up', dueDate: 'Due' },
  tr: { title: 'Planlanan kontrol', dueDate: 'Kontrol tarihi' },
};

export function composeFollowUpText(
  { language, patientName }: Recipient,
  { followUpDescription }: SubjectDetails['visit'],
  { dueDate }: FollowUpParameters,
): NotificationText {
  const messages = MESSAGES[language];
  const dueLine = `${messages.dueDate}: ${formatDate(dueDate, language)}`;

  return {
    title: messages.title,
    body: `${patientName}, ${followUpDescription}\n${dueLine}`,
    lockScreenBody: dueLine,
  };
}
