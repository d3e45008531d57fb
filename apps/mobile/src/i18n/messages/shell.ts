import { defineMessages } from '../define-messages';

export const shellMessages = defineMessages({
  en: {
    tabs: {
      home: 'Home',
      appointments: 'Appointments',
      health: 'Health',
      homeCare: 'Home care',
      more: 'More',
    },
    tabLabel: '{{name}} tab',
    notFound: 'This link does not open a page',
    goHome: 'Go to Home',
    update: {
      title: 'Update the app to continue',
      message:
        'This version is no longer supported. Entries and documents that have not been sent stay on this phone, so do not delete the app.',
      emergency: 'In an emergency, call {{emergencyPhone}}.',
      action: 'Update the app',
    },
    menu: {
      directory: { title: 'Directory', subtitle: 'Hospitals, units and doctors' },
      pharmacies: { title: 'On-duty pharmacies', subtitle: 'Open near you out of hours' },
      library: { title: 'Health library', subtitle: 'Answers for healthy living' },
      quizzes: { title: 'Quizzes', subtitle: 'Test your knowledge, earn badges' },
      family: { title: 'Family', subtitle: 'Relatives you care for' },
      settings: { title: 'Settings', subtitle: 'Profile, privacy and language' },
      help: { title: 'Help', subtitle: 'Hospital and emergency numbers' },
    },
  },
  tr: {
    tabs: {
      home: 'Ana sayfa',
      appointments: 'Randevular',
      health: 'Sağlık',
      homeCare: 'Evde bakım',
      more: 'Diğer',
    },
    tabLabel: '{{name}} sekmesi',
    notFound: 'Bu bağlantı bir sayfa açmıyor',
    goHome: 'Ana sayfaya git',
    update: {
      title: 'Devam etmek için uygulamayı güncelleyin',
      message:
        'Bu sürüm artık desteklenmiyor. Gönderilmemiş ölçümler ve belgeler bu telefonda saklanır; bu yüzden uygulamayı silmeyin.',
      emergency: 'Acil bir durumda {{emergencyPhone}} numarasını arayın.',
      action: 'Uygulamayı güncelle',
    },
    menu: {
      directory: { title: 'Rehber', subtitle: 'Hastaneler, birimler ve doktorlar' },
      pharmacies: { title: 'Nöbetçi eczaneler', subtitle: 'Yakınınızdaki açık eczaneler' },
      library: { title: 'Sağlık kütüphanesi', subtitle: 'Sağlıklı yaşam için yanıtlar' },
      quizzes: { title: 'Bilgi testleri', subtitle: 'Bilginizi sınayın, rozet kazanın' },
      family: { title: 'Aile', subtitle: 'İlgilendiğiniz yakınlarınız' },
      settings: { title: 'Ayarlar', subtitle: 'Profil, gizlilik ve dil' },
      help: { title: 'Yardım', subtitle: 'Hastane ve acil durum numaraları' },
    },
  },
});
