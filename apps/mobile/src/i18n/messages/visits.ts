import { defineMessages } from '../define-messages';

export const visitsMessages = defineMessages({
  en: {
    title: 'Visits and follow-ups',
    pastVisits: 'Past visits',
    plannedFollowUps: 'Planned follow-ups',
    moreFollowUps: 'Show more follow-ups',
    emptyTitle: 'No visits yet',
    emptyMessage: 'After a visit to one of our hospitals, its diagnoses and documents appear here.',
    bookAppointment: 'Book an appointment',
    detailTitle: 'Visit',
    diagnoses: 'Diagnoses',
    documents: 'Documents',
    followUps: 'Follow-ups',
    dueOn: 'Due {{date}}',
    statuses: { planned: 'Planned', overdue: 'Overdue', done: 'Done', missed: 'Missed' },
  },
  tr: {
    title: 'Muayene ve kontroller',
    pastVisits: 'Geçmiş muayeneler',
    plannedFollowUps: 'Planlanan kontroller',
    moreFollowUps: 'Diğer kontrolleri göster',
    emptyTitle: 'Henüz muayene yok',
    emptyMessage: 'Hastanelerimizdeki muayenelerin tanıları ve belgeleri burada görünür.',
    bookAppointment: 'Randevu al',
    detailTitle: 'Muayene',
    diagnoses: 'Tanılar',
    documents: 'Belgeler',
    followUps: 'Kontroller',
    dueOn: 'Kontrol tarihi: {{date}}',
    statuses: { planned: 'Planlandı', overdue: 'Gecikti', done: 'Yapıldı', missed: 'Kaçırıldı' },
  },
});
