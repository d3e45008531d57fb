import type { Language } from './fields.ts';

const ENGLISH_MESSAGES = {
  title: 'Follow-ups',
  description: 'What is it for?',
  dueDate: 'Due date',
  invalidDueDate: 'Choose a date from today to two years ahead.',
  removeTest: (name: string): string => `Remove ${name}`,
  addition: {
    label: 'Add follow-up',
    title: 'Add a follow-up',
    description: 'The patient is notified, and can order its tests at home.',
    success: 'Follow-up added',
  },
  removal: {
    label: 'Remove',
    title: 'Remove this follow-up?',
    description: "It disappears from the patient's app.",
    success: 'Follow-up removed',
  },
  errors: {
    call_not_open: 'This call has not started, or did not take place.',
    follow_up_ordered:
      'Its tests have been ordered. Ask the home care team to cancel that request first.',
    id_conflict: 'An earlier version of this follow-up was saved. Remove it, then add this one.',
    patient_not_linked:
      "A follow-up needs the patient's hospital record. Ask reception to connect it.",
  },
};

/** A clinician has the same form on the call page and in the console. */
export const CALL_FOLLOW_UP_MESSAGES: Record<Language, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  tr: {
    title: 'Kontroller',
    description: 'Kontrolün amacı',
    dueDate: 'Kontrol tarihi',
    invalidDueDate: 'Bugün ile iki yıl sonrası arasında bir tarih seçin.',
    removeTest: (name) => `Çıkar: ${name}`,
    addition: {
      label: 'Kontrol ekle',
      title: 'Yeni kontrol',
      description: 'Hastaya bildirim gider ve hasta tahlilleri evde yaptırabilir.',
      success: 'Kontrol eklendi',
    },
    removal: {
      label: 'Kaldır',
      title: 'Bu kontrol kaldırılsın mı?',
      description: 'Kontrol hastanın uygulamasından silinir.',
      success: 'Kontrol kaldırıldı',
    },
    errors: {
      call_not_open: 'Bu görüşme henüz başlamadı veya yapılmadı.',
      follow_up_ordered:
        'Tahlilleri talep edilmiş. Önce evde bakım ekibinden talebi iptal etmesini isteyin.',
      id_conflict: 'Bu kontrolün önceki hâli kaydedilmiş. Onu kaldırıp bunu yeniden ekleyin.',
      patient_not_linked:
        'Kontrol için hastanın hastane kaydı gerekir. Hasta kabulden bağlamasını isteyin.',
    },
  },
};
