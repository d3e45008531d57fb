import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import forge from 'node-forge';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createApnsPushSender } from '../../src/adapters/apns-push-sender.ts';

const DEVICE = { platform: 'ios', token: 'a1b2c3' } as const;
const MESSAGE = {
  id: 'notification-1',
  title: 'Randevu hatırlatması',
  body: '13 Ocak 2027, 15:00',
  link: '/appointments/1?profileId=2',
  expiresAt: new Date(1_800_000_000_000),
};

function createLoopbackCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: '127.0.0.1' }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter.setFullYear(new Date().getFullYear() + 1);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());

  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

let lastRequest;
let errorResponse;
let requestCount;
const sessions = new Set();
const unresponsiveSessions = new Set();

beforeEach(() => {
  errorResponse = undefined;
  requestCount = 0;
});

const tlsOptions = createLoopbackCertificate();
const listener = createSecureServer(tlsOptions, async (request, response) => {
  if (unresponsiveSessions.has(request.stream.session)) return;

  requestCount += 1;
  lastRequest = {
    session: request.stream.session,
    headers: request.headers,
    body: await json(request),
  };
  response.statusCode = errorResponse?.status ?? 200;
  response.end(errorResponse ? JSON.stringify({ reason: errorResponse.reason }) : '');
}).listen(0, '127.0.0.1');
listener.on('session', (session) => sessions.add(session));
await once(listener, 'listening');

const { port } = listener.address();
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const providerOptions = {
  address: `127.0.0.1:${port}`,
  port,
  ca: [tlsOptions.cert],
  token: {
    key: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    keyId: 'KEY123',
    teamId: 'TEAM456',
  },
};
const sender = createApnsPushSender(providerOptions, 'example.hospital.patient');

afterAll(async () => {
  for (const session of sessions) session.destroy();
  await new Promise((resolve) => listener.close(resolve));
});

test('sends the payload that expo-notifications reads on iOS', async () => {
  expect(await sender.sendPush(DEVICE, MESSAGE)).toBe('sent');

  expect(lastRequest.body).toEqual({
    aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
    body: { link: MESSAGE.link },
  });
});

test('addresses the device and the app, with an expiry and a collapse id', async () => {
  await sender.sendPush(DEVICE, MESSAGE);

  expect(lastRequest.headers).toMatchObject({
    ':path': '/3/device/a1b2c3',
    'apns-topic': 'example.hospital.patient',
    'apns-push-type': 'alert',
    'apns-expiration': '1800000000',
    'apns-collapse-id': 'notification-1',
  });
});

test("authenticates with a token that the team's key has signed", async () => {
  await sender.sendPush(DEVICE, MESSAGE);

  const providerToken = lastRequest.headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(providerToken, signingKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY123' },
    payload: { iss: 'TEAM456' },
  });
});

test.each([
  { status: 410, reason: 'Unregistered' },
  { status: 400, reason: 'BadDeviceToken' },
])('reports an invalid token for $reason', async (response) => {
  errorResponse = response;

  expect(await sender.sendPush(DEVICE, MESSAGE)).toBe('invalidToken');
});

test.each([
  { status: 403, reason: 'InvalidProviderToken' },
  { status: 403, reason: 'Forbidden' },
  { status: 413, reason: 'PayloadTooLarge' },
])('reports $reason as permanent', async (response) => {
  errorResponse = response;

  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toMatchObject({
    code: response.reason,
    retryAfterMs: null,
  });
});

test.each([
  { status: 400, reason: 'IdleTimeout', retryAfterMs: 0 },
  { status: 403, reason: 'ExpiredProviderToken', retryAfterMs: 0 },
  { status: 429, reason: 'TooManyRequests', retryAfterMs: 60_000 },
  { status: 500, reason: 'InternalServerError', retryAfterMs: 900_000 },
  { status: 503, reason: 'ServiceUnavailable', retryAfterMs: 900_000 },
])('permits a retry $retryAfterMs ms after $reason', async ({ retryAfterMs, ...response }) => {
  errorResponse = response;

  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toMatchObject({ retryAfterMs });
});

test('does not repeat a failed request by itself', async () => {
  errorResponse = { status: 503, reason: 'ServiceUnavailable' };

  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toThrow();

  expect(requestCount).toBe(1);
});

test('keeps the session after an error response', async () => {
  errorResponse = { status: 429, reason: 'TooManyRequests' };
  await expect(sender.sendPush(DEVICE, MESSAGE)).rejects.toThrow();
  const firstSession = lastRequest.session;
  errorResponse = undefined;

  await sender.sendPush(DEVICE, MESSAGE);

  expect(lastRequest.session).toBe(firstSession);
});

test('replaces a half-open session', async () => {
  const shortTimeoutSender = createApnsPushSender(
    { ...providerOptions, requestTimeout: 1000 },
    'example.hospital.patient',
  );
  await shortTimeoutSender.sendPush(DEVICE, MESSAGE);
  unresponsiveSessions.add(lastRequest.session);
  await expect(shortTimeoutSender.sendPush(DEVICE, MESSAGE)).rejects.toThrow('APNs request failed');

  expect(await shortTimeoutSender.sendPush(DEVICE, MESSAGE)).toBe('sent');
});
