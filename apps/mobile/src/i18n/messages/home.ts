import { defineMessages } from '../define-messages';

export const homeMessages = defineMessages({
  en: {
    nextAppointment: 'Next appointment',
    noAppointments: 'No appointments yet',
    services: 'Services',
    shortcuts: {
      book: 'Book a visit',
      doctors: 'Find a doctor',
      labResults: 'Lab results',
      records: 'Records',
      indicators: 'Indicators',
      homeCare: 'Home care',
      pharmacies: 'Pharmacies',
      family: 'Family',
      library: 'Library',
      quizzes: 'Quizzes',
    },
  },
  tr: {
    nextAppointment: 'Sıradaki randevu',
    noAppointments: 'Henüz randevu yok',
    services: 'Hizmetler',
    shortcuts: {
      book: 'Randevu al',
      doctors: 'Doktor bul',
      labResults: 'Tahliller',
      records: 'Belgeler',
      indicators: 'Ölçümler',
      homeCare: 'Evde bakım',
      pharmacies: 'Eczaneler',
      family: 'Aile',
      library: 'Kütüphane',
      quizzes: 'Bilgi testleri',
    },
  },
});
