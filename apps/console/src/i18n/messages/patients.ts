import { defineMessages } from '../define-messages.ts';

export const patientMessages = defineMessages({
  en: {
    title: 'Patients',
    search: 'Name, patient number, identity number or email',
    start: {
      title: 'Find a patient',
      hint: "This searches the hospital's patient records. For a phone number, use Accounts.",
    },
    noMatch: {
      title: 'No matching patient',
      hint: 'Type numbers and addresses in full. A new patient appears after the next import.',
    },
    record: 'Hospital record',
    profiles: 'In the app',
    noProfiles: {
      title: 'Nobody has added this patient in the app',
      hint: 'The patient or a relative registers first. You can then link their profile here.',
    },
    noIdentityNumber: {
      title: 'No account is linked to this patient',
      hint: 'The record has no identity number. Find the account under Accounts and link it there.',
    },
  },
  tr: {
    title: 'Hastalar',
    search: 'Ad, hasta numarası, kimlik numarası veya e-posta',
    start: {
      title: 'Hasta bulun',
      hint: 'Hastanenin hasta kayıtlarında arar. Telefon numarası için Hesaplar sayfasını kullanın.',
    },
    noMatch: {
      title: 'Eşleşen hasta yok',
      hint: 'Numaraları ve adresleri tam yazın. Yeni hastalar bir sonraki aktarımdan sonra görünür.',
    },
    record: 'Hastane kaydı',
    profiles: 'Uygulamada',
    noProfiles: {
      title: 'Bu hastayı uygulamaya ekleyen yok',
      hint: 'Önce hasta veya yakını kaydolur. Ardından profilini buradan bağlayabilirsiniz.',
    },
    noIdentityNumber: {
      title: 'Bu hastaya bağlı hesap yok',
      hint: 'Kayıtta kimlik numarası yok. Hesabı Hesaplar sayfasında bulup oradan bağlayın.',
    },
  },
});
