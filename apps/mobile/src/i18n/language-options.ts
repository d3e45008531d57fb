import { languageSchema } from '@portal/contract/fields';
import { LANGUAGE_NAMES } from '@portal/contract/language-names';

export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
