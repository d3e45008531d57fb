import { defineMessages } from '../define-messages';

export const libraryMessages = defineMessages({ en: {}, tr: {} });
