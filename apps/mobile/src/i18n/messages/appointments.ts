import { defineMessages } from '../define-messages';

export const appointmentsMessages = defineMessages({
  en: {
    detailTitle: 'Appointment',
    upcoming: {
      label: 'Upcoming',
      emptyTitle: 'No upcoming appointments',
      emptyMessage: 'Book a hospital visit or a video call.',
    },
    past: {
      label: 'Past',
      emptyTitle: 'No past appointments',
      emptyMessage: 'Finished and cancelled appointments appear here.',
    },
    kinds: { inPerson: 'In person', video: 'Video call' },
    statuses: {
      booked: 'Booked',
      cancelled: 'Cancelled',
      completed: 'Completed',
      noShow: 'Missed',
    },
    when: 'When',
    where: 'Where',
    hospitalTime: '{{hospitalTime}} hospital time',
    hospitalTimeNotice: 'Times are in the hospital’s time zone.',
    bothTimes: '{{hospitalTime}} hospital time, {{phoneTime}} your time',
    cancel: 'Cancel appointment',
    cancelQuestion: 'Cancel this appointment?',
    keep: 'Keep it',
    cancellationClosed:
      'Changes in the app close {{hours}} hours before the start. Call the hospital on {{phone}}.',
    cancelledByHospital: 'Cancelled by the hospital',
    bookAnother: 'Book another appointment',
    addToCalendar: 'Add to calendar',
    calendarTitle: '{{patientName}}: appointment with {{doctorName}}',
    calendarFailed: 'The calendar could not be opened. If you denied access, allow it in Settings.',
  },
  tr: {
    detailTitle: 'Randevu',
    upcoming: {
      label: 'Yaklaşan',
      emptyTitle: 'Yaklaşan randevu yok',
      emptyMessage: 'Muayene veya görüntülü görüşme için randevu alın.',
    },
    past: {
      label: 'Geçmiş',
      emptyTitle: 'Geçmiş randevu yok',
      emptyMessage: 'Tamamlanan ve iptal edilen randevular burada görünür.',
    },
    kinds: { inPerson: 'Yüz yüze', video: 'Görüntülü görüşme' },
    statuses: {
      booked: 'Onaylandı',
      cancelled: 'İptal edildi',
      completed: 'Tamamlandı',
      noShow: 'Gelinmedi',
    },
    when: 'Zaman',
    where: 'Yer',
    hospitalTime: 'Hastane saatiyle {{hospitalTime}}',
    hospitalTimeNotice: 'Saatler hastanenin saat dilimine göredir.',
    bothTimes: 'Hastane saatiyle {{hospitalTime}}, sizin saatinizle {{phoneTime}}',
    cancel: 'Randevuyu iptal et',
    cancelQuestion: 'Randevu iptal edilsin mi?',
    keep: 'Vazgeç',
    cancellationClosed:
      'Randevuya {{hours}} saatten az kala uygulamadan değişiklik yapılamaz. Hastaneyi arayın: {{phone}}',
    cancelledByHospital: 'Hastane tarafından iptal edildi',
    bookAnother: 'Yeni randevu al',
    addToCalendar: 'Takvime ekle',
    calendarTitle: '{{patientName}}: {{doctorName}} randevusu',
    calendarFailed: 'Takvim açılamadı. Erişimi reddettiyseniz Ayarlar’dan izin verin.',
  },
});
