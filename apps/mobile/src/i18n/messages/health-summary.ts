import { defineMessages } from '../define-messages';

export const healthSummaryMessages = defineMessages({
  en: {
    title: 'Summary for the doctor',
    subtitle: 'A short PDF to show or send',
    contents: 'Allergies, medicines, conditions, flagged lab results, readings and follow-ups',
    introduction:
      'Allergies, medicines, conditions and follow-ups, with recent readings and flagged lab results. Your notes are left out.',
    period: 'Readings and lab results',
    periods: {
      sinceLastVisit: 'Since the last visit',
      month: '30 days',
      threeMonths: '3 months',
      year: '1 year',
    },
    language: 'Language of the summary',
    fileName: 'health-summary.pdf',
    view: 'View summary',
    share: 'Share or print',
    addToCall: 'Add to a video call',
    unreadable: 'The summary cannot be shown here. You can still share it.',
    tooLong:
      'There are too many allergies and medicines for a summary. Show the emergency card instead.',
  },
  tr: {
    title: 'Doktor için özet',
    subtitle: 'Göstermek veya göndermek için kısa bir PDF',
    contents: 'Alerjiler, ilaçlar, hastalıklar, normal dışı tahliller, ölçümler ve kontroller',
    introduction:
      'Alerjiler, ilaçlar, hastalıklar ve kontroller ile son ölçümler ve normal dışı tahlil sonuçları. Notlarınız eklenmez.',
    period: 'Ölçüm ve tahlil dönemi',
    periods: {
      sinceLastVisit: 'Son muayeneden beri',
      month: '30 gün',
      threeMonths: '3 ay',
      year: '1 yıl',
    },
    language: 'Özetin dili',
    fileName: 'saglik-ozeti.pdf',
    view: 'Özeti görüntüle',
    share: 'Paylaş veya yazdır',
    addToCall: 'Görüntülü görüşmeye ekle',
    unreadable: 'Özet burada gösterilemiyor. Yine de paylaşabilirsiniz.',
    tooLong: 'Bir özete sığmayacak kadar çok alerji ve ilaç var. Acil durum kartını gösterin.',
  },
});
