import { defineMessages } from '../define-messages';

export const appLockMessages = defineMessages({ en: {}, tr: {} });
