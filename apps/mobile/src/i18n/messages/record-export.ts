import { defineMessages } from '../define-messages';

export const recordExportMessages = defineMessages({
  en: {
    title: 'Export',
    introduction: 'Choose what to export for {{name}}. You can then save the file or send it.',
    formats: {
      archive: {
        title: 'Everything',
        description: 'All records, documents, appointments and home care, as a ZIP file.',
        fileName: 'health-archive.zip',
      },
      fhir: {
        title: 'For another hospital or app',
        description: 'Visits, lab results, indicators and the list of documents, as a FHIR file.',
        fileName: 'health-record.json',
      },
      csv: {
        title: 'Indicators only',
        description: 'Every reading with its note, as a CSV file that opens in a spreadsheet.',
        fileName: 'indicators.csv',
      },
    },
    privacy:
      'The file has no password, so anyone who gets it can read it. Share it only with people you trust.',
    start: 'Export and share',
    preparing: 'Preparing the file',
    failed: 'The export did not finish. Check your connection and free storage, then try again.',
  },
  tr: {
    title: 'Dışa aktar',
    introduction:
      '{{name}} için dışa aktarılacak bilgileri seçin. Ardından dosyayı kaydedebilir veya gönderebilirsiniz.',
    formats: {
      archive: {
        title: 'Her şey',
        description: 'Tüm kayıtlar, belgeler, randevular ve evde bakım. ZIP dosyası.',
        fileName: 'saglik-arsivi.zip',
      },
      fhir: {
        title: 'Başka hastane veya uygulama için',
        description: 'Muayeneler, tahliller, ölçümler ve belge listesi. FHIR dosyası.',
        fileName: 'saglik-kaydi.json',
      },
      csv: {
        title: 'Yalnızca ölçümler',
        description: 'Notlarıyla birlikte tüm ölçümler. Tablo programlarında açılan CSV dosyası.',
        fileName: 'olcumler.csv',
      },
    },
    privacy:
      'Dosyanın şifresi yoktur, eline geçen herkes okuyabilir. Yalnızca güvendiğiniz kişilerle paylaşın.',
    start: 'Dışa aktar ve paylaş',
    preparing: 'Dosya hazırlanıyor',
    failed:
      'Dışa aktarma tamamlanamadı. Bağlantınızı ve boş alanınızı kontrol edip tekrar deneyin.',
  },
});
