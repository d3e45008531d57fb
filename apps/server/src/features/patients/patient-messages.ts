import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import type { LinkCandidate } from '../../profiles/patient-link-repository.ts';

export function composeRecordsCodeMail(
  { language, patientName, requesterEmail }: LinkCandidate,
  code: string,
): MailContent {
  if (language === 'tr') {
    return {
      subject: 'Hastane kayıtlarını bağlama kodunuz',
      text: [
        `Hastane kayıtları kodunuz: ${code}`,
        `Bu kod, ${patientName} adlı hastanın muayenelerini, sonuçlarını ve belgelerini ${requesterEmail} adresine kayıtlı uygulama hesabına açar.`,
        `Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Bunu istemiyorsanız kodu kimseyle paylaşmayın ve hastaneye haber verin.`,
      ].join('\n\n'),
    };
  }
  return {
    subject: 'Your code to connect hospital records',
    text: [
      `Your hospital records code: ${code}`,
      `This code opens the visits, results and documents of ${patientName} to the app account of ${requesterEmail}.`,
      `It is valid for ${CODE_LIFETIME_MINUTES} minutes. If you do not want this, do not share the code with anyone, and tell the hospital.`,
    ].join('\n\n'),
  };
}
