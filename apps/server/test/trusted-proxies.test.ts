import { expect, onTestFinished, test } from 'vitest';
import { LOCAL_ENVIRONMENT } from '../dev/local-environment.ts';
import { loadConfiguration } from '../src/configuration.ts';
import { createHttpServer } from '../src/http/create-http-server.ts';
import { createLogger } from '../src/logger.ts';

const CLIENT_ADDRESS = '203.0.113.7';

/** Returns the address that the rate limit counts. The request is injected, without a socket. */
async function resolveClientAddress(remoteAddress: string, environment = {}) {
  const configuration = loadConfiguration({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: 'postgres://127.0.0.1/portal',
    SMTP_URL: 'smtp://127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    STORAGE_DIRECTORY: 'files',
    ...environment,
  });
  const server = await createHttpServer({ configuration, logger: createLogger('error') });
  onTestFinished(() => server.close());
  server.get('/address', async (request) => request.ip);

  const headers = { 'x-forwarded-for': `192.0.2.1, ${CLIENT_ADDRESS}` };
  return (await server.inject({ url: '/address', remoteAddress, headers })).body;
}

test.each(['127.0.0.1', '::1', '10.1.2.3', '::ffff:172.17.0.1', '192.168.1.2', 'fd00::2'])(
  'trusts a proxy at %s by default',
  async (proxyAddress) => {
    expect(await resolveClientAddress(proxyAddress)).toBe(CLIENT_ADDRESS);
  },
);

test('ignores X-Forwarded-For from a public address by default', async () => {
  expect(await resolveClientAddress('198.51.100.9')).toBe('198.51.100.9');
});

test.each([
  { TRUST_PROXY: 'false', expectedAddress: '10.1.2.3' },
  { TRUST_PROXY: '10.9.0.0/16', expectedAddress: '10.1.2.3' },
  { TRUST_PROXY: 'loopback, uniquelocal', expectedAddress: CLIENT_ADDRESS },
])('TRUST_PROXY=$TRUST_PROXY gives $expectedAddress', async ({ TRUST_PROXY, expectedAddress }) => {
  expect(await resolveClientAddress('10.1.2.3', { TRUST_PROXY })).toBe(expectedAddress);
});
