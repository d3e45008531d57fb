import { defineMessages } from '../define-messages';

export const quizzesMessages = defineMessages({ en: {}, tr: {} });
