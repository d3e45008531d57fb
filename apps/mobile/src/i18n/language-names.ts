import type { Language } from '@portal/contract/fields';

/** Each name is in its own language, so that a user finds it whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', tr: 'Türkçe' };
