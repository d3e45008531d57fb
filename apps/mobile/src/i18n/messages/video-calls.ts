import { defineMessages } from '../define-messages';

export const videoCallsMessages = defineMessages({
  en: {
    title: 'Video call',
    notificationBody: 'The call continues while you use other apps. Tap to return.',
    join: 'Join',
    window: {
      early: 'You can join {{minutes}} minutes before the start.',
      closed: 'This call has closed.',
    },
    permission: {
      title: 'Allow the camera and microphone',
      reason: 'The doctor needs to see and hear you. The app does not record the call.',
      headset: 'To use a Bluetooth headset, also allow Nearby devices.',
      denied:
        'The doctor cannot see or hear you without them. Allow both for this app in Settings, then come back here.',
    },
    statuses: {
      joining: 'Joining the call',
      waiting: 'Waiting for the doctor',
      connecting: 'Connecting to the doctor',
      connected: 'Connected',
      reconnecting: 'Connection lost. Reconnecting',
      peerLeft: 'The doctor has left the call',
    },
    doctorVideo: "The doctor's video",
    doctorMuted: 'Microphone is off',
    doctorCameraOff: 'Camera is off',
    ownVideo: 'Your video',
    ownCameraOff: 'Your camera is off',
    mute: 'Mute',
    unmute: 'Unmute',
    turnCameraOff: 'Turn off camera',
    turnCameraOn: 'Turn on camera',
    switchCamera: 'Switch camera',
    switchFailed: 'The other camera could not be opened.',
    end: 'End call',
    hangUp: {
      title: 'End the call?',
      message: 'The doctor will no longer see or hear you.',
      confirmLabel: 'End call',
      cancelLabel: 'Stay',
    },
    couldNotStart: 'Call could not start',
    disconnected: 'The call was disconnected',
    rejoin: 'Rejoin',
    failures: {
      deviceUnavailable:
        'The camera or microphone could not be opened. Close other apps that use them and try again.',
      offline: 'Check your internet connection and try again.',
      serviceUnavailable: 'The video service cannot be reached right now. Try again in a moment.',
      notOpen: 'This call is not open. Check the time and status of your appointment.',
      refused: 'You no longer have access to this call.',
      replaced: 'You joined this call on another device.',
      mediaFailed:
        'Sound and video could not get through. Try switching between Wi-Fi and mobile data.',
    },
    help: 'If you need help, call the hospital:\n{{phone}}',
  },
  tr: {
    title: 'Görüntülü görüşme',
    notificationBody: 'Başka uygulamadayken de görüşme sürer. Dönmek için dokunun.',
    join: 'Katıl',
    window: {
      early: 'Görüşmeye, başlamadan {{minutes}} dakika önce katılabilirsiniz.',
      closed: 'Bu görüşmenin süresi doldu.',
    },
    permission: {
      title: 'Kamera ve mikrofona izin verin',
      reason: 'Doktorun sizi görmesi ve duyması gerekiyor. Uygulama görüşmeyi kaydetmez.',
      headset: 'Bluetooth kulaklık kullanmak için Yakındaki cihazlar iznini de verin.',
      denied:
        'Bu izinler olmadan doktor sizi göremez ve duyamaz. Ayarlar’dan bu uygulamaya iki izni de verip buraya dönün.',
    },
    statuses: {
      joining: 'Görüşmeye katılıyorsunuz',
      waiting: 'Doktor bekleniyor',
      connecting: 'Doktora bağlanılıyor',
      connected: 'Bağlandı',
      reconnecting: 'Bağlantı koptu. Yeniden bağlanılıyor',
      peerLeft: 'Doktor görüşmeden ayrıldı',
    },
    doctorVideo: 'Doktorun görüntüsü',
    doctorMuted: 'Mikrofonu kapalı',
    doctorCameraOff: 'Kamerası kapalı',
    ownVideo: 'Sizin görüntünüz',
    ownCameraOff: 'Kameranız kapalı',
    mute: 'Sesi kapat',
    unmute: 'Sesi aç',
    turnCameraOff: 'Kamerayı kapat',
    turnCameraOn: 'Kamerayı aç',
    switchCamera: 'Kamerayı çevir',
    switchFailed: 'Diğer kamera açılamadı.',
    end: 'Bitir',
    hangUp: {
      title: 'Görüşme bitirilsin mi?',
      message: 'Doktor artık sizi göremez ve duyamaz.',
      confirmLabel: 'Görüşmeyi bitir',
      cancelLabel: 'Görüşmede kal',
    },
    couldNotStart: 'Görüşme başlatılamadı',
    disconnected: 'Görüşmenin bağlantısı kesildi',
    rejoin: 'Yeniden katıl',
    failures: {
      deviceUnavailable:
        'Kamera veya mikrofon açılamadı. Bunları kullanan diğer uygulamaları kapatıp tekrar deneyin.',
      offline: 'İnternet bağlantınızı kontrol edip tekrar deneyin.',
      serviceUnavailable:
        'Görüntülü görüşme hizmetine şu anda ulaşılamıyor. Biraz sonra tekrar deneyin.',
      notOpen: 'Bu görüşme açık değil. Randevunuzun saatini ve durumunu kontrol edin.',
      refused: 'Bu görüşmeye artık erişiminiz yok.',
      replaced: 'Bu görüşmeye başka bir cihazdan katıldınız.',
      mediaFailed:
        'Ses ve görüntü iletilemedi. Wi-Fi ile mobil veri arasında geçiş yapmayı deneyin.',
    },
    help: 'Yardım için hastaneyi arayabilirsiniz:\n{{phone}}',
  },
});
