import type { ClinicalStatus } from '@portal/contract/clinical-status';
import { CLINICIAN_LAB_TEXT } from '@portal/contract/clinician-lab-text';
import type { Language } from '@portal/contract/fields';

/** Follows everything that does not come from the hospital. */
export const USER_SOURCE_MARK = '◆';

const ENGLISH_STATUSES: Partial<Record<ClinicalStatus, string>> = {
  unconfirmed: 'Unconfirmed',
  unknown: 'Status unknown',
  planned: 'Planned',
  scheduled: 'Not started',
  onHold: 'On hold',
  remission: 'In remission',
  inactive: 'Inactive',
  resolved: 'Resolved',
};

const ENGLISH_MESSAGES = {
  title: 'Health summary',
  birthDate: 'Date of birth',
  period: 'Period',
  lastVisit: 'Last visit',
  userSource: 'Entered by the patient, a caregiver or their device; not verified by the hospital.',
  describeIssue: (date: string): string => `From the patient app, ${date}. It may be incomplete.`,
  notLinked: 'Hospital records are not connected, so this summary has none of them.',
  noneRecorded: 'None recorded',
  describeOmitted: (count: number): string => `Not shown: ${count} more. See the patient's app.`,
  allergies: 'Allergies',
  reaction: 'Reaction',
  severe: 'SEVERE',
  statements: {
    noKnownAllergies: 'No known allergies',
    noKnownDrugAllergies: 'No known drug allergies',
  },
  medications: 'Current medicines',
  pendingMedications: 'Other medicines, not current',
  dosage: 'Dosage',
  since: 'Since',
  until: 'Until',
  conditions: 'Conditions',
  statuses: ENGLISH_STATUSES,
  labValues: 'Flagged lab values',
  date: 'Date',
  laterResult: 'Latest result',
  noLabValues: 'No results in this period',
  describeUnflagged: (normalCount: number, unassessedCount: number): string =>
    `None flagged. Normal results: ${normalCount}. Results with no flag or usable range: ${unassessedCount}.`,
  describeOmittedCritical: (count: number): string => `Critical among them: ${count}.`,
  indicators: 'Home readings',
  noIndicators: 'No readings in this period',
  latest: 'Latest',
  mean: 'Mean',
  range: 'Min – max',
  readingCount: 'Readings',
  dayCount: 'Days',
  morning: 'Morning',
  evening: 'Evening',
  target: 'Own target',
  inTarget: 'In target',
  units: { bpm: 'bpm', steps: 'per day' },
  followUps: 'Follow-ups',
  dueDate: 'Due',
  doctor: 'Doctor',
  overdue: 'Overdue',
  missed: 'Missed',
  ...CLINICIAN_LAB_TEXT.en,
};

export const SUMMARY_MESSAGES: Record<Language, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  tr: {
    title: 'Sağlık özeti',
    birthDate: 'Doğum tarihi',
    period: 'Dönem',
    lastVisit: 'Son muayene',
    userSource: 'Hasta, yakını veya cihazı tarafından girildi; hastane doğrulamadı.',
    describeIssue: (date) => `Hasta uygulamasından alındı, ${date}. Eksik olabilir.`,
    notLinked: 'Hastane kayıtları bağlı olmadığı için bu özette yer almıyor.',
    noneRecorded: 'Kayıt yok',
    describeOmitted: (count) =>
      `Gösterilmeyen ${count} kayıt daha var. Hastanın uygulamasına bakın.`,
    allergies: 'Alerjiler',
    reaction: 'Reaksiyon',
    severe: 'ŞİDDETLİ',
    statements: {
      noKnownAllergies: 'Bilinen alerji yok',
      noKnownDrugAllergies: 'Bilinen ilaç alerjisi yok',
    },
    medications: 'Kullandığı ilaçlar',
    pendingMedications: 'Güncel olmayan ilaçlar',
    dosage: 'Kullanım şekli',
    since: 'Başlangıç',
    until: 'Bitiş',
    conditions: 'Hastalıklar',
    statuses: {
      unconfirmed: 'Doğrulanmadı',
      unknown: 'Durumu bilinmiyor',
      planned: 'Planlandı',
      scheduled: 'Henüz başlamadı',
      onHold: 'Ara verildi',
      remission: 'Remisyonda',
      inactive: 'Aktif değil',
      resolved: 'Geçti',
    },
    labValues: 'Normal dışı tahliller',
    date: 'Tarih',
    laterResult: 'Son sonuç',
    noLabValues: 'Bu dönemde sonuç yok',
    describeUnflagged: (normalCount, unassessedCount) =>
      `İşaretli değer yok. Normal sonuç: ${normalCount}. İşareti veya uygun aralığı olmayan sonuç: ${unassessedCount}.`,
    describeOmittedCritical: (count) => `Bunların ${count} tanesi kritik.`,
    indicators: 'Ev ölçümleri',
    noIndicators: 'Bu dönemde ölçüm yok',
    latest: 'Son ölçüm',
    mean: 'Ortalama',
    range: 'Min. – maks.',
    readingCount: 'Ölçüm',
    dayCount: 'Gün',
    morning: 'Sabah',
    evening: 'Akşam',
    target: 'Kendi hedefi',
    inTarget: 'Hedefte',
    units: { bpm: 'atım/dk', steps: 'günlük' },
    followUps: 'Kontroller',
    dueDate: 'Tarih',
    doctor: 'Doktor',
    overdue: 'Gecikti',
    missed: 'Yapılmadı',
    ...CLINICIAN_LAB_TEXT.tr,
  },
};

/** Returns an empty string unless `omittedCount` is positive. */
export function describeOmission(omittedCount: number, language: Language): string {
  return omittedCount > 0 ? SUMMARY_MESSAGES[language].describeOmitted(omittedCount) : '';
}
