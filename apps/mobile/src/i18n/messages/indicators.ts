import { defineMessages } from '../define-messages';

export const indicatorsMessages = defineMessages({ en: {}, tr: {} });
