import { DEFAULT_REVIEWER_CODE_DAYS } from '@portal/contract/store-review';
import { defineMessages } from '../define-messages.ts';

export const storeReviewMessages = defineMessages({
  en: {
    title: 'Store review',
    codeTitle: 'Review code',
    introduction:
      "Apple's and Google's reviewers cannot receive a sign-in email. They choose \"App store review\" on the app's Sign-in screen and enter this code. It opens an empty account that can never be linked to a patient. What they book is real, and is cancelled within about two hours after they stop using the app.",
    noCode: 'No valid code',
    validUntil: (time: string) => `Valid until ${time}`,
    shownOnce: 'Copy the code into the review notes now. It cannot be shown again.',
    deletionTitle: 'Account deletion page',
    deletionIntroduction: 'Google Play asks for this address:',
    issuance: {
      label: 'Issue a code',
      title: 'Issue a review code?',
      description: `It is valid for ${DEFAULT_REVIEWER_CODE_DAYS} days. An earlier code stops working, and its account is deleted.`,
      success: 'The code has been issued.',
    },
    withdrawal: {
      label: 'Withdraw the code',
      title: 'Withdraw the review code?',
      description: 'Reviewers are signed out, and their account and bookings are deleted.',
      success: 'The code has been withdrawn.',
    },
  },
  tr: {
    title: 'Mağaza onayı',
    codeTitle: 'İnceleme kodu',
    introduction:
      'Apple ve Google inceleme ekipleri giriş e-postası alamaz. Uygulamanın giriş ekranında "Mağaza incelemesi" seçeneğini seçip bu kodu girerler. Kod, hiçbir hastaya bağlanamayan boş bir hesap açar. Aldıkları randevular gerçektir ve uygulamayı son kullanmalarından sonra yaklaşık iki saat içinde iptal edilir.',
    noCode: 'Geçerli kod yok',
    validUntil: (time: string) => `Son geçerlilik: ${time}`,
    shownOnce: 'Kodu şimdi inceleme notlarına kopyalayın. Kod bir daha gösterilemez.',
    deletionTitle: 'Hesap silme sayfası',
    deletionIntroduction: 'Google Play bu adresi ister:',
    issuance: {
      label: 'Kod oluştur',
      title: 'İnceleme kodu oluşturulsun mu?',
      description: `Kod ${DEFAULT_REVIEWER_CODE_DAYS} gün geçerlidir. Önceki kod geçersiz olur ve hesabı silinir.`,
      success: 'Kod oluşturuldu.',
    },
    withdrawal: {
      label: 'Kodu geri çek',
      title: 'İnceleme kodu geri çekilsin mi?',
      description: 'İnceleme ekibinin oturumları kapatılır; hesabı ve randevuları silinir.',
      success: 'Kod geri çekildi.',
    },
  },
});
