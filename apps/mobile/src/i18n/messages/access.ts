import { RECORD_KIND_NAMES } from '@portal/contract/record-kinds';
import { defineMessages } from '../define-messages';

export const accessMessages = defineMessages({
  en: {
    section: 'Privacy',
    logRow: 'Who looked at my records',
    logTitle: 'My access history',
    people: {
      tab: 'People',
      emptyTitle: 'Nobody has looked',
      emptyMessage:
        'When a relative or hospital staff open your records through this service, you will see it here.',
    },
    system: {
      tab: 'Automatic',
      emptyTitle: 'No automatic updates',
      emptyMessage:
        "When the hospital's computer system updates or reads your records, you will see it here.",
    },
    actorKinds: {
      caregiver: 'Family',
      staff: 'Hospital staff',
      clinician: "Doctor's call link",
      integration: 'Automatic',
    },
    actions: { read: 'Viewed', change: 'Changed' },
    recordKinds: RECORD_KIND_NAMES.en,
    logNote:
      "This history goes back {{yearCount}} years. It includes staff lists that have your name, but not what staff open in the hospital's other systems. Repeated views within an hour are shown once. If something looks wrong, call the hospital.",
    grantsTitle: 'Who follows me',
    grantsIntroduction:
      'These people can see your hospital records and book for you, from their own accounts.',
    // The key is what the user is to the follower, and the text is what the follower is to the user.
    followerRelations: {
      self: 'Another account with your identity',
      spouse: 'Your spouse',
      child: 'Your parent',
      parent: 'Your child',
      sibling: 'Your sibling',
      other: 'A relative',
    },
    grantedOn: 'Since {{date}}',
    end: 'End access',
    endQuestion: 'End access for {{name}}?',
    endMessage:
      'They lose access to your records at once. Your appointments and home care requests stay. Only the hospital can connect them to your records again.',
    checkingEnd: 'Checking that access has ended',
    ended: '{{name}} can no longer see your hospital records.',
    noFollowers: {
      title: 'Nobody follows you',
      message: 'No other account can see your hospital records.',
    },
    unlinked: {
      title: 'Connect your records first',
      message: 'You can then see who else has access to them.',
    },
  },
  tr: {
    section: 'Gizlilik',
    logRow: 'Kayıtlarıma kim baktı',
    logTitle: 'Erişim geçmişim',
    people: {
      tab: 'Kişiler',
      emptyTitle: 'Kimse bakmadı',
      emptyMessage:
        'Bir yakınınız veya hastane çalışanı bu hizmet üzerinden kayıtlarınızı açtığında burada görürsünüz.',
    },
    system: {
      tab: 'Otomatik',
      emptyTitle: 'Otomatik işlem yok',
      emptyMessage:
        'Hastane bilgi sistemi kayıtlarınızı güncellediğinde veya okuduğunda burada görürsünüz.',
    },
    actorKinds: {
      caregiver: 'Aile',
      staff: 'Hastane çalışanı',
      clinician: 'Doktorun görüşme bağlantısı',
      integration: 'Otomatik',
    },
    actions: { read: 'Görüntüledi', change: 'Değiştirdi' },
    recordKinds: RECORD_KIND_NAMES.tr,
    logNote:
      'Bu geçmiş son {{yearCount}} yılı kapsar. Çalışanların açtığı, adınızın geçtiği listeler buna dahildir; hastanenin diğer sistemlerinde açılanlar dahil değildir. Bir saat içinde tekrarlanan görüntülemeler bir kez gösterilir. Bir yanlışlık görürseniz hastaneyi arayın.',
    grantsTitle: 'Beni takip edenler',
    grantsIntroduction:
      'Bu kişiler kendi hesaplarından hastane kayıtlarınızı görebilir ve sizin adınıza randevu alabilir.',
    followerRelations: {
      self: 'Sizin kimliğinizle açılmış başka bir hesap',
      spouse: 'Eşiniz',
      child: 'Anneniz veya babanız',
      parent: 'Çocuğunuz',
      sibling: 'Kardeşiniz',
      other: 'Bir yakınınız',
    },
    grantedOn: '{{date}} tarihinden beri',
    end: 'Erişimi sonlandır',
    endQuestion: '{{name}} için erişim sonlandırılsın mı?',
    endMessage:
      'Kayıtlarınıza erişimi hemen sona erer. Randevularınız ve evde bakım talepleriniz geçerli kalır. Bu kişiyi kayıtlarınıza yalnızca hastane yeniden bağlayabilir.',
    checkingEnd: 'Erişimin sona erdiği kontrol ediliyor',
    ended: '{{name}} artık hastane kayıtlarınızı göremiyor.',
    noFollowers: {
      title: 'Sizi kimse takip etmiyor',
      message: 'Hastane kayıtlarınızı başka hiçbir hesap göremiyor.',
    },
    unlinked: {
      title: 'Önce kayıtlarınızı bağlayın',
      message: 'Ardından kayıtlarınıza kimlerin eriştiğini görebilirsiniz.',
    },
  },
});
