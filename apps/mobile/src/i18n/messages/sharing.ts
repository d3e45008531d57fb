import { defineMessages } from '../define-messages';

export const sharingMessages = defineMessages({
  en: {
    title: 'Share with the doctor',
    nothingShared:
      'Nothing is shared. You can show the doctor a summary, readings, lab results and documents for this call.',
    visibleToDoctor: 'For this call, the doctor can see:',
    documentCount_one: '{{count}} document',
    documentCount_other: '{{count}} documents',
    choose: 'Choose what to share',
    change: 'Change what is shared',
    stop: 'Stop sharing',
    explanation:
      'The doctor can see what you choose until {{minutes}} minutes after the appointment ends. You can stop sharing at any time. Your notes are not shared.',
    indicators: 'Indicators',
    indicatorsHint: 'The doctor sees the latest reading and a summary of the last {{days}} days.',
    noIndicators: 'No readings to share yet.',
    callContinues: 'Your call continues',
    labReportCount_one: '{{count}} lab report',
    labReportCount_other: '{{count}} lab reports',
    labReportsHint: 'Choose up to {{maxCount}}. The doctor sees their values and files.',
    olderLabReports: 'Show older results',
    documents: 'Documents',
    documentsHint: 'Choose up to {{maxCount}}. The doctor can open and save them.',
    noDocuments: 'No documents to share',
    noDocumentsHint: 'Documents that you add under Health appear here.',
  },
  tr: {
    title: 'Doktorla paylaş',
    nothingShared:
      'Hiçbir şey paylaşılmıyor. Bu görüşme için doktora özet, ölçüm, tahlil sonucu ve belge gösterebilirsiniz.',
    visibleToDoctor: 'Doktorun bu görüşme için görebildikleri:',
    documentCount_one: '{{count}} belge',
    documentCount_other: '{{count}} belge',
    choose: 'Paylaşılacakları seç',
    change: 'Paylaşılanları değiştir',
    stop: 'Paylaşımı durdur',
    explanation:
      'Doktor, seçtiklerinizi randevu bittikten {{minutes}} dakika sonrasına kadar görebilir. Paylaşımı istediğiniz zaman durdurabilirsiniz. Notlarınız paylaşılmaz.',
    indicators: 'Ölçümler',
    indicatorsHint: 'Doktor son ölçümü ve son {{days}} günün özetini görür.',
    noIndicators: 'Henüz paylaşılacak ölçüm yok.',
    callContinues: 'Görüşmeniz sürüyor',
    labReportCount_one: '{{count}} tahlil raporu',
    labReportCount_other: '{{count}} tahlil raporu',
    labReportsHint: 'En fazla {{maxCount}} rapor seçin. Doktor değerleri ve dosyaları görür.',
    olderLabReports: 'Daha eski sonuçları göster',
    documents: 'Belgeler',
    documentsHint: 'En fazla {{maxCount}} belge seçin. Doktor bunları açıp kaydedebilir.',
    noDocuments: 'Paylaşılacak belge yok',
    noDocumentsHint: 'Sağlık sekmesinden eklediğiniz belgeler burada görünür.',
  },
});
