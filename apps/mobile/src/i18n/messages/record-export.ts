import { defineMessages } from '../define-messages';

export const recordExportMessages = defineMessages({ en: {}, tr: {} });
