import { MAX_REMAINING_VISIT_DAYS } from '@portal/contract/account-deletion';
import { defineMessages } from '../define-messages.ts';

export const accountMessages = defineMessages({
  en: {
    title: 'Accounts',
    account: 'Account',
    search: 'Name, phone, email or identity number',
    start: {
      title: 'Find an app account',
      hint: "A relative's name or identity number finds the account too.",
    },
    noMatch: { title: 'No matching account', hint: 'Type numbers and addresses in full.' },
    holder: 'Account holder',
    unnamed: 'No name entered',
    relatives: 'Relatives',
    registered: 'Registered',
    released: 'Released',
    signInDetails: 'Sign-in details',
    profiles: 'Profiles',
    noProfiles: {
      title: 'No profiles yet',
      hint: 'Ask the account holder to finish registering in the app.',
    },
    newEmail: 'New email address',
    invalidEmail: 'Enter an address such as name@example.com.',
    emailChange: {
      label: 'Change email',
      title: 'Change the email address?',
      description:
        "Check the holder's identity document first: whoever reads this address can sign in. Their phones are signed out.",
      success: 'Email address changed',
    },
    phoneRelease: {
      label: 'Release phone number',
      title: 'Release this phone number?',
      description:
        'Do this when the number belongs to someone else. They can then register it, and nobody can sign in to this account again.',
      success: 'Phone number released',
    },
    deletion: {
      label: 'Delete account',
      title: 'Delete this account?',
      description: `Check the holder's identity document first. Their uploads, readings and relatives are erased for good. Bookings made in the app are cancelled, except confirmed home visits in the next ${MAX_REMAINING_VISIT_DAYS} days. The hospital's records stay.`,
      success: 'Account deleted',
    },
  },
  tr: {
    title: 'Hesaplar',
    account: 'Hesap',
    search: 'Ad, telefon, e-posta veya kimlik numarası',
    start: {
      title: 'Uygulama hesabı bulun',
      hint: 'Bir yakının adı veya kimlik numarasıyla da hesabı bulabilirsiniz.',
    },
    noMatch: { title: 'Eşleşen hesap yok', hint: 'Numaraları ve adresleri tam yazın.' },
    holder: 'Hesap sahibi',
    unnamed: 'Ad girilmemiş',
    relatives: 'Yakınları',
    registered: 'Kayıt tarihi',
    released: 'Serbest bırakıldı',
    signInDetails: 'Giriş bilgileri',
    profiles: 'Profiller',
    noProfiles: {
      title: 'Henüz profil yok',
      hint: 'Hesap sahibinden uygulamada kaydını tamamlamasını isteyin.',
    },
    newEmail: 'Yeni e-posta adresi',
    invalidEmail: 'ad@example.com biçiminde bir adres girin.',
    emailChange: {
      label: 'E-postayı değiştir',
      title: 'E-posta adresi değiştirilsin mi?',
      description:
        'Önce hesap sahibinin kimliğini kontrol edin: bu adresi okuyan kişi giriş yapabilir. Telefonlardaki oturumlar kapanır.',
      success: 'E-posta adresi değiştirildi',
    },
    phoneRelease: {
      label: 'Numarayı serbest bırak',
      title: 'Bu telefon numarası serbest bırakılsın mı?',
      description:
        'Numara başka birine aitse bunu yapın. O kişi numarayla kaydolabilir; bu hesaba bir daha giriş yapılamaz.',
      success: 'Telefon numarası serbest bırakıldı',
    },
    deletion: {
      label: 'Hesabı sil',
      title: 'Bu hesap silinsin mi?',
      description: `Önce hesap sahibinin kimliğini kontrol edin. Yüklediği belgeler, ölçümleri ve yakınları kalıcı olarak silinir. Önümüzdeki ${MAX_REMAINING_VISIT_DAYS} gün içindeki onaylı ev ziyaretleri dışında, uygulamadan alınan randevular ve talepler iptal edilir. Hastanenin kayıtları kalır.`,
      success: 'Hesap silindi',
    },
  },
});
