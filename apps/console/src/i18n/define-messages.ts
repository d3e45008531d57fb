import type { Language } from '@portal/contract/fields';

export type MessageTable<Messages> = Record<Language, Messages>;

/** Requires both languages to have the same keys. A message with parameters is a function. */
export function defineMessages<Messages>(table: {
  en: Messages;
  tr: NoInfer<Messages>;
}): MessageTable<Messages> {
  return table;
}
