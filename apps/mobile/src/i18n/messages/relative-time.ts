import { defineMessages } from '../define-messages';

export const relativeTimeMessages = defineMessages({
  en: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    justNow: 'Just now',
    minutesAgo_one: '{{count}} minute ago',
    minutesAgo_other: '{{count}} minutes ago',
    hoursAgo_one: '{{count}} hour ago',
    hoursAgo_other: '{{count}} hours ago',
    daysAgo: '{{dayCount}} days ago',
  },
  tr: {
    today: 'Bugün',
    tomorrow: 'Yarın',
    yesterday: 'Dün',
    justNow: 'Az önce',
    minutesAgo_one: '{{count}} dakika önce',
    minutesAgo_other: '{{count}} dakika önce',
    hoursAgo_one: '{{count}} saat önce',
    hoursAgo_other: '{{count}} saat önce',
    daysAgo: '{{dayCount}} gün önce',
  },
});
