import type { Language } from '@portal/contract/fields';
import type { IndicatorEntry, MealContext } from '@portal/contract/indicators';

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

export const MEAL_CONTEXT_LABELS: Record<MealContext, Label> = {
  fasting: { en: 'Fasting', tr: 'Açlık' },
  beforeMeal: { en: 'Before a meal', tr: 'Yemekten önce' },
  afterMeal: { en: 'After a meal', tr: 'Yemekten sonra' },
};

export const REDUNDANT_ENTRY_LABEL: Label = {
  en: 'Another total counts for this day',
  tr: 'Bu gün için başka bir toplam geçerli',
};
