import type { Doctor } from '@portal/contract/directory';
import type { TFunction } from 'i18next';

/** Hermes has no Intl.DisplayNames. A language without a translated name shows its code. */
export function formatLanguages({ languages }: Doctor, t: TFunction): string {
  const languageNames: Partial<Record<string, string>> = t('directory.languageNames', {
    returnObjects: true,
  });

  return languages.map((code) => languageNames[code] ?? code.toUpperCase()).join(', ');
}
