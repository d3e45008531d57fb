import { defineMessages } from '../define-messages.ts';

export const clinicianMessages = defineMessages({
  en: {
    title: 'My day',
    reason: 'Reason for the visit',
    shared: 'Shared with you',
    sharedKinds: {
      summaries: 'Health summary',
      indicators: 'Indicators',
      labReports: 'Lab reports',
      documents: 'Documents',
    },
    nothingShared: 'Nothing',
    join: 'Join',
    prepare: 'View shared items',
    callTitle: 'Video call',
    noDoctor:
      'No doctor in the directory has the email address of your hospital account. Ask an administrator to add it to your record.',
    callErrors: {
      call_not_open: 'This call has ended or was cancelled.',
      not_found: 'This call is no longer available to you.',
    },
  },
  tr: {
    title: 'Günüm',
    reason: 'Başvuru nedeni',
    shared: 'Sizinle paylaşılanlar',
    sharedKinds: {
      summaries: 'Sağlık özeti',
      indicators: 'Ölçüm',
      labReports: 'Tahlil raporu',
      documents: 'Belge',
    },
    nothingShared: 'Yok',
    join: 'Katıl',
    prepare: 'Paylaşılanları gör',
    callTitle: 'Görüntülü görüşme',
    noDoctor:
      'Rehberde, hastane hesabınızın e-posta adresine sahip bir doktor yok. Bir yöneticiden adresinizi kaydınıza eklemesini isteyin.',
    callErrors: {
      call_not_open: 'Bu görüşme sona erdi veya iptal edildi.',
      not_found: 'Bu görüşmeye artık erişemiyorsunuz.',
    },
  },
});
