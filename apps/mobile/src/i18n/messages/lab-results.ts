import { defineMessages } from '../define-messages';

export const labResultsMessages = defineMessages({ en: {}, tr: {} });
