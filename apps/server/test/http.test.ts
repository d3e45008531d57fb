import { once } from 'node:events';
import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { countOutcomes } from './support/request-outcomes.ts';
import { createDedicatedServer } from './support/test-server.ts';

const server = await createDedicatedServer({ environment: { RATE_LIMIT_PER_MINUTE: '12' } });

function postSignInBody(body: string) {
  return fetch(server.url + routes.requestSignInCode.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

function sendAccountRequests(user, requestCount: number) {
  return countOutcomes(
    Array.from({ length: requestCount }, () => user.api.callRoute(routes.getAccount, {})),
  );
}

test('logs the route pattern without the query string', async () => {
  const user = await createSignedInUser(server);

  await user.api.callRoute(routes.listDoctors, { query: { search: 'oncologist' } });

  await expect.poll(() => server.logLines.join('')).toContain('"route":"/v1/doctors"');
  expect(server.logLines.join('')).not.toContain('oncologist');
});

test('logs a refused WebSocket upgrade without its URL', async () => {
  const socket = new WebSocket(`${server.url}${routes.getReadiness.path}?search=oncologist`);

  await once(socket, 'close');

  expect(server.logLines.join('')).toContain('no websocket handler');
  expect(server.logLines.join('')).not.toContain('oncologist');
});

test.each([
  ['cache-control', 'no-store'],
  ['x-content-type-options', 'nosniff'],
  ['referrer-policy', 'no-referrer'],
])('sets the header %s to %s', async (name, expectedValue) => {
  const response = await fetch(server.url + routes.getReadiness.path);

  expect(response.headers.get(name)).toBe(expectedValue);
});

test('returns invalid_request for malformed JSON', async () => {
  const response = await postSignInBody('{"phone":');

  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('names the invalid field', async () => {
  const response = await postSignInBody('{"phone":"05321112233","email":"none"}');

  expect(await response.json()).toMatchObject({ errors: [{ field: 'email' }] });
});

test('refuses the requests of a session beyond RATE_LIMIT_PER_MINUTE', async () => {
  const user = await createSignedInUser(server);

  // createSignedInUser has sent two requests.
  expect(await sendAccountRequests(user, 15)).toEqual({ success: 10, rate_limited: 5 });
});

test('does not limit another session from the same address', async () => {
  await sendAccountRequests(await createSignedInUser(server), 15);

  expect(await sendAccountRequests(await createSignedInUser(server), 5)).toEqual({ success: 5 });
});
