import { z } from 'zod';
import type { Language } from './fields.ts';

/** All that the access log says about the data of a request. */
export const recordKindSchema = z.enum([
  'accessLog',
  'activity',
  'appointments',
  'clinicalLists',
  'conversations',
  'documents',
  'emergencyCard',
  'export',
  'homeCare',
  // Every import has this kind, because a more exact one would announce an unreleased result.
  'hospitalRecords',
  'indicators',
  'labResults',
  'notifications',
  'overview',
  'payments',
  'personalDetails',
  'sharedItems',
  'videoCall',
  'visits',
]);
export type RecordKind = z.infer<typeof recordKindSchema>;

/** The app and the console must use the same names, so that a patient and staff can compare them. */
export const RECORD_KIND_NAMES: Record<Language, Record<RecordKind, string>> = {
  en: {
    accessLog: 'Access history',
    activity: 'Booking and request updates',
    appointments: 'Appointments',
    clinicalLists: 'Medicines, allergies, conditions or vaccines',
    conversations: 'Questions and renewal requests',
    documents: 'Documents',
    emergencyCard: 'Emergency card',
    export: 'Downloaded copy of records',
    homeCare: 'Home care requests',
    hospitalRecords: 'Hospital records',
    indicators: 'Indicators',
    labResults: 'Lab results',
    notifications: 'Notifications',
    overview: 'Health overview',
    payments: 'Payments',
    personalDetails: 'Personal and account details',
    sharedItems: 'Items shared with the doctor',
    videoCall: 'Video call',
    visits: 'Visits',
  },
  tr: {
    accessLog: 'Erişim geçmişi',
    activity: 'Randevu ve talep hareketleri',
    appointments: 'Randevular',
    clinicalLists: 'İlaçlar, alerjiler, hastalıklar veya aşılar',
    conversations: 'Sorular ve reçete yenileme talepleri',
    documents: 'Belgeler',
    emergencyCard: 'Acil durum kartı',
    export: 'Kayıtların indirilen kopyası',
    homeCare: 'Evde bakım talepleri',
    hospitalRecords: 'Hastane kayıtları',
    indicators: 'Ölçümler',
    labResults: 'Tahlil sonuçları',
    notifications: 'Bildirimler',
    overview: 'Sağlık özeti',
    payments: 'Ödemeler',
    personalDetails: 'Kişisel bilgiler ve hesap bilgileri',
    sharedItems: 'Doktorla paylaşılanlar',
    videoCall: 'Görüntülü görüşme',
    visits: 'Muayeneler',
  },
};
