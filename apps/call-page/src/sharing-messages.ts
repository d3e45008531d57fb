import { CLINICIAN_LAB_TEXT } from '@portal/contract/clinician-lab-text';
import { INDICATOR_UNITS } from '@portal/contract/indicator-rules';
import { language } from './messages.ts';

const ENGLISH_MESSAGES = {
  title: 'Shared by the patient',
  empty: 'The patient has not shared anything.',
  ended: 'Access to the shared items has ended.',
  summary: 'Health summary (PDF)',
  describeSummary: (name: string): string =>
    `Allergies, medicines, conditions and recent results. Shared by ${name}.`,
  describePeriod: (days: number): string =>
    `The patient or their devices recorded these readings. The tables cover the last ${days} days.`,
  columns: ['Count', 'Mean', 'Min', 'Max'],
  latest: 'Latest',
  noReadings: 'No readings',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  units: INDICATOR_UNITS,
  indicatorTypes: {
    bloodPressure: 'Blood pressure',
    glucose: 'Blood glucose',
    weight: 'Weight',
    bmi: 'Body mass index',
    pulse: 'Pulse',
    temperature: 'Body temperature',
    height: 'Height',
    steps: 'Daily steps',
    heartRate: 'Heart rate',
    bodyFat: 'Body fat',
  },
  categories: {
    lab: 'Lab report',
    radiology: 'Radiology',
    prescription: 'Prescription',
    exam: 'Examination report',
    other: 'Document',
  },
  sources: { user: 'Uploaded by the patient', facility: 'Hospital record' },
  ...CLINICIAN_LAB_TEXT.en,
};

const TURKISH_MESSAGES: typeof ENGLISH_MESSAGES = {
  title: 'Hastanın paylaştıkları',
  empty: 'Hasta herhangi bir şey paylaşmadı.',
  ended: 'Paylaşılanlara erişim sona erdi.',
  summary: 'Sağlık özeti (PDF)',
  describeSummary: (name) => `Alerjiler, ilaçlar, hastalıklar ve son sonuçlar. Paylaşan: ${name}.`,
  describePeriod: (days) =>
    `Bu ölçümleri hasta veya cihazları kaydetti. Tablolar son ${days} günü kapsar.`,
  columns: ['Sayı', 'Ort.', 'Min.', 'Maks.'],
  latest: 'Son ölçüm',
  noReadings: 'Ölçüm yok',
  systolic: 'Sistolik',
  diastolic: 'Diyastolik',
  units: { ...INDICATOR_UNITS, pulse: 'atım/dk', heartRate: 'atım/dk', steps: 'adım' },
  indicatorTypes: {
    bloodPressure: 'Kan basıncı',
    glucose: 'Kan şekeri',
    weight: 'Vücut ağırlığı',
    bmi: 'Vücut kitle indeksi',
    pulse: 'Nabız',
    temperature: 'Vücut sıcaklığı',
    height: 'Boy',
    steps: 'Günlük adım sayısı',
    heartRate: 'Kalp hızı',
    bodyFat: 'Vücut yağ oranı',
  },
  categories: {
    lab: 'Laboratuvar raporu',
    radiology: 'Radyoloji',
    prescription: 'Reçete',
    exam: 'Muayene raporu',
    other: 'Belge',
  },
  sources: { user: 'Hasta yükledi', facility: 'Hastane kaydı' },
  ...CLINICIAN_LAB_TEXT.tr,
};

export const sharingMessages = { en: ENGLISH_MESSAGES, tr: TURKISH_MESSAGES }[language];
