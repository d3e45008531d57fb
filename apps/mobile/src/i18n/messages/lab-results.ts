import { defineMessages } from '../define-messages';

export const labResultsMessages = defineMessages({
  en: {
    title: 'Lab results',
    reportTitle: 'Lab report',
    emptyTitle: 'No lab results yet',
    emptyMessage:
      'Results from our hospitals appear here when they are ready. You can keep results from other laboratories in Records.',
    openRecords: 'Open Records',
    unavailableTitle: 'This report is no longer available',
    unavailableMessage:
      'The laboratory may have withdrawn or replaced it. Do not rely on an earlier copy.',
    valueCount_one: '{{count}} test',
    valueCount_other: '{{count}} tests',
    flaggedCount: '{{flaggedCount}} out of range',
    range: 'Reference range: {{range}}',
    noRange: 'No reference range given',
    atLeast: '{{limit}} or more',
    atMost: 'up to {{limit}}',
    noResult: 'No result',
    noValues:
      'This report has no values to show here. Look for its file in Records, or ask the hospital.',
    booleans: { true: 'Yes', false: 'No' },
    conclusion: "Laboratory's comment",
    advice:
      'A result outside its range does not always mean that something is wrong. Ask your doctor what your results mean for you.',
    criticalNotice:
      'The laboratory marked a result as critical. If nobody has spoken to you about it, call your doctor or the hospital now.',
    flags: {
      normal: 'Normal',
      low: 'Low',
      high: 'High',
      abnormal: 'Abnormal',
      criticalLow: 'Critically low',
      criticalHigh: 'Critically high',
      critical: 'Critical',
    },
    statuses: {
      registered: 'Pending',
      preliminary: 'Preliminary',
      amended: 'Corrected',
      cancelled: 'Cancelled',
    },
    statusNotices: {
      preliminary: 'These results are not final and may still change.',
      amended: 'The laboratory changed this report after it was first published.',
      cancelled: 'The laboratory cancelled this test. Ask your doctor whether to repeat it.',
    },
    trend: {
      title: 'Results over time',
      emptyTitle: 'No results for this test yet',
      chartLabel: '{{name}} chart',
      seriesLabel: 'Result',
      bandLabel: 'Reference range',
      summary: 'From {{oldestResult}} on {{oldestDate}} to {{latestResult}} on {{latestDate}}.',
      singleResult: 'A chart appears when there are two results to compare.',
      differentRanges: 'These results have different reference ranges. Each is listed below.',
      omittedResults: 'Results that are not an exact number are listed below but not drawn.',
      otherUnits: 'This test also has results in a different unit. They are shown separately.',
      showUnit: 'Show results in {{unit}}',
      showWithoutUnit: 'Show results with no unit',
    },
  },
  tr: {
    title: 'Tahlil sonuçları',
    reportTitle: 'Tahlil raporu',
    emptyTitle: 'Henüz tahlil sonucu yok',
    emptyMessage:
      'Hastanelerimizdeki tahlillerin sonuçları hazır olduğunda burada görünür. Başka laboratuvarların sonuçlarını Belgeler bölümünde saklayabilirsiniz.',
    openRecords: 'Belgeleri aç',
    unavailableTitle: 'Bu rapor artık görüntülenemiyor',
    unavailableMessage:
      'Laboratuvar raporu geri çekmiş veya yenilemiş olabilir. Eski kopyasını dikkate almayın.',
    valueCount_one: '{{count}} test',
    valueCount_other: '{{count}} test',
    flaggedCount: '{{flaggedCount}} sonuç aralık dışında',
    range: 'Referans aralığı: {{range}}',
    noRange: 'Referans aralığı belirtilmemiş',
    atLeast: 'en az {{limit}}',
    atMost: 'en fazla {{limit}}',
    noResult: 'Sonuç yok',
    noValues:
      'Bu raporda gösterilecek değer yok. Dosyası için Belgeler bölümüne bakın veya hastaneye danışın.',
    booleans: { true: 'Evet', false: 'Hayır' },
    conclusion: 'Laboratuvarın yorumu',
    advice:
      'Aralık dışındaki bir sonuç her zaman bir sorun olduğunu göstermez. Sonuçlarınızın ne anlama geldiğini doktorunuza danışın.',
    criticalNotice:
      'Laboratuvar bir sonucu kritik olarak işaretledi. Bu konuda sizinle görüşülmediyse hemen doktorunuzu veya hastaneyi arayın.',
    flags: {
      normal: 'Normal',
      low: 'Düşük',
      high: 'Yüksek',
      abnormal: 'Normal değil',
      criticalLow: 'Kritik düşük',
      criticalHigh: 'Kritik yüksek',
      critical: 'Kritik',
    },
    statuses: {
      registered: 'Bekleniyor',
      preliminary: 'Ön sonuç',
      amended: 'Düzeltildi',
      cancelled: 'İptal edildi',
    },
    statusNotices: {
      preliminary: 'Bu sonuçlar kesinleşmedi ve değişebilir.',
      amended: 'Laboratuvar bu raporu ilk yayımlandıktan sonra değiştirdi.',
      cancelled:
        'Laboratuvar bu tahlili iptal etti. Tekrarı gerekip gerekmediğini doktorunuza sorun.',
    },
    trend: {
      title: 'Sonuç geçmişi',
      emptyTitle: 'Bu testin henüz sonucu yok',
      chartLabel: '{{name}} grafiği',
      seriesLabel: 'Sonuç',
      bandLabel: 'Referans aralığı',
      summary:
        '{{oldestDate}} tarihinde {{oldestResult}}, {{latestDate}} tarihinde {{latestResult}}.',
      singleResult: 'Karşılaştırılacak iki sonuç olduğunda grafik görünür.',
      differentRanges: 'Bu sonuçların referans aralıkları farklı. Her biri aşağıda belirtilmiştir.',
      omittedResults: 'Kesin bir sayı olmayan sonuçlar aşağıda listelenir, grafikte gösterilmez.',
      otherUnits: 'Bu testin farklı birimde sonuçları da var. Bunlar ayrı gösterilir.',
      showUnit: '{{unit}} birimindeki sonuçları göster',
      showWithoutUnit: 'Birimi olmayan sonuçları göster',
    },
  },
});
