import type { Language } from '@portal/contract/fields';

const ENGLISH_MESSAGES = {
  title: 'Video appointment',
  loading: 'Loading',
  serverUnreachable: 'The server cannot be reached. This page keeps trying.',
  accessEnded:
    "Access to this patient's details has ended. The appointment has closed or was cancelled, or consent was withdrawn.",
  patient: 'Patient',
  birthDate: 'Date of birth',
  patientNumber: 'Patient number',
  notLinked: 'Not connected to a hospital record. Check their identity.',
  appointmentTime: 'Hospital time',
  reason: 'Reason for the visit',
  describeCaller: (name: string): string => `${name} is calling for the patient.`,
  patientRelations: {
    spouse: 'The patient is their spouse.',
    child: 'The patient is their child.',
    parent: 'The patient is their parent.',
    sibling: 'The patient is their sibling.',
    other: 'The patient is their relative.',
  },
  join: 'Join call',
  joinHint: 'Your camera and microphone turn on when you join.',
  describeEarlyJoin: (minutes: number): string =>
    `You can join ${minutes} minutes before the start.`,
  statuses: {
    joining: 'Joining the call',
    waiting: 'Waiting for the patient',
    connecting: 'Connecting to the patient',
    connected: 'Connected',
    reconnecting: 'Connection lost. Reconnecting',
    peerLeft: 'The patient has left the call',
  },
  patientVideo: "The patient's video",
  ownVideo: 'Your video',
  patientMuted: "The patient's microphone is off",
  patientCameraOff: "The patient's camera is off",
  mute: 'Mute',
  unmute: 'Unmute',
  turnCameraOff: 'Turn off camera',
  turnCameraOn: 'Turn on camera',
  end: 'End call',
  retry: 'Retry',
  cancel: 'Cancel',
  searchTests: 'Search tests (optional)',
  noTests: 'No test that is offered at home matches.',
  couldNotStart: 'Call could not start',
  disconnected: 'The call was disconnected',
  failures: {
    deviceUnavailable:
      "The camera or microphone could not be opened. Allow both in the browser's site settings, and close other programs that use them.",
    offline: 'Check your network connection and try again.',
    serviceUnavailable: 'The video service is unavailable. Contact IT support if this continues.',
    notOpen: 'This call is not open. It may have been moved, cancelled or closed.',
    refused: 'This link has expired or is no longer valid. Request a new one from the staff tools.',
    replaced: 'This call was opened in another window.',
    mediaFailed: 'Sound and video could not get through. A firewall may be blocking the call.',
  },
};

const TURKISH_MESSAGES: typeof ENGLISH_MESSAGES = {
  title: 'Görüntülü randevu',
  loading: 'Yükleniyor',
  serverUnreachable: 'Sunucuya ulaşılamıyor. Sayfa denemeye devam ediyor.',
  accessEnded:
    'Bu hastanın bilgilerine erişim sona erdi. Randevunun süresi dolmuş, randevu iptal edilmiş veya onay geri çekilmiş.',
  patient: 'Hasta',
  birthDate: 'Doğum tarihi',
  patientNumber: 'Hasta numarası',
  notLinked: 'Hastane kaydına bağlı değil. Kimliğini doğrulayın.',
  appointmentTime: 'Hastane saati',
  reason: 'Başvuru nedeni',
  describeCaller: (name) => `Hasta adına ${name} katılıyor.`,
  patientRelations: {
    spouse: 'Hasta, bu kişinin eşi.',
    child: 'Hasta, bu kişinin çocuğu.',
    parent: 'Hasta, bu kişinin annesi veya babası.',
    sibling: 'Hasta, bu kişinin kardeşi.',
    other: 'Hasta, bu kişinin yakını.',
  },
  join: 'Görüşmeye katıl',
  joinHint: 'Katıldığınızda kameranız ve mikrofonunuz açılır.',
  describeEarlyJoin: (minutes) => `Görüşmeye, başlamadan ${minutes} dakika önce katılabilirsiniz.`,
  statuses: {
    joining: 'Görüşmeye katılıyorsunuz',
    waiting: 'Hasta bekleniyor',
    connecting: 'Hastaya bağlanılıyor',
    connected: 'Bağlandı',
    reconnecting: 'Bağlantı koptu. Yeniden bağlanılıyor',
    peerLeft: 'Hasta görüşmeden ayrıldı',
  },
  patientVideo: 'Hastanın görüntüsü',
  ownVideo: 'Sizin görüntünüz',
  patientMuted: 'Hastanın mikrofonu kapalı',
  patientCameraOff: 'Hastanın kamerası kapalı',
  mute: 'Sesi kapat',
  unmute: 'Sesi aç',
  turnCameraOff: 'Kamerayı kapat',
  turnCameraOn: 'Kamerayı aç',
  end: 'Görüşmeyi bitir',
  retry: 'Tekrar dene',
  cancel: 'Vazgeç',
  searchTests: 'Tahlil ara (isteğe bağlı)',
  noTests: 'Evde yapılan tahliller arasında eşleşen yok.',
  couldNotStart: 'Görüşme başlatılamadı',
  disconnected: 'Görüşmenin bağlantısı kesildi',
  failures: {
    deviceUnavailable:
      'Kamera veya mikrofon açılamadı. Tarayıcının site ayarlarından ikisine de izin verin ve bunları kullanan diğer programları kapatın.',
    offline: 'Ağ bağlantınızı kontrol edip tekrar deneyin.',
    serviceUnavailable:
      'Görüntülü görüşme hizmeti kullanılamıyor. Sorun sürerse bilgi işleme başvurun.',
    notOpen: 'Bu görüşme açık değil. Ertelenmiş, iptal edilmiş veya süresi dolmuş olabilir.',
    refused:
      'Bu bağlantının süresi dolmuş veya bağlantı artık geçerli değil. Personel araçlarından yenisini isteyin.',
    replaced: 'Bu görüşme başka bir pencerede açıldı.',
    mediaFailed: 'Ses ve görüntü iletilemedi. Bir güvenlik duvarı görüşmeyi engelliyor olabilir.',
  },
};

export const language: Language = navigator.language.startsWith('tr') ? 'tr' : 'en';

export const messages = { en: ENGLISH_MESSAGES, tr: TURKISH_MESSAGES }[language];
