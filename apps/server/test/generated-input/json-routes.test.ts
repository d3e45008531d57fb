import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runAsDemoUser } from '../../dev/seed/seed-demo-account.ts';
import { seedSampleData } from '../../dev/seed/seed-sample-data.ts';
import { encodeCursor } from '../../src/database/pagination.ts';
import { createStaffMember } from '../support/staff-members.ts';
import { listStoredValues, readAllRows } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';
import { buildArbitraryInput, formatValue } from './arbitrary-input.ts';
import { checkGeneratedInput } from './check-generated-input.ts';

const CLINICIAN_EMAIL = 'clinician@hospital.example';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const SORT_VALUES = ['2027-01-11', '2027-02-30', '2027-01-11T06:00:00Z', '9'.repeat(18), '\u0000'];

// Each has the shape of some route's sort key, so that its values reach the query.
const CURSORS = SORT_VALUES.flatMap((value) => [
  value,
  [value, NIL_UUID],
  [true, value, NIL_UUID],
  ['2027-01-11', value, NIL_UUID],
]).map(encodeCursor);

const server = await getTestServer();
await seedSampleData(server);

// The sample data has no call that is open at the start time of the tests.
await runAsDemoUser(server, async ({ demoUser }) => {
  const { doctor } = await createAppointment(server, demoUser, {
    kind: 'video',
    startsInMinutes: 5,
  });
  await server.backOffice.callRoute(routes.importDoctors, {
    body: { items: [{ code: doctor.code, email: CLINICIAN_EMAIL }] },
  });
});
const rowsByTable = await readAllRows(server.database);

// These unlink the demo profile from its hospital records, or end its account.
const FINAL_ROUTES = [
  routes.savePersonalDetails,
  routes.importPatients,
  routes.releasePhoneNumber,
  routes.deleteAccountAsBackOffice,
  routes.deleteAccount,
];

/** Reads follow writes, to return what was accepted, and precede removals, to find the records. */
function getRunOrder(route) {
  if (FINAL_ROUTES.includes(route)) return 3 + FINAL_ROUTES.indexOf(route);
  if (route.method === 'DELETE' || /(retractions|cancellation)$/.test(route.path)) return 2;
  return route.method === 'GET' ? 1 : 0;
}

const orderedRoutes = Object.entries(routes).toSorted(
  ([, first], [, second]) => getRunOrder(first) - getRunOrder(second),
);

/** On any other route, a 401 would mean that the input never reached the handler. */
function canReturn401(route) {
  return (
    route.access.startsWith('call') ||
    route === routes.deleteStaffSession ||
    route === routes.deleteSession ||
    route === routes.deleteAccount
  );
}

function buildPath(route, { params, query = {} }) {
  const path = route.path.replace(/:(\w+)/g, (_segment, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  const queryEntries = Object.entries(query).map(([name, value]) => [name, formatValue(value)]);

  return `${path}?${new URLSearchParams(queryEntries)}`;
}

/** A route with `profileLink` access acts on a relative, so it takes any stored profile. */
function listKnownValues(route, profileId: string, fieldName: string) {
  if (fieldName === 'profileId' && route.access === 'profile') return [profileId];
  if (fieldName === 'cursor') return CURSORS;

  return listStoredValues(rowsByTable, fieldName);
}

function buildArbitraryRequest(route, profileId: string) {
  const [params, query, body] = [route.params, route.query, route.body].map((schema) =>
    buildArbitraryInput(schema, (fieldName) => listKnownValues(route, profileId, fieldName)),
  );

  return fc.record({ params, query, body }).map((input) => ({
    path: buildPath(route, input),
    contentType: route.body && 'application/json',
    body: JSON.stringify(input.body),
  }));
}

/** A collection gets the API key. Other back office routes get a staff session, which some of them require. */
async function createCredentialHeaders(route, demoUser) {
  if (route.collection)
    return { authorization: `Bearer ${server.configuration.BACK_OFFICE_API_KEY}` };
  if (!['backOffice', 'staffSession'].includes(route.access))
    return { authorization: `Bearer ${demoUser.token}` };

  return (
    await createStaffMember(
      server,
      ['reception', 'homeCare', 'clinician', 'administrator'],
      CLINICIAN_EMAIL,
    )
  ).headers;
}

/** Returns the status, or the error code of a 400, which both validation and handlers use. */
async function checkRequest(route, credentialHeaders, { path, contentType, body }) {
  const headers = {
    ...credentialHeaders,
    ...(contentType && { 'content-type': contentType }),
  };
  const response = await fetch(server.url + path, { method: route.method, headers, body });
  const responseText = await response.text();

  expect(response.status).toBeLessThan(500);
  if (!canReturn401(route)) expect(response.status).not.toBe(401);

  const isJson = response.headers.get('content-type')?.includes('json');
  return response.status === 400 && isJson ? JSON.parse(responseText).code : response.status;
}

test.each(orderedRoutes)('%s returns no 500 for generated input', async (_routeName, route) => {
  await runAsDemoUser(server, async ({ demoUser }) => {
    const credentialHeaders = await createCredentialHeaders(route, demoUser);
    const requests = buildArbitraryRequest(route, demoUser.profileId);
    const inputCount = route.query || route.body ? 15 : 3;

    await checkGeneratedInput(requests, inputCount, (request) =>
      checkRequest(route, credentialHeaders, request),
    );
  });
});
