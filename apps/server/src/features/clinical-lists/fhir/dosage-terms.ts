import type { Language } from '@portal/contract/fields';

/** The English and Turkish text of FHIR's codes for units of time, weekdays and events of the day. */
const TERMS_BY_CODE = new Map<string, [string, string]>([
  ['s', ['second', 'saniye']],
  ['min', ['minute', 'dakika']],
  ['h', ['hour', 'saat']],
  ['d', ['day', 'gün']],
  ['wk', ['week', 'hafta']],
  ['mo', ['month', 'ay']],
  ['a', ['year', 'yıl']],

  ['mon', ['Monday', 'Pazartesi']],
  ['tue', ['Tuesday', 'Salı']],
  ['wed', ['Wednesday', 'Çarşamba']],
  ['thu', ['Thursday', 'Perşembe']],
  ['fri', ['Friday', 'Cuma']],
  ['sat', ['Saturday', 'Cumartesi']],
  ['sun', ['Sunday', 'Pazar']],

  ['WAKE', ['on waking', 'uyanınca']],
  ['MORN', ['in the morning', 'sabah']],
  ['NOON', ['at noon', 'öğlen']],
  ['AFT', ['in the afternoon', 'öğleden sonra']],
  ['EVE', ['in the evening', 'akşam']],
  ['NIGHT', ['at night', 'gece']],
  ['HS', ['at bedtime', 'yatmadan önce']],
  ['C', ['with a meal', 'yemekle']],
  ['CM', ['with breakfast', 'kahvaltıyla']],
  ['CD', ['with lunch', 'öğle yemeğiyle']],
  ['CV', ['with dinner', 'akşam yemeğiyle']],
  ['AC', ['before a meal', 'yemekten önce']],
  ['ACM', ['before breakfast', 'kahvaltıdan önce']],
  ['ACD', ['before lunch', 'öğle yemeğinden önce']],
  ['ACV', ['before dinner', 'akşam yemeğinden önce']],
  ['PC', ['after a meal', 'yemekten sonra']],
  ['PCM', ['after breakfast', 'kahvaltıdan sonra']],
  ['PCD', ['after lunch', 'öğle yemeğinden sonra']],
  ['PCV', ['after dinner', 'akşam yemeğinden sonra']],
]);

export const DOSAGE_LABELS: Record<Language, Record<'asNeeded' | 'maximum' | 'count', string>> = {
  en: { asNeeded: 'as needed', maximum: 'at most', count: 'doses in total:' },
  tr: { asNeeded: 'gerektiğinde', maximum: 'en fazla', count: 'toplam doz:' },
};

/** Returns an unknown `code` as it is. */
export function translateTimingCode(code: string, language: Language): string {
  return TERMS_BY_CODE.get(code)?.[language === 'en' ? 0 : 1] ?? code;
}

export function formatDuration(amount: string, unitCode: string, language: Language): string {
  const isPlural = language === 'en' && amount !== '1' && TERMS_BY_CODE.has(unitCode);
  return `${amount} ${translateTimingCode(unitCode, language)}${isPlural ? 's' : ''}`;
}
