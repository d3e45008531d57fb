import { defineMessages } from '../define-messages';

export const homeCareMessages = defineMessages({ en: {}, tr: {} });
