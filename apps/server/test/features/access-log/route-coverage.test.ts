import { routes } from '@portal/contract/route-table';
import { expect, test } from 'vitest';

/** The directory, catalogues, content and counts. */
const ROUTES_WITHOUT_PATIENT_DATA = [
  'countHomeCareRequests',
  'countUnreadNotifications',
  'findEarliestSlot',
  'getArticle',
  'getDoctor',
  'getHospital',
  'getQuiz',
  'getReviewerCodeStatus',
  'getSlot',
  'getUnit',
  'importArticles',
  'importBadges',
  'importDoctors',
  'importHomeCareAreas',
  'importHomeCareServices',
  'importHospitals',
  'importLabPackages',
  'importLabTests',
  'importPharmacies',
  'importQuizzes',
  'importSlots',
  'importUnits',
  'issueReviewerCode',
  'listArticleTopics',
  'listArticles',
  'listAvailableDates',
  'listAvailableSlots',
  'listCatalogueItems',
  'listCatalogueItemsAsBackOffice',
  'listDoctorAbsences',
  'listDoctors',
  'listDoctorsAsBackOffice',
  'listHospitals',
  'listPharmacyCities',
  'listQuizzes',
  'listUnits',
  'listVideoUnits',
  'previewDoctorAbsence',
  'searchPharmacies',
  'withdrawReviewerCode',
  'withdrawSlots',
];

/** The caller's own account, and what it has typed about its relatives. */
const ROUTES_WITH_OWN_DATA = [
  'addRelative',
  'confirmConsent',
  'confirmEmailChange',
  'confirmPhoneChange',
  'confirmRecordsCode',
  'deleteAccount',
  'deleteSession',
  'deleteSessionById',
  'getAccount',
  'getNotificationPreferences',
  'getRelativeDetails',
  'getUnitPreferences',
  'listBadges',
  'listProfiles',
  'listSessions',
  'markNotificationsRead',
  'removeRelative',
  'requestConsent',
  'requestEmailChange',
  'requestPhoneChange',
  'requestRecordsCode',
  'revokeConsent',
  'saveDeviceToken',
  'saveLanguage',
  'saveNotificationPreferences',
  'savePersonalDetails',
  'submitQuizAttempt',
  'updateNotificationPreferences',
  'updatePersonalDetails',
  'updateRelative',
  'updateUnitPreferences',
];

/** A socket carries only identifiers, or a call whose token has been logged. */
function canHaveRecordKind({ access, isSelfOnly, isWebSocket }) {
  return (
    !['public', 'staffSession', 'revocationLink'].includes(access) && !isSelfOnly && !isWebSocket
  );
}

test('every route declares a recordKind for the access log, except those listed here', () => {
  const unloggedNames = Object.keys(routes).filter(
    (name) => canHaveRecordKind(routes[name]) && !routes[name].recordKind,
  );

  expect(unloggedNames.toSorted()).toEqual(
    [...ROUTES_WITHOUT_PATIENT_DATA, ...ROUTES_WITH_OWN_DATA].toSorted(),
  );
});

// runLoggedHandler leaves this kind to runImport, so any other route with it would not be logged.
test('the logged imports, and no other routes, have the kind hospitalRecords', () => {
  const loggedRoutes = Object.values(routes).filter(({ recordKind }) => recordKind);
  const importRoutes = loggedRoutes.filter(
    (route) =>
      route.collection || [routes.importFhirBundle, routes.receiveHl7Messages].includes(route),
  );

  expect(
    loggedRoutes
      .filter(({ recordKind }) => recordKind === 'hospitalRecords')
      .map(({ path }) => path),
  ).toEqual(importRoutes.map(({ path }) => path));
});
