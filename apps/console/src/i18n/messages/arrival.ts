import { defineMessages } from '../define-messages.ts';

const ENGLISH_ERRORS = { invalid_arrival: 'That time has passed, or the clocks change then.' };
const TURKISH_ERRORS = { invalid_arrival: 'Bu saat geçmiş veya saat değişimine denk geliyor.' };

export const arrivalMessages = defineMessages({
  en: {
    date: 'Date of the visit',
    startTime: 'Earliest arrival',
    endTime: 'Latest arrival',
    invalidDate: (dayCount: number) => `Choose a date from today to ${dayCount} days ahead.`,
    endBeforeStart: 'Choose a time after the earliest arrival.',
    unchanged: 'Choose another date or time.',
    confirmation: {
      label: 'Confirm visit',
      title: 'When will the team arrive?',
      description:
        'The patient is notified, and can no longer cancel or change the date in the app.',
      success: 'Visit confirmed',
      errors: ENGLISH_ERRORS,
    },
    move: {
      label: 'Move visit',
      title: 'Move this visit?',
      description: 'The patient is notified of the new time.',
      success: 'Visit moved',
      errors: ENGLISH_ERRORS,
    },
  },
  tr: {
    date: 'Ziyaret tarihi',
    startTime: 'En erken varış',
    endTime: 'En geç varış',
    invalidDate: (dayCount) => `Bugün ile ${dayCount} gün sonrası arasında bir tarih seçin.`,
    endBeforeStart: 'En erken varıştan sonraki bir saati seçin.',
    unchanged: 'Başka bir tarih veya saat seçin.',
    confirmation: {
      label: 'Ziyareti onayla',
      title: 'Ekip ne zaman varacak?',
      description:
        'Hastaya bildirim gider; hasta artık uygulamadan iptal edemez ve tarihi değiştiremez.',
      success: 'Ziyaret onaylandı',
      errors: TURKISH_ERRORS,
    },
    move: {
      label: 'Zamanı değiştir',
      title: 'Ziyaretin zamanı değiştirilsin mi?',
      description: 'Yeni zaman hastaya bildirilir.',
      success: 'Ziyaretin zamanı değiştirildi',
      errors: TURKISH_ERRORS,
    },
  },
});
