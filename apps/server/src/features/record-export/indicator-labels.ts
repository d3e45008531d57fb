import type { Language } from '@portal/contract/fields';
import type { IndicatorEntry } from '@portal/contract/indicators';

type Label = Record<Language, string>;

export const INDICATOR_LABELS: Record<IndicatorEntry['type'], Label> = {
  bloodPressure: { en: 'Blood pressure', tr: 'Tansiyon' },
  glucose: { en: 'Blood sugar', tr: 'Kan şekeri' },
  weight: { en: 'Weight', tr: 'Kilo' },
  bmi: { en: 'BMI', tr: 'VKİ' },
  pulse: { en: 'Pulse', tr: 'Nabız' },
  temperature: { en: 'Temperature', tr: 'Ateş' },
  height: { en: 'Height', tr: 'Boy' },
  steps: { en: 'Steps', tr: 'Adım sayısı' },
  heartRate: { en: 'Heart rate', tr: 'Kalp hızı' },
  bodyFat: { en: 'Body fat', tr: 'Yağ oranı' },
};

export const SOURCE_LABELS: Record<IndicatorEntry['source'], Label> = {
  manual: { en: 'Entered in the app', tr: 'Uygulamada girildi' },
  healthStore: { en: 'Phone health store', tr: 'Telefonun sağlık verileri' },
  derived: { en: 'Calculated', tr: 'Hesaplandı' },
};
