import { routes } from '@portal/contract/route-table';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runAsDemoUser } from '../dev/seed/seed-demo-account.ts';
import { seedSampleData } from '../dev/seed/seed-sample-data.ts';
import { buildArbitraryInput } from './support/arbitrary-input.ts';
import { listStoredValues, readAllRows } from './support/stored-values.ts';
import { createTestServer } from './support/test-server.ts';

const SEED = Number(process.env.GENERATED_INPUT_SEED ?? 1);
const REQUESTS_PER_ROUTE = Number(process.env.GENERATED_INPUT_COUNT ?? 40);

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"items":'],
  ['application/json', '{"__proto__":{"id":1}}'],
  ['application/json', `{"items":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['text/csv', 'code;"\u0000'],
  ['text/plain', 'text'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
  ],
];

const server = await createTestServer();
await seedSampleData(server);
const rowsByTable = await readAllRows(server.database);

// The routes that remove data run last, so that the others find the sample records.
const orderedRoutes = Object.values(routes).toSorted(
  (first, second) => getRemovalRank(first) - getRemovalRank(second),
);

function getRemovalRank({ method, path }) {
  if (/\/account$|releases$/.test(path) && method !== 'GET' && method !== 'PUT') return 2;
  return Number(method === 'DELETE' || path.endsWith('retractions'));
}

function endsSession(route) {
  return route === routes.deleteSession || route === routes.deleteAccount;
}

function generateInputs(route, profileId: string) {
  const listKnownValues = (fieldName) =>
    fieldName === 'profileId' ? [profileId] : listStoredValues(rowsByTable, fieldName);
  const [params, query, body] = [route.params, route.query, route.body].map((schema) =>
    buildArbitraryInput(schema, listKnownValues),
  );

  return fc.sample(fc.record({ params, query, body }), {
    seed: SEED,
    numRuns: REQUESTS_PER_ROUTE,
    unbiased: true,
  });
}

function formatValue(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function buildPath(route, { params, query = {} }) {
  const path = route.path.replace(/:(\w+)/g, (_segment, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  return `${path}?${new URLSearchParams(Object.entries(query).map(([name, value]) => [name, formatValue(value)]))}`;
}

async function generateRequests(route, profileId: string) {
  const requests = (await generateInputs(route, profileId)).map((input) => ({
    path: buildPath(route, input),
    contentType: route.body && 'application/json',
    body: JSON.stringify(input.body),
  }));
  if (route.method === 'GET') return requests;

  return [
    ...MALFORMED_BODIES.map(([contentType, body], index) => ({
      ...requests[index],
      contentType,
      body,
    })),
    ...requests,
  ];
}

test.each(orderedRoutes)('$method $path returns no 500 for generated input', async (route) => {
  const failedRequests = [];

  await runAsDemoUser(server, async ({ demoUser }) => {
    const token =
      route.access === 'backOffice' ? server.configuration.BACK_OFFICE_API_KEY : demoUser.token;

    for (const { path, contentType, body } of await generateRequests(route, demoUser.profileId)) {
      const headers = {
        authorization: `Bearer ${token}`,
        ...(contentType && { 'content-type': contentType }),
      };
      const response = await fetch(server.url + path, { method: route.method, headers, body });
      await response.arrayBuffer();

      // A 401 on a protected route would mean that the input never reached its handler.
      const isUnauthenticated =
        response.status === 401 && route.access !== 'public' && !endsSession(route);
      if (response.status === 500 || isUnauthenticated)
        failedRequests.push(`${path} ${body}`.slice(0, 600));
    }
  });

  expect(failedRequests).toEqual([]);
});
