import { defineMessages } from '../define-messages';

export const settingsMessages = defineMessages({
  en: {
    profile: 'Your profile',
    identityWarning:
      'Changing your date of birth or identity document disconnects your hospital records. You can connect them again afterwards.',
    notificationsHint: 'Reminders, results, home care',
    language: 'Language',
    languageHint: 'Also used for emails and notifications',
    privacyPolicy: 'Privacy policy',
    readPrivacyPolicy: 'Read the privacy policy',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your data will be removed from this phone. Sign in again to see it.',
    unsentEntries_one: '{{count}} indicator entry has not been sent yet.',
    unsentEntries_other: '{{count}} indicator entries have not been sent yet.',
    unsentDoses_one: '{{count}} dose that you marked has not been sent yet.',
    unsentDoses_other: '{{count}} doses that you marked have not been sent yet.',
    pendingUploads_one: '{{count}} document has not been uploaded yet.',
    pendingUploads_other: '{{count}} documents have not been uploaded yet.',
    unsentWarning: 'If you sign out now, anything unsent will be lost.',
    deletion: {
      title: 'Delete account',
      heading: 'What happens when you delete your account',
      sessions: {
        title: 'You are signed out everywhere',
        detail: "Access to your own and your relatives' information ends at once.",
      },
      bookings: {
        title: 'Bookings are cancelled',
        detail:
          "This covers future appointments and unconfirmed home care requests, including your relatives'. Paid requests are refunded. Confirmed home care visits in the next {{dayCount}} days still go ahead; later ones are cancelled and refunded.",
      },
      data: {
        title: 'Your data is erased',
        detail:
          'Your documents, indicator entries, family list and badges are erased within 30 days.',
      },
      hospitalRecords: {
        title: 'The hospital keeps its own records',
        detail: 'Visits, results and payment records stay with the hospital.',
      },
      exportFirst: 'Save a copy first',
      exportProfile: 'Export all records and files',
      submit: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmMessage: 'This cannot be undone.',
      doneTitle: 'Your account has been deleted',
      doneMessage:
        'Your data has been removed from this phone and will be erased from the service within 30 days. We are emailing you a confirmation.',
    },
  },
  tr: {
    profile: 'Profiliniz',
    identityWarning:
      'Doğum tarihinizi veya kimlik belgenizi değiştirirseniz hastane kayıtlarınızla bağlantı kesilir. Daha sonra yeniden bağlayabilirsiniz.',
    notificationsHint: 'Hatırlatma, sonuç, evde bakım',
    language: 'Dil',
    languageHint: 'E-postalarda ve bildirimlerde de kullanılır',
    privacyPolicy: 'Gizlilik politikası',
    readPrivacyPolicy: 'Gizlilik politikasını oku',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage: 'Verileriniz bu telefondan kaldırılacak. Yeniden giriş yaparak görebilirsiniz.',
    unsentEntries_one: '{{count}} ölçüm henüz gönderilmedi.',
    unsentEntries_other: '{{count}} ölçüm henüz gönderilmedi.',
    unsentDoses_one: 'İşaretlediğiniz {{count}} doz henüz gönderilmedi.',
    unsentDoses_other: 'İşaretlediğiniz {{count}} doz henüz gönderilmedi.',
    pendingUploads_one: '{{count}} belge henüz yüklenmedi.',
    pendingUploads_other: '{{count}} belge henüz yüklenmedi.',
    unsentWarning: 'Şimdi çıkış yaparsanız gönderilmeyen kayıtlar silinir.',
    deletion: {
      title: 'Hesabı sil',
      heading: 'Hesabınızı sildiğinizde ne olur?',
      sessions: {
        title: 'Tüm cihazlarda oturumunuz kapanır',
        detail: 'Kendi bilgilerinize ve yakınlarınızın bilgilerine erişiminiz hemen sona erer.',
      },
      bookings: {
        title: 'Randevu ve talepler iptal edilir',
        detail:
          'Sizin ve yakınlarınızın gelecekteki randevuları ile onaylanmamış evde bakım talepleri iptal edilir, ödemeleri iade edilir. Önümüzdeki {{dayCount}} gün içindeki onaylanmış evde bakım ziyaretleri yapılır; sonrakiler iptal edilir ve ücreti iade edilir.',
      },
      data: {
        title: 'Verileriniz silinir',
        detail: 'Belgeleriniz, ölçümleriniz, aile listeniz ve rozetleriniz 30 gün içinde silinir.',
      },
      hospitalRecords: {
        title: 'Hastane kendi kayıtlarını saklar',
        detail: 'Muayeneler, sonuçlar ve ödeme kayıtları hastanede kalır.',
      },
      exportFirst: 'Önce bir kopya kaydedin',
      exportProfile: 'Tüm kayıt ve dosyaları dışa aktar',
      submit: 'Hesabımı sil',
      confirmTitle: 'Hesabınız silinsin mi?',
      confirmMessage: 'Bu işlem geri alınamaz.',
      doneTitle: 'Hesabınız silindi',
      doneMessage:
        'Verileriniz bu telefondan kaldırıldı; sistemden de 30 gün içinde silinecek. Size bir onay e-postası gönderiyoruz.',
    },
  },
});
