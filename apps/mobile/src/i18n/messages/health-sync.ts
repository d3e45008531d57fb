import { defineMessages } from '../define-messages';

export const healthSyncMessages = defineMessages({
  en: {
    title: 'Sync health store',
    syncing: 'Syncing: {{name}}',
    imported: 'Readings imported: {{total}}',
    lastSynced: 'Last synced: {{time}}',
    importedRange: 'Imported from {{date}} onwards',
    skipped: 'Readings skipped as invalid: {{total}}',
    denied: 'Permission was not given',
    noData: 'No readings were found',
    interrupted: 'The sync did not finish. It will continue where it stopped.',
    waitingForConnection: 'The sync will continue when you are back online.',
    appleHealth: {
      purpose:
        'Copies weight, steps, heart rate, blood pressure, body fat and blood sugar from Apple Health to your own profile.',
      checkAccess:
        'In the Health app, tap your picture, then Apps, then Patient Services, and allow the readings that you want to share.',
      unavailable: 'Apple Health is not available on this device.',
    },
    healthConnect: {
      purpose:
        'Copies weight, steps, heart rate, blood pressure, body fat and blood sugar from Health Connect to your own profile.',
      checkAccess:
        'In Health Connect, open App permissions, then Patient Services, and allow the readings that you want to share.',
      unavailable: 'Install or update Health Connect from Google Play, then try again.',
    },
  },
  tr: {
    title: 'Sağlık verilerini eşitle',
    syncing: 'Eşitleniyor: {{name}}',
    imported: 'Aktarılan ölçüm: {{total}}',
    lastSynced: 'Son eşitleme: {{time}}',
    importedRange: '{{date}} tarihinden itibaren aktarıldı',
    skipped: 'Geçersiz olduğu için atlanan ölçüm: {{total}}',
    denied: 'İzin verilmedi',
    noData: 'Ölçüm bulunamadı',
    interrupted: 'Eşitleme tamamlanamadı. Kaldığı yerden devam edecek.',
    waitingForConnection: 'Bağlantı geldiğinde eşitleme devam edecek.',
    appleHealth: {
      purpose:
        'Kilo, adım, kalp hızı, tansiyon, yağ oranı ve kan şekerini Apple Sağlık’tan kendi profilinize aktarır.',
      checkAccess:
        'Sağlık uygulamasında resminize, ardından Uygulamalar’a ve Hasta Hizmetleri’ne dokunup paylaşmak istediğiniz ölçümlere izin verin.',
      unavailable: 'Apple Sağlık bu cihazda kullanılamıyor.',
    },
    healthConnect: {
      purpose:
        'Kilo, adım, kalp hızı, tansiyon, yağ oranı ve kan şekerini Health Connect’ten kendi profilinize aktarır.',
      checkAccess:
        'Health Connect’te Uygulama izinleri bölümünden Hasta Hizmetleri’ni açıp paylaşmak istediğiniz ölçümlere izin verin.',
      unavailable:
        'Health Connect’i Google Play’den yükleyin veya güncelleyin, sonra tekrar deneyin.',
    },
  },
});
