import { defineMessages } from '../define-messages';

export const visitsMessages = defineMessages({ en: {}, tr: {} });
