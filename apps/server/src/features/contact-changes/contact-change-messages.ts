import type { Language } from '@portal/contract/fields';
import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import { appendHelpPhone } from '../../text/help-phone.ts';
import { formatPhoneNumber } from '../../text/phone-numbers.ts';
import type { ChangePurpose } from './change-code-scope.ts';

type CodeMail = (code: string, newValue: string) => MailContent;

const OWNER_WARNING: Record<Language, string> = {
  en: `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone, including hospital staff. If you did not ask for it, someone else is signed in to your account: sign them out in the app, under Settings, "Signed-in phones".`,
  tr: `Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Hastane çalışanları dahil kimseyle paylaşmayın. Kodu siz istemediyseniz hesabınıza başka biri giriş yapmış demektir: uygulamada Ayarlar altındaki "Giriş yapılan telefonlar" bölümünden oturumunu kapatın.`,
};

const CODE_MAIL: Record<Language, Record<ChangePurpose, CodeMail>> = {
  en: {
    currentEmail: (code, email) => ({
      subject: 'Your code to change your email address',
      text: `The code for your current address: ${code}\n\nThis code changes the email address of your account in the hospital app to ${email}.\n\n${OWNER_WARNING.en}`,
    }),
    newEmail: (code) => ({
      subject: 'Confirm your new email address',
      text: `The code for your new address: ${code}\n\nThis code makes this address the email address of an account in the hospital app.\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, you can ignore this email.`,
    }),
    newPhone: (code, phone) => ({
      subject: 'Your code to change your phone number',
      text: `Your code: ${code}\n\nThis code changes the number that you sign in with to ${formatPhoneNumber(phone)}.\n\n${OWNER_WARNING.en}`,
    }),
  },
  tr: {
    currentEmail: (code, email) => ({
      subject: 'E-posta adresi değişikliği kodunuz',
      text: `Mevcut adresinizin kodu: ${code}\n\nBu kod, hastane uygulamasındaki hesabınızın e-posta adresini ${email} olarak değiştirir.\n\n${OWNER_WARNING.tr}`,
    }),
    newEmail: (code) => ({
      subject: 'Yeni e-posta adresinizi doğrulayın',
      text: `Yeni adresinizin kodu: ${code}\n\nBu kod, bu adresi hastane uygulamasındaki bir hesabın e-posta adresi yapar.\n\nKod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın.`,
    }),
    newPhone: (code, phone) => ({
      subject: 'Telefon numarası değişikliği kodunuz',
      text: `Kodunuz: ${code}\n\nBu kod, giriş yaparken kullandığınız numarayı ${formatPhoneNumber(phone)} olarak değiştirir.\n\n${OWNER_WARNING.tr}`,
    }),
  },
};

export function composeChangeCodeMail(
  language: Language,
  purpose: ChangePurpose,
  { code, newValue }: { code: string; newValue: string },
): MailContent {
  return CODE_MAIL[language][purpose](code, newValue);
}

const NUMBER_REFUSED_MAIL: Record<Language, MailContent> = {
  en: {
    subject: 'We could not change your phone number',
    text: 'Your account cannot be changed to the number you entered. Check the number. If it is correct, please contact the hospital.',
  },
  tr: {
    subject: 'Telefon numaranızı değiştiremedik',
    text: 'Hesabınız girdiğiniz numaraya taşınamıyor. Numarayı kontrol edin. Numara doğruysa lütfen hastaneyle iletişime geçin.',
  },
};

export function composeNumberRefusedMail(
  language: Language,
  helpPhone: string | undefined,
): MailContent {
  const { subject, text } = NUMBER_REFUSED_MAIL[language];
  return { subject, text: appendHelpPhone(text, language, helpPhone) };
}
