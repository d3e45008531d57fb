import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { Language } from '../../database/tables.generated.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import type { ConsentParties } from '../../profiles/consent-repository.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';

interface ConsentMailValues {
  code: string;
  relativeName: string;
  requester: string;
  revocationUrl: string;
}

const CONSENT_MAIL: Record<Language, (values: ConsentMailValues) => MailContent> = {
  en: ({ code, relativeName, requester, revocationUrl }) => ({
    subject: 'A relative asks for your consent to see your health records',
    text: [
      `Your consent code: ${code}`,
      `Dear ${relativeName}, ${requester} asks to see your health records in the hospital's app, and to book appointments and home care for you.`,
      `If you agree, give them the code. It is valid for ${CODE_LIFETIME_MINUTES} minutes. If you do not agree, do not share it with anyone.`,
      `Keep this email. You can withdraw your consent at any time here:\n${revocationUrl}`,
    ].join('\n\n'),
  }),
  tr: ({ code, relativeName, requester, revocationUrl }) => ({
    subject: 'Bir yakınınız sağlık kayıtlarınız için onayınızı istiyor',
    text: [
      `Onay kodunuz: ${code}`,
      `Sayın ${relativeName}, ${requester} hastane uygulamasında sağlık kayıtlarınızı görmek, sizin adınıza randevu almak ve evde bakım istemek için onayınızı istiyor.`,
      `Onaylıyorsanız kodu kendisine iletin. Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Onaylamıyorsanız kodu kimseyle paylaşmayın.`,
      `Bu e-postayı saklayın. Onayınızı istediğiniz zaman buradan geri çekebilirsiniz:\n${revocationUrl}`,
    ].join('\n\n'),
  }),
};

export function composeConsentMail(
  parties: ConsentParties,
  code: string,
  revocationUrl: string,
): MailContent {
  // A typed name must not add paragraphs to the email.
  const requester = `${collapseWhitespace(parties.requesterName)} (${parties.requesterEmail})`;
  const relativeName = collapseWhitespace(parties.relativeName);

  return CONSENT_MAIL[parties.language]({ code, relativeName, requester, revocationUrl });
}
