import type { Language } from '@portal/contract/fields';
import type {
  MedicationParameters,
  NotificationText,
  Recipient,
  ReminderRemovalParameters,
  SubjectDetails,
} from '../notification-types.ts';

interface MedicationMessages {
  changeTitle: string;
  changes: Record<MedicationParameters['change'], string>;
  removalTitle: string;
  medicationUnlisted: string;
  consentRevoked: string;
  lockScreenBody: string;
}

const MESSAGES: Record<Language, MedicationMessages> = {
  en: {
    changeTitle: 'The hospital changed a medicine',
    changes: {
      status: 'Its reminder has ended. Check its status.',
      dosageOrDates: 'Its name, dosage or dates have changed. Check your reminder.',
    },
    removalTitle: 'A medicine reminder has ended',
    consentRevoked: 'Your access to a relative has ended, so their reminders have ended too.',
    medicationUnlisted: 'Its medicine is no longer listed. Check the current medicines.',
    lockScreenBody: 'Open the app to update your reminders.',
  },
  tr: {
    changeTitle: 'Hastane bir ilaçta değişiklik yaptı',
    changes: {
      status: 'Hatırlatıcısı sona erdi. İlacın durumunu kontrol edin.',
      dosageOrDates: 'Adı, dozu veya tarihleri değişti. Hatırlatıcınızı kontrol edin.',
    },
    removalTitle: 'Bir ilaç hatırlatıcısı sona erdi',
    consentRevoked: 'Bir yakınınıza erişiminiz bittiği için onun hatırlatıcıları da sona erdi.',
    medicationUnlisted: 'İlaç artık listede yer almıyor. Güncel ilaçları kontrol edin.',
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

/** It names no medicine, because the recipient may no longer read it. */
export function composeReminderRemovalText(
  { language, patientName }: Recipient,
  { cause }: ReminderRemovalParameters,
): NotificationText {
  const { removalTitle, medicationUnlisted, consentRevoked, lockScreenBody } = MESSAGES[language];
  const body =
    cause === 'consentRevoked' ? consentRevoked : `${patientName}\n${medicationUnlisted}`;

  return { title: removalTitle, body, lockScreenBody };
}
