import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { Language } from '../../database/tables.generated.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import type { LinkCandidate } from '../../profiles/patient-link-repository.ts';

const RECORDS_CODE_MAIL: Record<Language, (candidate: LinkCandidate, code: string) => MailContent> =
  {
    en: ({ patientName, requesterEmail }, code) => ({
      subject: 'Your code to connect hospital records',
      text: [
        `Your hospital records code: ${code}`,
        `This code opens the visits, results and documents of ${patientName} to the app account of ${requesterEmail}.`,
        `It is valid for ${CODE_LIFETIME_MINUTES} minutes. If you do not want this, do not share the code with anyone, and tell the hospital.`,
      ].join('\n\n'),
    }),
    tr: ({ patientName, requesterEmail }, code) => ({
      subject: 'Hastane kayıtlarını bağlama kodunuz',
      text: [
        `Hastane kayıtları kodunuz: ${code}`,
        `Bu kod, ${patientName} adlı hastanın muayenelerini, sonuçlarını ve belgelerini ${requesterEmail} adresine kayıtlı uygulama hesabına açar.`,
        `Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Bunu istemiyorsanız kodu kimseyle paylaşmayın ve hastaneye haber verin.`,
      ].join('\n\n'),
    }),
  };

export function composeRecordsCodeMail(candidate: LinkCandidate, code: string): MailContent {
  return RECORDS_CODE_MAIL[candidate.language](candidate, code);
}
