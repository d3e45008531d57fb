import type { Language } from '@portal/contract/fields';

/** The English and Turkish text of FHIR's codes for units of time, weekdays and events of the day. */
const TERMS_BY_CODE = new Map<string, Record<Language, string>>([
  ['s', { en: 'second', tr: 'saniye' }],
  ['min', { en: 'minute', tr: 'dakika' }],
  ['h', { en: 'hour', tr: 'saat' }],
  ['d', { en: 'day', tr: 'gün' }],
  ['wk', { en: 'week', tr: 'hafta' }],
  ['mo', { en: 'month', tr: 'ay' }],
  ['a', { en: 'year', tr: 'yıl' }],

  ['mon', { en: 'Monday', tr: 'Pazartesi' }],
  ['tue', { en: 'Tuesday', tr: 'Salı' }],
  ['wed', { en: 'Wednesday', tr: 'Çarşamba' }],
  ['thu', { en: 'Thursday', tr: 'Perşembe' }],
  ['fri', { en: 'Friday', tr: 'Cuma' }],
  ['sat', { en: 'Saturday', tr: 'Cumartesi' }],
  ['sun', { en: 'Sunday', tr: 'Pazar' }],

  ['WAKE', { en: 'on waking', tr: 'uyanınca' }],
  ['MORN', { en: 'in the morning', tr: 'sabah' }],
  ['NOON', { en: 'at noon', tr: 'öğlen' }],
  ['AFT', { en: 'in the afternoon', tr: 'öğleden sonra' }],
  ['EVE', { en: 'in the evening', tr: 'akşam' }],
  ['NIGHT', { en: 'at night', tr: 'gece' }],
  ['HS', { en: 'at bedtime', tr: 'yatmadan önce' }],
  ['C', { en: 'with a meal', tr: 'yemekle' }],
  ['CM', { en: 'with breakfast', tr: 'kahvaltıyla' }],
  ['CD', { en: 'with lunch', tr: 'öğle yemeğiyle' }],
  ['CV', { en: 'with dinner', tr: 'akşam yemeğiyle' }],
  ['AC', { en: 'before a meal', tr: 'yemekten önce' }],
  ['ACM', { en: 'before breakfast', tr: 'kahvaltıdan önce' }],
  ['ACD', { en: 'before lunch', tr: 'öğle yemeğinden önce' }],
  ['ACV', { en: 'before dinner', tr: 'akşam yemeğinden önce' }],
  ['PC', { en: 'after a meal', tr: 'yemekten sonra' }],
  ['PCM', { en: 'after breakfast', tr: 'kahvaltıdan sonra' }],
  ['PCD', { en: 'after lunch', tr: 'öğle yemeğinden sonra' }],
  ['PCV', { en: 'after dinner', tr: 'akşam yemeğinden sonra' }],
]);

export const DOSAGE_LABELS: Record<Language, Record<'asNeeded' | 'maximum' | 'count', string>> = {
  en: { asNeeded: 'as needed', maximum: 'at most', count: 'doses in total:' },
  tr: { asNeeded: 'gerektiğinde', maximum: 'en fazla', count: 'toplam doz:' },
};

/** Returns an unknown `code` as it is. */
export function translateTimingCode(code: string, language: Language): string {
  return TERMS_BY_CODE.get(code)?.[language] ?? code;
}

export function formatDuration(amount: string, unitCode: string, language: Language): string {
  const isPlural = language === 'en' && amount !== '1' && TERMS_BY_CODE.has(unitCode);
  return `${amount} ${translateTimingCode(unitCode, language)}${isPlural ? 's' : ''}`;
}
