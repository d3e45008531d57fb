import { defineMessages } from '../define-messages.ts';

export const waitlistMessages = defineMessages({
  en: {
    title: 'Waitlist',
    subtitle: 'The app offers each freed time to the five patients who have waited longest.',
    request: 'Waiting for',
    anyTime: 'Any time',
    describeEarlierTime: (time: string) => `Before ${time}`,
    position: 'Position',
    since: 'Since',
    noOffer: 'No offer yet',
    describeLastOffer: (date: string) => `Last offer ${date}`,
    empty: { title: 'Nobody is waiting', hint: 'Patients join the waitlist in the app.' },
    noMatch: { title: 'No matching patients', hint: 'Clear a filter.' },
    remove: 'Remove',
    removal: {
      label: 'Remove from waitlist',
      title: 'Remove this patient from the waitlist?',
      description:
        'Do this when the patient asks. They lose their position and are not notified. Their appointments stand.',
      success: 'Removed from the waitlist',
    },
  },
  tr: {
    title: 'Bekleme listesi',
    subtitle: 'Uygulama, boşalan her saati en uzun süredir bekleyen beş hastaya önerir.',
    request: 'Beklenen saat',
    anyTime: 'Herhangi bir saat',
    describeEarlierTime: (time) => `${time} öncesi`,
    position: 'Sıra',
    since: 'Katılma tarihi',
    noOffer: 'Henüz öneri yok',
    describeLastOffer: (date) => `Son öneri ${date}`,
    empty: { title: 'Bekleyen hasta yok', hint: 'Hastalar listeye uygulamadan katılır.' },
    noMatch: { title: 'Eşleşen hasta yok', hint: 'Bir filtreyi temizleyin.' },
    remove: 'Çıkar',
    removal: {
      label: 'Listeden çıkar',
      title: 'Hasta bekleme listesinden çıkarılsın mı?',
      description:
        'Bunu hasta istediğinde yapın. Hasta sırasını kaybeder ve bildirim almaz. Randevuları geçerli kalır.',
      success: 'Bekleme listesinden çıkarıldı',
    },
  },
});
