import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createPendingRelative, createRelative, revokeRelative } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();
const owner = await createSignedInUser(server);
const otherUser = await createSignedInUser(server);
const pendingRelative = await createPendingRelative(server, owner);
const revokedRelative = await createRelative(server, owner);
await revokeRelative(revokedRelative);

// These routes manage the link itself, so they accept a profile in any consent status.
const CONSENT_ROUTES = [
  routes.getRelativeDetails,
  routes.updateRelative,
  routes.requestConsent,
  routes.confirmConsent,
  routes.revokeConsent,
  routes.removeRelative,
];
const INACCESSIBLE_PROFILE_ERROR = {
  status: 404,
  message: 'profileId is not an accessible profile of this account',
};

const allRoutes = Object.values(routes);
const signedUrlRoutes = allRoutes.filter(({ access }) =>
  ['downloadUrl', 'revocationLink'].includes(access),
);
const protectedRoutes = allRoutes.filter(
  (route) => route.access !== 'public' && !route.isWebSocket && !signedUrlRoutes.includes(route),
);
const profileRoutes = allRoutes.filter((route) => route.path.startsWith('/v1/profiles/:profileId'));
const profileDataRoutes = profileRoutes.filter((route) => !CONSENT_ROUTES.includes(route));
const backOfficeRoutes = allRoutes.filter((route) => route.path.startsWith('/v1/back-office/'));
const patientRoutes = protectedRoutes.filter((route) => !backOfficeRoutes.includes(route));

async function sendRequest(route, { token = '', profileId = owner.profileId } = {}) {
  const path = route.path.replace(':profileId', profileId).replace(/:\w+/g, randomUUID());
  const response = await fetch(server.url + path, {
    method: route.method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

  return { status: response.status, message: (await response.json()).message };
}

test('only the listed routes are public', () => {
  const publicRouteNames = Object.keys(routes).filter((name) => routes[name].access === 'public');

  expect(publicRouteNames.toSorted()).toEqual([
    'completeStaffSignIn',
    'confirmDeletionCode',
    'createReviewerSession',
    'createSession',
    'getAppConfiguration',
    'getDeletionPage',
    'getReadiness',
    'removeDeviceToken',
    'requestDeletionCode',
    'requestSignInCode',
    'startStaffSignIn',
  ]);
});

test.each(signedUrlRoutes)(
  '$method $path refuses a URL without a valid signature',
  async (route) => {
    const path = route.path.replace(/:\w+/g, pendingRelative.profileId);

    expect(await fetch(server.url + path, { method: route.method })).toMatchObject({ status: 404 });
  },
);

test.each(protectedRoutes)('$method $path refuses a missing credential', async (route) => {
  expect(await sendRequest(route)).toMatchObject({ status: 401 });
});

test.each(profileRoutes)('$method $path refuses another user', async (route) => {
  expect(await sendRequest(route, { token: otherUser.token })).toEqual(INACCESSIBLE_PROFILE_ERROR);
});

test.each(profileDataRoutes)('$method $path refuses a pending profile', async (route) => {
  expect(await sendRequest(route, pendingRelative)).toEqual(INACCESSIBLE_PROFILE_ERROR);
});

test.each(profileDataRoutes)('$method $path refuses a revoked profile', async (route) => {
  expect(await sendRequest(route, revokedRelative)).toEqual(INACCESSIBLE_PROFILE_ERROR);
});

test.each(backOfficeRoutes)('$method $path refuses a session token', async (route) => {
  expect(await sendRequest(route, owner)).toMatchObject({ status: 401 });
});

test.each(patientRoutes)('$method $path refuses the back office key', async (route) => {
  const token = server.configuration.BACK_OFFICE_API_KEY;

  expect(await sendRequest(route, { token })).toMatchObject({ status: 401 });
});

test('the OpenAPI document lists exactly the routes of the route table', async () => {
  const { paths } = await (await fetch(`${server.url}/docs/json`)).json();

  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const expectedRoutes = allRoutes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(documentedRoutes.toSorted()).toEqual(expectedRoutes.toSorted());
});
