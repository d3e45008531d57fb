import { defineMessages } from '../define-messages.ts';

export const absenceMessages = defineMessages({
  en: {
    title: 'Absences',
    startDate: 'First day',
    endDate: 'Last day',
    endBeforeStart: 'The last day cannot be before the first.',
    endInPast: 'The last day cannot be in the past.',
    reasonHint: 'Patients whose appointments are cancelled see it.',
    empty: {
      title: 'No current or future absences',
      hint: 'Add one when a doctor is ill or on leave.',
    },
    describeEffect: (appointmentCount: number) =>
      `Appointments that will be cancelled: ${appointmentCount}`,
    add: 'Add absence',
    creation: {
      label: 'Save absence',
      title: "Add a doctor's absence",
      description:
        "The doctor's appointments on these days are cancelled, and the days cannot be booked.",
      success: 'Absence saved',
    },
    withdraw: 'Withdraw',
    withdrawal: {
      label: 'Withdraw absence',
      title: 'Withdraw this absence?',
      description: 'The days can be booked again. Cancelled appointments stay cancelled.',
      success: 'Absence withdrawn',
    },
  },
  tr: {
    title: 'Doktor izinleri',
    startDate: 'İlk gün',
    endDate: 'Son gün',
    endBeforeStart: 'Son gün ilk günden önce olamaz.',
    endInPast: 'Son gün geçmişte olamaz.',
    reasonHint: 'Randevusu iptal edilen hastalar bunu görür.',
    empty: {
      title: 'Süren veya planlanan izin yok',
      hint: 'Bir doktor hastalandığında veya izne çıktığında ekleyin.',
    },
    describeEffect: (appointmentCount) => `İptal edilecek randevu sayısı: ${appointmentCount}`,
    add: 'İzin ekle',
    creation: {
      label: 'İzni kaydet',
      title: 'Doktor izni ekle',
      description:
        'Doktorun bu günlerdeki randevuları iptal edilir ve bu günlere randevu alınamaz.',
      success: 'İzin kaydedildi',
    },
    withdraw: 'Kaldır',
    withdrawal: {
      label: 'İzni kaldır',
      title: 'Bu izin kaldırılsın mı?',
      description: 'Bu günlere yeniden randevu alınabilir. İptal edilen randevular geri gelmez.',
      success: 'İzin kaldırıldı',
    },
  },
});
