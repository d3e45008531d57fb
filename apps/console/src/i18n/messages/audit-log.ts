import { ACCESS_LOG_RETENTION_YEARS } from '@portal/contract/access-log';
import { defineMessages } from '../define-messages.ts';

export const auditLogMessages = defineMessages({
  en: {
    title: 'Audit log',
    note: `Kept for ${ACCESS_LOG_RETENTION_YEARS} years. Repeated reads within an hour are one row.`,
    actor: 'Who',
    actorName: 'Name of staff or relative',
    action: 'Action',
    recordKind: 'What',
    lastDate: 'Up to this date',
    clearDate: 'Clear the date',
    everyone: 'Everyone',
    actorGroups: {
      people: 'All people',
      family: 'Relatives',
      staff: 'Staff and doctors',
      system: 'Hospital system',
    },
    actorKinds: {
      caregiver: 'Relative',
      staff: 'Staff',
      clinician: "Doctor's call link",
      integration: 'API key',
    },
    actions: { read: 'Read', change: 'Changed' },
    confidential: 'Hidden: confidential unit',
    deletedPatient: 'Deleted record',
    empty: {
      title: 'No access yet',
      hint: "A row appears whenever someone else reads or changes a patient's data.",
    },
    noMatch: {
      title: 'No rows match',
      hint: "A patient number must be complete. It never matches the rows of a confidential unit's doctors.",
    },
  },
  tr: {
    title: 'Denetim kaydı',
    note: `${ACCESS_LOG_RETENTION_YEARS} yıl saklanır. Bir saat içinde tekrarlanan okumalar tek satırdır.`,
    actor: 'Kim',
    actorName: 'Çalışanın veya yakının adı',
    action: 'İşlem',
    recordKind: 'Ne',
    lastDate: 'Bu tarihe kadar',
    clearDate: 'Tarihi temizle',
    everyone: 'Herkes',
    actorGroups: {
      people: 'Tüm kişiler',
      family: 'Hasta yakınları',
      staff: 'Çalışanlar ve doktorlar',
      system: 'Hastane sistemi',
    },
    actorKinds: {
      caregiver: 'Hasta yakını',
      staff: 'Çalışan',
      clinician: 'Doktorun görüşme bağlantısı',
      integration: 'API anahtarı',
    },
    actions: { read: 'Okudu', change: 'Değiştirdi' },
    confidential: 'Gösterilmiyor: gizli birim',
    deletedPatient: 'Silinmiş kayıt',
    empty: {
      title: 'Henüz erişim yok',
      hint: 'Bir hastanın verilerini başkası okuduğunda veya değiştirdiğinde burada bir satır oluşur.',
    },
    noMatch: {
      title: 'Eşleşen satır yok',
      hint: 'Hasta numarası eksiksiz olmalıdır. Numara, gizli birim doktorlarının satırlarıyla hiçbir zaman eşleşmez.',
    },
  },
});
