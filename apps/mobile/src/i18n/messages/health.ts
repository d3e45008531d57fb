import { defineMessages } from '../define-messages';

export const healthMessages = defineMessages({
  en: {
    search: 'Search results, visits, documents',
    moreResults: 'Show more',
    recent: 'Recent',
    export: 'Export',
    sections: {
      indicators: 'Indicators',
      labResults: 'Lab results',
      records: 'Records',
      visits: 'Visits',
    },
    noRecords: 'None yet',
    counts: {
      indicatorTypes_one: '{{count}} tracked',
      indicatorTypes_other: '{{count}} tracked',
      labReports_one: '{{count}} report',
      labReports_other: '{{count}} reports',
      documents_one: '{{count}} document',
      documents_other: '{{count}} documents',
      visits_one: '{{count}} visit',
      visits_other: '{{count}} visits',
      plannedFollowUps_one: '{{count}} follow-up',
      plannedFollowUps_other: '{{count}} follow-ups',
    },
  },
  tr: {
    search: 'Sonuç, muayene veya belge ara',
    moreResults: 'Daha fazla göster',
    recent: 'Son kayıtlar',
    export: 'Dışa aktar',
    sections: {
      indicators: 'Ölçümler',
      labResults: 'Tahliller',
      records: 'Belgeler',
      visits: 'Muayeneler',
    },
    noRecords: 'Henüz yok',
    counts: {
      indicatorTypes_one: '{{count}} ölçüm türü',
      indicatorTypes_other: '{{count}} ölçüm türü',
      labReports_one: '{{count}} rapor',
      labReports_other: '{{count}} rapor',
      documents_one: '{{count}} belge',
      documents_other: '{{count}} belge',
      visits_one: '{{count}} muayene',
      visits_other: '{{count}} muayene',
      plannedFollowUps_one: '{{count}} kontrol',
      plannedFollowUps_other: '{{count}} kontrol',
    },
  },
});
