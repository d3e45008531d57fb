import type { Language } from './fields.ts';

/** Each name is in its own language, so that a user finds it whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', tr: 'Türkçe' };

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'tr' : 'en';
}
