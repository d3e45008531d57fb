import { defineMessages } from '../define-messages';

export const timelineMessages = defineMessages({ en: {}, tr: {} });
