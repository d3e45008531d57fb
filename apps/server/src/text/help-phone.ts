import type { Language } from '@portal/contract/fields';

const LABEL_BY_LANGUAGE: Record<Language, string> = { en: 'Help line', tr: 'Destek hattı' };

/** For a `text` that ends by telling the reader to contact the hospital. */
export function appendHelpPhone(
  text: string,
  language: Language,
  helpPhone: string | undefined,
): string {
  return helpPhone ? `${text} ${LABEL_BY_LANGUAGE[language]}: ${helpPhone}` : text;
}
