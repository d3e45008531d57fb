import { defineMessages } from '../define-messages';

export const appLockMessages = defineMessages({
  en: {
    title: 'Biometric lock',
    description: 'Open the app with your face, fingerprint or passcode',
    prompt: 'Confirm that it is you',
    locked: 'The app is locked',
    unlockHint: "Unlock it with your face, your fingerprint or your phone's passcode.",
    unlock: 'Unlock',
    offer: {
      title: 'Turn the lock back on?',
      message:
        'Signing out turned off the biometric lock. Without it, anyone who holds this phone can open the app.',
      accept: 'Turn on the lock',
      decline: 'Leave it off',
    },
    passcodeRequired: "Set a passcode in your phone's settings first, then turn on the lock.",
    passcodeRemoved:
      "This phone no longer has a passcode. Set one in your phone's settings, or sign out and sign in again.",
    signOutWarning:
      'Your data will be removed from this phone. Any entries or documents that have not been sent yet will be lost.',
  },
  tr: {
    title: 'Biyometrik kilit',
    description: 'Uygulamayı yüz, parmak izi veya şifreyle açın',
    prompt: 'Kimliğinizi doğrulayın',
    locked: 'Uygulama kilitli',
    unlockHint: 'Kilidi yüzünüzle, parmak izinizle veya telefon şifrenizle açın.',
    unlock: 'Kilidi aç',
    offer: {
      title: 'Kilit yeniden etkinleştirilsin mi?',
      message:
        'Çıkış yapınca biyometrik kilit devre dışı kaldı. Kilit olmadan, telefonu eline alan herkes uygulamayı açabilir.',
      accept: 'Kilidi etkinleştir',
      decline: 'Kilitsiz devam et',
    },
    passcodeRequired:
      'Önce telefonunuzun ayarlarından bir ekran şifresi belirleyin, ardından kilidi etkinleştirin.',
    passcodeRemoved:
      'Bu telefonda artık ekran şifresi yok. Telefon ayarlarından şifre belirleyin veya çıkış yapıp yeniden giriş yapın.',
    signOutWarning:
      'Verileriniz bu telefondan kaldırılacak. Henüz gönderilmemiş ölçüm veya belge varsa silinecek.',
  },
});
