import { defineMessages } from '../define-messages.ts';

export const conversationMessages = defineMessages({
  en: {
    title: 'Questions',
    conversation: 'Conversation',
    statuses: { awaitingReply: 'Unanswered', answered: 'Answered', closed: 'Closed' },
    statusTimes: { awaitingReply: 'Waiting since', answered: 'Answered', closed: 'Closed' },
    kinds: {
      visit: 'Question about a visit',
      labReport: 'Question about a result',
      medication: 'Renewal request',
    },
    topic: 'Topic',
    unit: 'Unit',
    empty: {
      title: 'Nothing here',
      hint: 'Questions and renewal requests for your unit appear here when it accepts questions.',
    },
    caregiver: 'Written by a relative',
    unreachable: 'No app access',
    unreachableNotice:
      'The account that wrote can no longer read this conversation, so you cannot reply here. Reach the patient another way if needed, then close it.',
    subjectUnavailable: 'The record that this is about is no longer available.',
    visit: { date: 'Date', doctor: 'Doctor', summary: 'Diagnoses' },
    medication: {
      name: 'Medicine',
      dosage: 'Dosage',
      source: 'Source',
      sources: { user: 'Entered in the app, not by the hospital', facility: 'Hospital record' },
      notCurrent: 'This medicine is not listed as current.',
    },
    categories: {
      lab: 'Lab report',
      radiology: 'Radiology report',
      prescription: 'Prescription',
      exam: 'Exam report',
      other: 'Document',
    },
    unavailableAttachments: (count: number) => `Attachments that are no longer available: ${count}`,
    reply: {
      label: 'Reply',
      description: (unitName: string) => `It is sent in the name of ${unitName}.`,
      send: 'Send reply',
      success: 'The reply was sent.',
      errors: {
        conversation_closed: 'This conversation has been closed, so the reply was not sent.',
        conversation_unreachable: 'The account can no longer read it, so the reply was not sent.',
      },
    },
    closure: {
      label: 'Close conversation',
      title: 'Close this conversation?',
      description: 'The patient can still read it, but nobody can add a message.',
      success: 'The conversation was closed.',
      errors: { invalid_status_transition: 'A new message has arrived. Read it before closing.' },
    },
  },
  tr: {
    title: 'Sorular',
    conversation: 'Yazışma',
    statuses: { awaitingReply: 'Yanıt bekliyor', answered: 'Yanıtlandı', closed: 'Kapatıldı' },
    statusTimes: {
      awaitingReply: 'Geliş zamanı',
      answered: 'Yanıt zamanı',
      closed: 'Kapanış zamanı',
    },
    kinds: {
      visit: 'Muayene hakkında soru',
      labReport: 'Sonuç hakkında soru',
      medication: 'Reçete yenileme talebi',
    },
    topic: 'Konu',
    unit: 'Birim',
    empty: {
      title: 'Burada yazışma yok',
      hint: 'Biriminiz soru kabul ediyorsa gelen sorular ve reçete yenileme talepleri burada görünür.',
    },
    caregiver: 'Yazan hasta yakını',
    unreachable: 'Uygulama erişimi yok',
    unreachableNotice:
      'Yazan hesap bu yazışmayı artık okuyamadığı için buradan yanıt veremezsiniz. Gerekirse hastaya başka bir yoldan ulaşın, sonra yazışmayı kapatın.',
    subjectUnavailable: 'Yazışmaya konu olan kayda artık ulaşılamıyor.',
    visit: { date: 'Tarih', doctor: 'Doktor', summary: 'Tanılar' },
    medication: {
      name: 'İlaç',
      dosage: 'Doz',
      source: 'Kaynak',
      sources: { user: 'Uygulamadan girildi, hastane kaydı değil', facility: 'Hastane kaydı' },
      notCurrent: 'Bu ilaç, kullanılan ilaçlar arasında değil.',
    },
    categories: {
      lab: 'Laboratuvar raporu',
      radiology: 'Radyoloji raporu',
      prescription: 'Reçete',
      exam: 'Muayene raporu',
      other: 'Belge',
    },
    unavailableAttachments: (count) => `Artık ulaşılamayan ek sayısı: ${count}`,
    reply: {
      label: 'Yanıt',
      description: (unitName) => `${unitName} adına gönderilir.`,
      send: 'Yanıtı gönder',
      success: 'Yanıt gönderildi.',
      errors: {
        conversation_closed: 'Bu yazışma kapatıldığı için yanıt gönderilmedi.',
        conversation_unreachable: 'Hesap yazışmayı artık okuyamadığı için yanıt gönderilmedi.',
      },
    },
    closure: {
      label: 'Yazışmayı kapat',
      title: 'Yazışma kapatılsın mı?',
      description: 'Hasta yazışmayı okuyabilir, ancak kimse yeni mesaj ekleyemez.',
      success: 'Yazışma kapatıldı.',
      errors: { invalid_status_transition: 'Yeni bir mesaj geldi. Kapatmadan önce okuyun.' },
    },
  },
});
