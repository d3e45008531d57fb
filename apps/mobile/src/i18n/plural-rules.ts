import type { Language } from '@portal/contract/fields';
import createPluralRulesClass, { type Category } from 'intl-pluralrules/factory';

/** The CLDR cardinal rules. The package's default entry point would add those of 200 languages. */
const SELECTORS_BY_LANGUAGE: Record<Language, (count: number | string) => Category> = {
  en: selectOneOrOther,
  tr: selectOneOrOther,
};

function selectOneOrOther(count: number | string): Category {
  return Number(count) === 1 ? 'one' : 'other';
}

/** Defines `Intl.PluralRules`, which i18next needs and Hermes lacks, for cardinal numbers. */
export function installPluralRules(): void {
  if ('PluralRules' in Intl) return;

  const PluralRules = createPluralRulesClass(
    // @ts-expect-error The parameter is declared as an instance, but it takes the constructor.
    Intl.NumberFormat,
    (language) => SELECTORS_BY_LANGUAGE[language as Language],
    () => ['one', 'other'],
    () => () => 'other',
  );
  Object.assign(Intl, { PluralRules });
}
