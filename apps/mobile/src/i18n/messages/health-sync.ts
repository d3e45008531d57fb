import { defineMessages } from '../define-messages';

export const healthSyncMessages = defineMessages({ en: {}, tr: {} });
