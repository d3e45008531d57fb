import { defineMessages } from '../define-messages';

export const sharingMessages = defineMessages({
  en: {
    title: 'Share with the doctor',
    nothingShared:
      'Nothing is shared. You can show the doctor readings and documents for this call.',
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
    documents: 'Documents',
    documentsHint: 'Choose up to {{maxCount}}. The doctor can open and save them.',
    noDocuments: 'No documents to share',
    noDocumentsHint: 'Documents that you add under Health appear here.',
  },
  tr: {
    title: 'Doktorla paylaş',
    nothingShared:
      'Hiçbir şey paylaşılmıyor. Bu görüşme için doktora ölçüm ve belge gösterebilirsiniz.',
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
    documents: 'Belgeler',
    documentsHint: 'En fazla {{maxCount}} belge seçin. Doktor bunları açıp kaydedebilir.',
    noDocuments: 'Paylaşılacak belge yok',
    noDocumentsHint: 'Sağlık sekmesinden eklediğiniz belgeler burada görünür.',
  },
});
