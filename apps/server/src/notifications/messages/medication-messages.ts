import type { Language } from '@portal/contract/fields';
import type {
  MedicationParameters,
  NotificationText,
  Recipient,
  SubjectDetails,
} from '../notification-types.ts';

interface MedicationMessages {
  changeTitle: string;
  changes: Record<MedicationParameters['change'], string>;
  removalTitle: string;
  removal: string;
  lockScreenBody: string;
}

const MESSAGES: Record<Language, MedicationMessages> = {
  en: {
    changeTitle: 'The hospital changed a medicine',
    changes: {
      status: 'Its reminder has ended. Check its status.',
      dosageOrDates: 'Its dosage or dates have changed. Check your reminder.',
    },
    removalTitle: 'A medicine reminder has ended',
    removal: 'Its medicine is no longer listed. Check the current medicines.',
    lockScreenBody: 'Open the app to update your reminders.',
  },
  tr: {
    changeTitle: 'Hastane bir ilaçta değişiklik yaptı',
    changes: {
      status: 'Hatırlatıcısı sona erdi. İlacın durumunu kontrol edin.',
      dosageOrDates: 'Dozu veya tarihleri değişti. Hatırlatıcınızı kontrol edin.',
    },
    removalTitle: 'Bir ilaç hatırlatıcısı sona erdi',
    removal: 'İlaç artık listede yer almıyor. Güncel ilaçları kontrol edin.',
    lockScreenBody: 'Hatırlatmalarınızı güncellemek için uygulamayı açın.',
  },
};

export function composeMedicationChangeText(
  { language, patientName }: Recipient,
  { name }: SubjectDetails['clinicalItem'],
  { change }: MedicationParameters,
): NotificationText {
  const { changeTitle, changes, lockScreenBody } = MESSAGES[language];
  return {
    title: changeTitle,
    body: [patientName, name, changes[change]].join('\n'),
    lockScreenBody,
  };
}

/** It names no medicine and no cause, because the recipient may no longer read that medicine. */
export function composeReminderRemovalText({ language, patientName }: Recipient): NotificationText {
  const { removalTitle, removal, lockScreenBody } = MESSAGES[language];
  return { title: removalTitle, body: [patientName, removal].join('\n'), lockScreenBody };
}
