import { defineMessages } from '../define-messages';

export const helpMessages = defineMessages({
  en: {
    emergency: 'In an emergency',
    emergencyHint: 'Nobody monitors this app. Call at once.',
    questions: 'Questions and payments',
    helpLine: 'Help line',
    hospitals: 'Our hospitals',
    noHospitals: 'No hospitals are listed yet',
    hospitalNumbers: 'Hospital phone numbers',
  },
  tr: {
    emergency: 'Acil durumda',
    emergencyHint: 'Bu uygulamayı kimse izlemiyor. Hemen arayın.',
    questions: 'Sorular ve ödemeler',
    helpLine: 'Destek hattı',
    hospitals: 'Hastanelerimiz',
    noHospitals: 'Henüz listelenen hastane yok',
    hospitalNumbers: 'Hastane telefonları',
  },
});
