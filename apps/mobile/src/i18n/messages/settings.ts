import { defineMessages } from '../define-messages';

export const settingsMessages = defineMessages({
  en: {
    profile: 'Your profile',
    identityWarning:
      'Changing your date of birth or identity document disconnects your hospital records. You can connect them again afterwards.',
    contactHint: 'You sign in with these. To change them, contact the hospital.',
    notificationsHint: 'Reminders, results and home care',
    language: 'Language',
    languageHint: 'Also used for emails and notifications',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your data will be removed from this phone. Sign in again to see it.',
    unsentEntries_one: '{{count}} indicator entry has not been sent yet.',
    unsentEntries_other: '{{count}} indicator entries have not been sent yet.',
    pendingUploads_one: '{{count}} document has not been uploaded yet.',
    pendingUploads_other: '{{count}} documents have not been uploaded yet.',
    unsentWarning: 'If you sign out now, anything unsent will be lost.',
  },
  tr: {
    profile: 'Profiliniz',
    identityWarning:
      'Doğum tarihinizi veya kimlik belgenizi değiştirirseniz hastane kayıtlarınızla bağlantı kesilir. Daha sonra yeniden bağlayabilirsiniz.',
    contactHint: 'Bu bilgilerle giriş yaparsınız. Değiştirmek için hastaneyle iletişime geçin.',
    notificationsHint: 'Hatırlatmalar, sonuçlar ve evde bakım',
    language: 'Dil',
    languageHint: 'E-postalarda ve bildirimlerde de kullanılır',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage: 'Verileriniz bu telefondan kaldırılacak. Yeniden giriş yaparak görebilirsiniz.',
    unsentEntries_one: '{{count}} ölçüm henüz gönderilmedi.',
    unsentEntries_other: '{{count}} ölçüm henüz gönderilmedi.',
    pendingUploads_one: '{{count}} belge henüz yüklenmedi.',
    pendingUploads_other: '{{count}} belge henüz yüklenmedi.',
    unsentWarning: 'Şimdi çıkış yaparsanız gönderilmeyen kayıtlar silinir.',
  },
});
