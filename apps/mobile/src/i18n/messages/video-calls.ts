import { defineMessages } from '../define-messages';

export const videoCallsMessages = defineMessages({ en: {}, tr: {} });
