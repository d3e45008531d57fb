import { defineMessages } from '../define-messages';

export const pharmaciesMessages = defineMessages({ en: {}, tr: {} });
