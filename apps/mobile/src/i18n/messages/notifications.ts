import { defineMessages } from '../define-messages';

export const notificationsMessages = defineMessages({
  en: {
    title: 'Notifications',
    unread: 'New',
    unreadCount: '{{unreadCount}} unread',
    markAllAsRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Appointment reminders, new results and home care updates will appear here.',
    channelName: 'Appointments, results and home care',
    permission: {
      title: 'Get reminders on this phone',
      reason:
        'We remind you before each appointment, and tell you about new results and home care visits.',
      request: 'Turn on notifications',
      blockedTitle: 'Notifications are off on this phone',
      blockedMessage:
        "You will not get reminders until you allow notifications in your phone's settings.",
    },
    preferencesTitle: 'Notification preferences',
    preferencesIntroduction:
      'Choose what your phone alerts you about. Everything still appears under Notifications in the app.',
    types: {
      'appointment-reminder': 'Appointment reminders',
      'appointment-changed': 'New and changed appointments',
      'appointment-cancelled': 'Cancelled appointments',
      'slot-available': 'Free times on a waitlist',
      'medication-changed': 'A medicine with a reminder changes',
      'result-ready': 'New results',
      'follow-up-reminder': 'Follow-up reminders',
      'homecare-status': 'Home care updates',
      'homecare-reminder': 'Home visit reminders',
      'conversation-reply': 'Replies to your questions',
      'guardian-expiry': 'A child turning 18',
    },
    showDetails: 'Show details on the lock screen',
    showDetailsHint:
      'Alerts will name the patient, doctor, unit, test or medicine. Anyone who sees your phone can read them.',
  },
  tr: {
    title: 'Bildirimler',
    unread: 'Yeni',
    unreadCount: '{{unreadCount}} okunmamış',
    markAllAsRead: 'Tümünü okundu say',
    emptyTitle: 'Henüz bildirim yok',
    emptyMessage: 'Randevu hatırlatmaları, yeni sonuçlar ve evde bakım gelişmeleri burada görünür.',
    channelName: 'Randevular, sonuçlar ve evde bakım',
    permission: {
      title: 'Hatırlatmaları bu telefonda alın',
      reason:
        'Randevularınızı önceden hatırlatır, yeni sonuçları ve evde bakım ziyaretlerini haber veririz.',
      request: 'Bildirimleri aç',
      blockedTitle: 'Bu telefonda bildirimler kapalı',
      blockedMessage: 'Telefon ayarlarından bildirimlere izin verene kadar hatırlatma alamazsınız.',
    },
    preferencesTitle: 'Bildirim tercihleri',
    preferencesIntroduction:
      'Telefonunuza hangi bildirimlerin geleceğini seçin. Tümü uygulamadaki Bildirimler sayfasında görünmeye devam eder.',
    types: {
      'appointment-reminder': 'Randevu hatırlatmaları',
      'appointment-changed': 'Yeni ve değişen randevular',
      'appointment-cancelled': 'İptal edilen randevular',
      'slot-available': 'Bekleme listesinde açılan saatler',
      'medication-changed': 'Hatırlatıcısı olan ilaçta değişiklik',
      'result-ready': 'Yeni sonuçlar',
      'follow-up-reminder': 'Kontrol hatırlatmaları',
      'homecare-status': 'Evde bakım gelişmeleri',
      'homecare-reminder': 'Ev ziyareti hatırlatmaları',
      'conversation-reply': 'Sorularınıza gelen yanıtlar',
      'guardian-expiry': 'Çocuğunuzun 18 yaşını doldurması',
    },
    showDetails: 'Ayrıntıları kilit ekranında göster',
    showDetailsHint:
      'Bildirimlerde hasta, doktor, birim, tahlil veya ilaç adı yer alır. Telefonunuzu gören herkes okuyabilir.',
  },
});
