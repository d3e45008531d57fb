import type { Language } from '@portal/contract/fields';
import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import { appendHelpPhone } from '../../text/help-phone.ts';

const SIGN_IN_CODE_MAIL: Record<Language, (code: string) => MailContent> = {
  en: (code) => ({
    subject: 'Your sign-in code',
    text: `Your sign-in code: ${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone, including hospital staff. If you did not ask for it, you can ignore this email.`,
  }),
  tr: (code) => ({
    subject: 'Giriş kodunuz',
    text: `Giriş kodunuz: ${code}\n\nKod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Hastane çalışanları dahil kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın.`,
  }),
};

export function composeSignInCodeMail(language: Language, code: string): MailContent {
  return SIGN_IN_CODE_MAIL[language](code);
}

const NUMBER_IN_USE_MAIL: Record<Language, MailContent> = {
  en: {
    subject: 'We could not create your account',
    text: 'A new account cannot be created with the phone number you entered. If you already have an account, choose "Sign in" in the app. Otherwise, please contact the hospital.',
  },
  tr: {
    subject: 'Hesabınızı oluşturamadık',
    text: 'Girdiğiniz telefon numarasıyla yeni bir hesap oluşturulamıyor. Hesabınız varsa uygulamada "Giriş yap" seçeneğini kullanın. Yoksa lütfen hastaneyle iletişime geçin.',
  },
};

export function composeNumberInUseMail(
  language: Language,
  helpPhone: string | undefined,
): MailContent {
  const { subject, text } = NUMBER_IN_USE_MAIL[language];
  return { subject, text: appendHelpPhone(text, language, helpPhone) };
}
