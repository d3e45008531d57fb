// route-walk.test.ts expects every other patient route to return a record of record-set.ts.

/** The walk requests these too. They return nothing that the hospital publishes to a patient. */
export const READS_WITHOUT_RECORDS = [
  'exportIndicatorCsv',
  'findEarliestSlot',
  'getAccount',
  'getArticle',
  'getDoctor',
  'getHomeCareFormDefaults',
  'getHomeCareRequest',
  'getHospital',
  'getIndicatorChart',
  'getNotificationPreferences',
  'getQuiz',
  'getRelativeDetails',
  'getSlot',
  'getUnit',
  'getUnitPreferences',
  'listArticleTopics',
  'listArticles',
  'listAvailableDates',
  'listAvailableSlots',
  'listBadges',
  'listCatalogueItems',
  'listDoctors',
  'listHomeCareRequests',
  'listHospitals',
  'listIndicatorEntries',
  'listLatestIndicators',
  'listPharmacyCities',
  'listProfiles',
  'listQuizzes',
  'listUnits',
  'listVideoUnits',
];

/** These neither take the id of a hospital record nor return one. */
export const WRITES_WITHOUT_RECORDS = [
  'addRelative',
  'cancelHomeCareRequest',
  'checkHomeCarePayment',
  'confirmConsent',
  'confirmRecordsCode',
  'createIndicatorEntry',
  'deleteAccount',
  'deleteIndicatorEntry',
  'deleteIndicatorTarget',
  'deleteSession',
  'importHealthSamples',
  'markNotificationsRead',
  'payHomeCareRequest',
  'removeRelative',
  'requestConsent',
  'requestRecordsCode',
  'rescheduleHomeCareRequest',
  'revokeConsent',
  'revokeConsentAsRelative',
  'saveDeviceToken',
  'saveIndicatorTarget',
  'saveLanguage',
  'saveNotificationPreferences',
  'savePersonalDetails',
  'searchPharmacies',
  'submitQuizAttempt',
  'updateIndicatorEntry',
  'updateNotificationPreferences',
  'updatePersonalDetails',
  'updateRelative',
  'updateUnitPreferences',
  'uploadDocument',
];

/** A session cannot call these: they need the token of a call that the account can join, or an emailed link. */
export const ROUTES_WITH_OTHER_CREDENTIALS = [
  'createClinicianRoomToken',
  'getCallDetails',
  'getRevocationPage',
  'streamCallSignals',
];

/** See other-channels.test.ts, and linked-profiles.test.ts for booking. */
export const ROUTES_WITH_OWN_TEST = [
  'bookSlot',
  'downloadDocumentFile',
  'downloadSharedDocument',
  'listSharedItems',
  'streamLiveEvents',
];
