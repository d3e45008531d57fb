import { expect, onTestFinished, test, vi } from 'vitest';
import { buildRoutePath, createApiClient } from '../src/api-client.ts';
import { routes } from '../src/route-table.ts';

function getReadiness(fetch, timeoutMs?: number) {
  return createApiClient({ baseUrl: 'http://127.0.0.1', fetch, timeoutMs }).callRoute(
    routes.getReadiness,
    {},
  );
}

test('encodes path parameters and query values', () => {
  const path = buildRoutePath(routes.getDoctor, {
    params: { doctorId: '../a' },
    query: { search: 'a&b', cursor: undefined },
  });

  expect(path).toBe('/v1/doctors/..%2Fa?search=a%26b');
});

test('reports a timeout as network_unavailable', async () => {
  const waitForAbort = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(getReadiness(waitForAbort, 1)).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

test('aborts a request after 10 seconds by default', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  let abortedAtMs;
  const recordAbort = (_url, { signal }) =>
    new Promise(() => signal.addEventListener('abort', () => (abortedAtMs = Date.now())));

  void getReadiness(recordAbort);
  vi.runAllTimers();

  expect(abortedAtMs).toBe(10_000);
});

test.each([
  [403, 'invalid_request'],
  [408, 'network_unavailable'],
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [502, 'service_unavailable'],
])("reports a proxy's error page with status=%i as %s", async (status, code) => {
  const respondWithErrorPage = async () => new Response('<h1>Error</h1>', { status });

  await expect(getReadiness(respondWithErrorPage)).rejects.toMatchObject({ code });
});
