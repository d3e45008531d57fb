import { getAdulthoodDate } from '@portal/contract/family';
import type { Language } from '../../database/tables.generated.ts';
import { formatDate } from '../../time/hospital-time.ts';
import type { NotificationText, Recipient, SubjectDetails } from '../notification-types.ts';

const EXPIRY_TEXT: Record<Language, (patientName: string, endDate: string) => NotificationText> = {
  en: (patientName, endDate) => ({
    title: 'Your guardian access ends soon',
    body: `${patientName} turns 18 on ${endDate}, and your access to their records ends that day. You can then renew it with a consent code sent to them.`,
    lockScreenBody: `Your access ends on ${endDate}.`,
  }),
  tr: (patientName, endDate) => ({
    title: 'Veli erişiminiz yakında sona eriyor',
    body: `${patientName}, ${endDate} günü 18 yaşını dolduruyor. Kayıtlarına erişiminiz o gün sona erecek. Sonrasında kendisine gönderilecek onay koduyla erişimi yenileyebilirsiniz.`,
    lockScreenBody: `Erişiminiz ${endDate} günü sona erecek.`,
  }),
};

export function composeGuardianExpiryText(
  { language, patientName }: Recipient,
  { birthDate }: SubjectDetails['profile'],
): NotificationText {
  const endDate = formatDate(getAdulthoodDate(birthDate), language);

  return EXPIRY_TEXT[language](patientName, endDate);
}
