/** Requires both languages to have the same keys. */
export function defineMessages<Messages>(messages: { en: Messages; tr: NoInfer<Messages> }): {
  en: Messages;
  tr: Messages;
} {
  return messages;
}
