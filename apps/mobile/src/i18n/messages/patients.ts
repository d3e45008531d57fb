import { defineMessages } from '../define-messages';

export const patientsMessages = defineMessages({ en: {}, tr: {} });
