import type { Language } from '@portal/contract/fields';
import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';

export function composeSignInCodeMail(language: Language, code: string): MailContent {
  if (language === 'tr') {
    return {
      subject: 'Giriş kodunuz',
      text: `Giriş kodunuz: ${code}\n\nKod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Hastane çalışanları dahil kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın.`,
    };
  }
  return {
    subject: 'Your sign-in code',
    text: `Your sign-in code: ${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone, including hospital staff. If you did not ask for it, you can ignore this email.`,
  };
}

export function composeNumberInUseMail(language: Language): MailContent {
  if (language === 'tr') {
    return {
      subject: 'Hesabınızı oluşturamadık',
      text: 'Girdiğiniz telefon numarasıyla yeni bir hesap oluşturulamıyor. Hesabınız varsa uygulamada "Giriş yap" seçeneğini kullanın. Yoksa lütfen hastaneyle iletişime geçin.',
    };
  }
  return {
    subject: 'We could not create your account',
    text: 'A new account cannot be created with the phone number you entered. If you already have an account, choose "Sign in" in the app. Otherwise, please contact the hospital.',
  };
}
