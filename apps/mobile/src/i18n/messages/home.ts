import { defineMessages } from '../define-messages';

export const homeMessages = defineMessages({
  en: {
    noAppointments: 'No appointments yet',
    entryTypeQuestion: 'What did you measure?',
    trend:
      'Daily average went from {{first}} to {{last}} over the last {{dayCount}} days with readings.',
    systolicTrend:
      'Daily systolic average went from {{first}} to {{last}} over the last {{dayCount}} days with readings.',
    actions: { book: 'Book', addEntry: 'Add entry', upload: 'Upload', pharmacy: 'Pharmacy' },
    firstSteps: {
      title: 'First steps',
      hide: 'Hide',
      connectRecords: { title: 'Connect your records', subtitle: 'See your visits and results' },
      addRelative: { title: 'Add your family', subtitle: 'Book and follow care for a relative' },
      enableSync: { title: 'Turn on health sync', subtitle: 'Get readings from your phone' },
    },
  },
  tr: {
    noAppointments: 'Henüz randevu yok',
    entryTypeQuestion: 'Neyi ölçtünüz?',
    trend: 'Ölçüm yapılan son {{dayCount}} günde günlük ortalama {{first}} iken {{last}} oldu.',
    systolicTrend:
      'Ölçüm yapılan son {{dayCount}} günde büyük tansiyonun günlük ortalaması {{first}} iken {{last}} oldu.',
    actions: {
      book: 'Randevu al',
      addEntry: 'Ölçüm ekle',
      upload: 'Belge yükle',
      pharmacy: 'Nöbetçi eczane',
    },
    firstSteps: {
      title: 'İlk adımlar',
      hide: 'Gizle',
      connectRecords: {
        title: 'Kayıtlarınızı bağlayın',
        subtitle: 'Muayene ve sonuçlarınızı görün',
      },
      addRelative: { title: 'Ailenizi ekleyin', subtitle: 'Yakınınız adına işlem yapın' },
      enableSync: { title: 'Eşitlemeyi açın', subtitle: 'Telefonunuzdaki ölçümleri alın' },
    },
  },
});
