import { MAX_REMAINING_VISIT_DAYS } from '@portal/contract/account-deletion';
import type { Language } from '@portal/contract/fields';
import type { MailContent } from '../../ports/mail-sender.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { appendHelpPhone } from '../../text/help-phone.ts';
import {
  deleteDeletionConfirmation,
  findDeletionConfirmation,
} from './deletion-confirmation-repository.ts';

const MAIL_BY_LANGUAGE: Record<Language, MailContent> = {
  en: {
    subject: 'Your account has been deleted',
    text: [
      'Your account in the hospital app has been deleted. Your documents, indicator entries and family list are erased within 30 days. Visits, results and payment records stay with the hospital.',
      `Confirmed home care visits in the next ${MAX_REMAINING_VISIT_DAYS} days still go ahead. Future appointments and other home care requests have been cancelled, and paid requests are refunded.`,
      'If you did not ask for this, contact the hospital.',
    ].join('\n\n'),
  },
  tr: {
    subject: 'Hesabınız silindi',
    text: [
      'Hastane uygulamasındaki hesabınız silindi. Belgeleriniz, ölçümleriniz ve aile listeniz 30 gün içinde silinir. Muayeneler, sonuçlar ve ödeme kayıtları hastanede kalır.',
      `Önümüzdeki ${MAX_REMAINING_VISIT_DAYS} gün içindeki onaylanmış evde bakım ziyaretleri yapılır. Gelecekteki randevular ve diğer evde bakım talepleri iptal edildi; ödenmiş taleplerin ücreti iade edilir.`,
      'Bu işlemi siz yapmadıysanız hastaneyle iletişime geçin.',
    ].join('\n\n'),
  },
};

export async function sendDeletionConfirmation(
  {
    database,
    configuration,
    mailSender,
  }: Pick<ServerDependencies, 'database' | 'configuration' | 'mailSender'>,
  userId: string,
): Promise<void> {
  const recipient = await findDeletionConfirmation(database, userId);
  if (!recipient) return;

  const { email, language } = recipient;
  const { subject, text } = MAIL_BY_LANGUAGE[language];

  await mailSender.sendMail({
    to: email,
    subject,
    text: appendHelpPhone(text, language, configuration.HELP_PHONE),
  });
  await deleteDeletionConfirmation(database, userId);
}
