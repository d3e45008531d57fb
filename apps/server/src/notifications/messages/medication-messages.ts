import type { Language } from '@portal/contract/fields';
import type { NotificationText, Recipient, SubjectDetails } from '../notification-types.ts';

const MESSAGES: Record<Language, NotificationText> = {
  en: {
    title: 'The hospital changed a medicine',
    body: 'Its reminder has ended. Check its status.',
    lockScreenBody: 'Open the app to update your reminders.',
  },
  tr: {
    title: 'Hastane bir ilaçta değişiklik yaptı',
    body: 'Hatırlatıcısı sona erdi. İlacın durumunu kontrol edin.',
    lockScreenBody: 'Hatırlatmalarınızı güncellemek için uygulamayı açın.',
  },
};

export function composeMedicationEndText(
  { language, patientName }: Recipient,
  { name }: SubjectDetails['clinicalItem'],
): NotificationText {
  const text = MESSAGES[language];
  return { ...text, body: [patientName, name, text.body].join('\n') };
}
