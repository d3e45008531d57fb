import { defineMessages } from '../define-messages';

export const documentsMessages = defineMessages({ en: {}, tr: {} });
