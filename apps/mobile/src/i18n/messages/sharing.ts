import { defineMessages } from '../define-messages';

export const sharingMessages = defineMessages({ en: {}, tr: {} });
