import { defineMessages } from '../define-messages';

export const settingsMessages = defineMessages({
  en: { signOut: 'Sign out' },
  tr: { signOut: 'Çıkış yap' },
});
