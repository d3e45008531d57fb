import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createFcmPushSender } from '../../src/adapters/fcm-push-sender.ts';

const DEVICE = { platform: 'android', token: 'instance:token' } as const;
const MESSAGE = {
  id: 'notification-1',
  title: 'Your appointment starts soon',
  body: '13 January 2027, 15:00',
  link: '/appointments/1?profileId=2',
  expiresAt: new Date('2027-01-13T15:00:00+03:00'),
};

let lastRequest;
let error;
let responseHeaders;
beforeEach(() => {
  error = undefined;
  responseHeaders = {};
});

const listener = createServer(async (request, response) => {
  lastRequest = { url: request.url, headers: request.headers, body: await json(request) };
  response.writeHead(error?.code ?? 200, responseHeaders);
  response.end(JSON.stringify(error ? { error } : { name: 'projects/hospital/messages/1' }));
}).listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => once(listener.close(), 'close'));

const sender = createFcmPushSender({
  baseUrl: `http://127.0.0.1:${listener.address().port}`,
  projectId: 'hospital',
  getAuthorizationHeaders: async () => new Headers({ authorization: 'Bearer access-token' }),
  clock: { now: () => new Date('2027-01-13T14:00:00+03:00') },
});

function buildInvalidArgumentError(field: string) {
  return {
    code: 400,
    details: [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field }] }],
  };
}

test('sends the data message that expo-notifications reads on Android', async () => {
  expect(await sender.sendPush(DEVICE, MESSAGE)).toBe('sent');

  expect(lastRequest.body.message).toEqual({
    token: 'instance:token',
    data: {
      title: MESSAGE.title,
      message: MESSAGE.body,
      body: '{"link":"/appointments/1?profileId=2"}',
      channelId: 'default',
      tag: 'notification-1',
    },
    android: { priority: 'HIGH', ttl: '3600s' },
  });
});

test('posts to the project with the access token', async () => {
  await sender.sendPush(DEVICE, MESSAGE);

  expect(lastRequest).toMatchObject({
    url: '/v1/projects/hospital/messages:send',
    headers: { authorization: 'Bearer access-token', 'content-type': 'application/json' },
  });
});

test.each([
  { code: 404, details: [{ errorCode: 'UNREGISTERED' }] },
  { code: 403, details: [{ errorCode: 'SENDER_ID_MISMATCH' }] },
  buildInvalidArgumentError('message.token'),
])('reports an invalid token for a $code error about the token', async (responseError) => {
  error = responseError;

  expect(await sender.sendPush(DEVICE, MESSAGE)).toBe('invalidToken');
});

test.each([
  { code: 503, details: [{ errorCode: 'UNAVAILABLE' }] },
  { code: 404 },
  buildInvalidArgumentError('message.android.ttl'),
])('rejects for any other $code error, so that the token is kept', async (responseError) => {
  error = responseError;

  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toMatchObject({
    code: `HTTP_${error.code}`,
  });
});

test.each([400, 401, 403, 404])('reports status %i as permanent', async (code) => {
  error = { code };

  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toMatchObject({ retryAfterMs: null });
});

test.each([
  [429, { 'retry-after': '120' }, 120_000],
  [429, {}, 60_000],
  [429, { 'retry-after': 'soon' }, 60_000],
  [503, { 'retry-after': 'Wed, 13 Jan 2027 11:05:00 GMT' }, 300_000],
  [500, {}, 0],
])(
  'status %i with the headers %j permits a retry after %i ms',
  async (code, headers, retryAfterMs) => {
    error = { code };
    responseHeaders = headers;

    await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toMatchObject({ retryAfterMs });
  },
);
