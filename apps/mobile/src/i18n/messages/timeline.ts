import { defineMessages } from '../define-messages';

export const timelineMessages = defineMessages({
  en: {
    title: 'Timeline',
    search: 'Search the timeline',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Visits, results, documents, appointments and home care appear here by date.',
    noMatchesTitle: 'Nothing found',
    noMatchesMessage: 'Try the name of a doctor, unit, test, medicine or month.',
    followUpOn: 'Follow-up: {{date}}',
    clearFilters: 'Show everything',
    filters: {
      all: 'All',
      visit: 'Visits',
      labReport: 'Lab results',
      document: 'Documents',
      appointment: 'Appointments',
      homeCare: 'Home care',
    },
    kinds: {
      visit: 'Visit',
      labReport: 'Lab result',
      document: 'Document',
      appointment: 'Appointment',
      homeCare: 'Home care',
    },
  },
  tr: {
    title: 'Sağlık geçmişi',
    search: 'Sağlık geçmişinde ara',
    emptyTitle: 'Henüz kayıt yok',
    emptyMessage:
      'Muayeneler, tahliller, belgeler, randevular ve evde bakım burada tarih sırasıyla görünür.',
    noMatchesTitle: 'Kayıt bulunamadı',
    noMatchesMessage: 'Doktor, birim, test, ilaç veya ay adıyla aramayı deneyin.',
    followUpOn: 'Kontrol: {{date}}',
    clearFilters: 'Tümünü göster',
    filters: {
      all: 'Tümü',
      visit: 'Muayeneler',
      labReport: 'Tahliller',
      document: 'Belgeler',
      appointment: 'Randevular',
      homeCare: 'Evde bakım',
    },
    kinds: {
      visit: 'Muayene',
      labReport: 'Tahlil sonucu',
      document: 'Belge',
      appointment: 'Randevu',
      homeCare: 'Evde bakım',
    },
  },
});
