import { defineMessages } from '../define-messages';

export const notificationsMessages = defineMessages({ en: {}, tr: {} });
