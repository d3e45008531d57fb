import { languageSchema } from '@portal/contract/fields';
import { normalizeSearchText } from '@portal/contract/search-text';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

let codeByName: Map<string, string> | undefined;

/** `Intl` cannot list languages, so this names each two-letter code that is not an alias, as `iw` is. */
function buildCodeByName(): Map<string, string> {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
    (code) => new Intl.Locale(code).language === code,
  );

  const entries = languageSchema.options.flatMap((locale) => {
    const names = new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' });

    return codes.flatMap((code) => {
      const name = names.of(code);
      return name ? [[normalizeSearchText(name), code] as const] : [];
    });
  });
  return new Map(entries);
}

/** Returns the ISO 639-1 code for a normalized English or Turkish name, such as `almanca`. */
export function findLanguageCode(name: string): string | undefined {
  codeByName ??= buildCodeByName();
  return codeByName.get(name);
}
