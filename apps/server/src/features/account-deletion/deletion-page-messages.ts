import { MAX_REMAINING_VISIT_DAYS } from '@portal/contract/account-deletion';
import type { Language } from '@portal/contract/fields';
import { CODE_LIFETIME_MINUTES } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';

const ENGLISH_TEXT = {
  title: 'Delete your patient app account',
  introduction:
    'You do not need the app for this. We will email you a code, to check that the account is yours.',
  consequences: [
    'Your documents, indicator entries and family list are erased within 30 days. To keep a copy, download it in the app first.',
    `Future appointments and home care requests are cancelled, and paid requests are refunded. Confirmed home visits in the next ${MAX_REMAINING_VISIT_DAYS} days still go ahead.`,
    'Visits, results and payment records stay with the hospital.',
  ],
  phone: 'Phone number',
  phoneHint: 'The number that you sign in with.',
  email: 'Email address',
  emailHint:
    'Many codes have been requested for this number. Enter the email address of your account too.',
  sendCode: 'Email me a code',
  codeTitle: 'Check your email',
  codeIntroduction: `If this number has an account, we have sent a code to its email address. The code is valid for ${CODE_LIFETIME_MINUTES} minutes.`,
  code: 'Code',
  codeHint: 'Deleting your account cannot be undone.',
  deleteAccount: 'Delete my account',
  startAgain: 'Start again',
  deletedTitle: 'Your account has been deleted',
  deletedMessage:
    'You are signed out on every phone, and we are sending you a confirmation by email. You can close this page.',
  failureTitle: 'Something went wrong',
  failureMessage: 'Please try again in a few minutes, or contact the hospital.',
  errors: {
    invalidPhone:
      'Check the phone number. For a number from another country, start with its code, such as +44.',
    invalidEmail: 'Enter an email address such as name@example.com.',
    tooManyCodes: 'Too many codes have been requested. Try again in an hour.',
    invalidCode: 'This code is not correct or has expired.',
    tooManyAttempts: 'Too many incorrect codes. Choose "Start again" to get a new one.',
  },
};

export type FormError = keyof typeof ENGLISH_TEXT.errors;

export const DELETION_PAGE_TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  tr: {
    title: 'Hasta uygulaması hesabınızı silin',
    introduction:
      'Bunun için uygulamaya ihtiyacınız yok. Hesabın size ait olduğunu doğrulamak için e-postayla bir kod göndereceğiz.',
    consequences: [
      'Belgeleriniz, ölçümleriniz ve aile listeniz 30 gün içinde silinir. Bir kopyasını saklamak için önce uygulamadan indirin.',
      `Gelecekteki randevular ve evde bakım talepleri iptal edilir; ödenmiş taleplerin ücreti iade edilir. Önümüzdeki ${MAX_REMAINING_VISIT_DAYS} gün içindeki onaylanmış ev ziyaretleri yapılır.`,
      'Muayeneler, sonuçlar ve ödeme kayıtları hastanede kalır.',
    ],
    phone: 'Telefon numarası',
    phoneHint: 'Giriş yaparken kullandığınız numara.',
    email: 'E-posta adresi',
    emailHint: 'Bu numara için çok sayıda kod istendi. Hesabınızın e-posta adresini de girin.',
    sendCode: 'Kodu e-postayla gönder',
    codeTitle: 'E-postanızı kontrol edin',
    codeIntroduction: `Bu numaraya kayıtlı bir hesap varsa e-posta adresine bir kod gönderdik. Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir.`,
    code: 'Kod',
    codeHint: 'Hesap silme işlemi geri alınamaz.',
    deleteAccount: 'Hesabımı sil',
    startAgain: 'Baştan başla',
    deletedTitle: 'Hesabınız silindi',
    deletedMessage:
      'Tüm telefonlardaki oturumlarınız kapatıldı. Size e-postayla bir onay gönderiyoruz. Bu sayfayı kapatabilirsiniz.',
    failureTitle: 'Bir sorun oluştu',
    failureMessage: 'Lütfen birkaç dakika sonra yeniden deneyin veya hastaneyle iletişime geçin.',
    errors: {
      invalidPhone:
        'Telefon numarasını kontrol edin. Başka bir ülkenin numarasıysa +44 gibi ülke koduyla başlayın.',
      invalidEmail: 'ad@example.com biçiminde bir e-posta adresi girin.',
      tooManyCodes: 'Çok fazla kod istendi. Bir saat sonra yeniden deneyin.',
      invalidCode: 'Bu kod yanlış veya süresi dolmuş.',
      tooManyAttempts:
        'Çok fazla yanlış kod girildi. Yeni bir kod için "Baştan başla" seçeneğini kullanın.',
    },
  },
};

const DELETION_CODE_MAIL: Record<Language, (code: string) => MailContent> = {
  en: (code) => ({
    subject: 'Your code to delete your account',
    text: `Your account deletion code: ${code}\n\nThis code deletes your account in the hospital app for good. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, ignore this email and your account stays as it is.`,
  }),
  tr: (code) => ({
    subject: 'Hesap silme kodunuz',
    text: `Hesap silme kodunuz: ${code}\n\nBu kod, hastane uygulamasındaki hesabınızı kalıcı olarak siler. Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın; hesabınız olduğu gibi kalır.`,
  }),
};

export function composeDeletionCodeMail(language: Language, code: string): MailContent {
  return DELETION_CODE_MAIL[language](code);
}
