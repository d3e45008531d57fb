import { defineMessages } from '../define-messages';

export const signInMessages = defineMessages({
  en: {
    signIn: {
      title: 'Sign in',
      introduction: 'Book appointments, see results and order home care, for you and your family.',
      switchMode: 'Create an account',
    },
    register: {
      title: 'Create an account',
      introduction: 'You will sign in with your phone number and a code. There is no password.',
      switchMode: 'I already have an account',
    },
    phone: 'Phone number',
    email: 'Email address',
    emailHint: 'Your sign-in codes will go to this address.',
    emailError: 'Enter an email address, such as name@example.com.',
    sendCode: 'Email me a code',
    codeTitle: 'Check your email',
    codeSentToEmail: 'We sent an email to {{email}}. The code is valid for 10 minutes.',
    codeSentToAccount:
      'If {{phone}} has an account, we sent a code to its email address. The code is valid for 10 minutes.',
    code: '6-digit code',
    codeError: 'Enter the 6 digits from the email.',
    verify: 'Sign in',
    resendCode: 'Send a new code',
    codeResent: 'We sent a new code. Use the latest email.',
    changeDetails: 'Change details',
    unavailable: 'Sign-in unavailable, try again',
    tooManyAttempts: 'Too many incorrect codes. Send a new code to try again.',
  },
  tr: {
    signIn: {
      title: 'Giriş yap',
      introduction: 'Kendiniz ve aileniz için randevu alın, sonuçları görün ve evde bakım isteyin.',
      switchMode: 'Hesap oluştur',
    },
    register: {
      title: 'Hesap oluştur',
      introduction: 'Telefon numaranız ve bir kodla giriş yapacaksınız. Şifre gerekmez.',
      switchMode: 'Zaten hesabım var',
    },
    phone: 'Telefon numarası',
    email: 'E-posta adresi',
    emailHint: 'Giriş kodlarınız bu adrese gönderilir.',
    emailError: 'ad@example.com gibi bir e-posta adresi girin.',
    sendCode: 'E-postama kod gönder',
    codeTitle: 'E-postanızı kontrol edin',
    codeSentToEmail: '{{email}} adresine bir e-posta gönderdik. Kod 10 dakika geçerlidir.',
    codeSentToAccount:
      '{{phone}} numarasının hesabı varsa kayıtlı e-posta adresine bir kod gönderdik. Kod 10 dakika geçerlidir.',
    code: '6 haneli kod',
    codeError: 'E-postadaki 6 rakamı girin.',
    verify: 'Giriş yap',
    resendCode: 'Yeni kod gönder',
    codeResent: 'Yeni bir kod gönderdik. En son e-postayı kullanın.',
    changeDetails: 'Bilgileri değiştir',
    unavailable: 'Şu an giriş yapılamıyor, tekrar deneyin',
    tooManyAttempts: 'Çok fazla hatalı kod girildi. Tekrar denemek için yeni kod isteyin.',
  },
});
