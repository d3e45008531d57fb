import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { staffRoleSchema } from '@portal/contract/staff-roles';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createStaffMember } from './support/staff-members.ts';
import { getTestServer } from './support/test-server.ts';

const routeNames = Object.keys(routes);
const backOfficeRouteNames = routeNames.filter((name) =>
  routes[name].path.startsWith('/v1/back-office/'),
);
const cookieRouteNames = [
  ...backOfficeRouteNames,
  ...routeNames.filter((name) => routes[name].access === 'staffSession'),
];

const ROUTE_NAMES_BY_ROLE = {
  reception: [
    'cancelAppointmentAsBackOffice',
    'changeAccountEmail',
    'deleteAccountAsBackOffice',
    'getAccountAsBackOffice',
    'getPatientAsBackOffice',
    'importDoctorAbsences',
    'linkPatient',
    'listAppointmentsAsBackOffice',
    'listDoctorAbsences',
    'listDoctorsAsBackOffice',
    'listWaitlistEntriesAsBackOffice',
    'previewDoctorAbsence',
    'recordConsent',
    'releasePhoneNumber',
    'reportAttendance',
    'reportNoShow',
    'revokeConsentAsBackOffice',
    'searchAccounts',
    'searchPatients',
    'unlinkPatient',
    'withdrawWaitlistEntryAsBackOffice',
  ],
  homeCare: [
    'changeHomeCareStatus',
    'correctHomeCareQuote',
    'countHomeCareRequests',
    'downloadHomeCareForm',
    'exportLedger',
    'getHomeCareRequestAsBackOffice',
    'listCatalogueItemsAsBackOffice',
    'listDueRefunds',
    'listHomeCareRequestsAsBackOffice',
    'listLedgerEntries',
    'moveHomeVisit',
    'quoteHomeCareRequest',
    'recordSettlementRefund',
    'settleHomeCareRequest',
  ],
  clinician: [
    'closeConversation',
    'downloadConversationDocument',
    'getConversationAsBackOffice',
    'listConversationsAsBackOffice',
    'replyToConversation',
    'createCallLink',
    'listClinicianAppointments',
    'addCallFollowUpAsBackOffice',
    'listCatalogueItemsAsBackOffice',
    'removeCallFollowUpAsBackOffice',
  ],
  administrator: [
    ...routeNames.filter((name) => 'collection' in routes[name]),
    'getReviewerCodeStatus',
    'issueReviewerCode',
    'listAuditEntries',
    'withdrawReviewerCode',
  ],
};

const server = await getTestServer();

async function getStatus(route, headers) {
  const url = server.url + route.path.replace(/:\w+/g, randomUUID());
  const response = await fetch(url, { method: route.method, headers });
  await response.arrayBuffer();

  return response.status;
}

/** Returns the names of the routes whose status is not `refusalStatus`. */
async function listAdmittingRoutes(names: string[], headers, refusalStatus: number) {
  const statuses = await Promise.all(names.map((name) => getStatus(routes[name], headers)));
  return names.filter((_name, index) => statuses[index] !== refusalStatus).toSorted();
}

test.each(staffRoleSchema.options)('%s can call only the listed routes', async (role) => {
  const { headers } = await createStaffMember(server, [role]);

  expect(await listAdmittingRoutes(backOfficeRouteNames, headers, 403)).toEqual(
    ROUTE_NAMES_BY_ROLE[role].toSorted(),
  );
});

test('a staff member with two roles can call the routes of both', async () => {
  const { headers } = await createStaffMember(server, ['reception', 'homeCare']);

  expect(await listAdmittingRoutes(['linkPatient', 'listDueRefunds'], headers, 403)).toHaveLength(
    2,
  );
});

test.each([
  ['no cookie', {}],
  ['an unknown session', { cookie: 'staff-session=unknown' }],
])('every route refuses %s', async (_label, headers) => {
  const requestHeaders = { ...headers, origin: server.url };

  expect(await listAdmittingRoutes(cookieRouteNames, requestHeaders, 401)).toEqual([]);
});

test.each([
  { origin: 'https://intranet.hospital.example' },
  { origin: 'null' },
  { 'sec-fetch-site': 'same-site' },
  { 'sec-fetch-site': 'cross-site' },
])('every route refuses a session with all roles and %o', async (originHeaders) => {
  const { cookie } = (await createStaffMember(server, staffRoleSchema.options)).headers;

  expect(await listAdmittingRoutes(cookieRouteNames, { cookie, ...originHeaders }, 403)).toEqual(
    [],
  );
});

test('every write refuses a session without an Origin header', async () => {
  const { cookie } = (await createStaffMember(server, staffRoleSchema.options)).headers;
  const writeRouteNames = cookieRouteNames.filter((name) => routes[name].method !== 'GET');

  expect(await listAdmittingRoutes(writeRouteNames, { cookie }, 403)).toEqual([]);
});

test("a staff session opens none of a patient's routes", async () => {
  const { headers } = await createStaffMember(server, staffRoleSchema.options);
  const patientRouteNames = routeNames.filter(
    (name) =>
      ['session', 'profile', 'profileLink', 'callLink'].includes(routes[name].access) &&
      !routes[name].isWebSocket,
  );

  expect(await listAdmittingRoutes(patientRouteNames, headers, 401)).toEqual([]);
});

test('the event feed names the staff member who made a change', async () => {
  const request = await createHomeCareRequest(server, await createSignedInUser(server));
  const staff = await createStaffMember(server, ['homeCare']);

  await staff.api.callRoute(routes.changeHomeCareStatus, {
    params: { requestId: request.id },
    body: { status: 'cancelled' },
  });

  const { items } = await server.backOffice.callRoute(routes.listFeedEvents, { query: {} });
  expect(items.at(-1).actor).toEqual({ kind: 'staff', staffId: staff.id });
});
