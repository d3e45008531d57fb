import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../support/test-server.ts';
import { XLSX_MEDIA_TYPE } from '../support/xlsx-files.ts';

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"items":'],
  ['application/json', '{"__proto__":{"id":1}}'],
  ['application/json', `{"items":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['text/csv', 'code;"\u0000'],
  ['text/csv; charset=', 'code'],
  [XLSX_MEDIA_TYPE, 'PK\u0003\u0004'],
  ['text/plain', 'text'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
  ],
];

const server = await getTestServer();
const sharedUser = await createSignedInUser(server);

const writeRoutes = Object.entries(routes).filter(([, { method }]) => method !== 'GET');

test.each(writeRoutes)('%s returns no 500 for a malformed body', async (_routeName, route) => {
  const endsSession = route === routes.deleteSession || route === routes.deleteAccount;
  const user = endsSession ? await createSignedInUser(server) : sharedUser;
  const token =
    route.access === 'backOffice' ? server.configuration.BACK_OFFICE_API_KEY : user.token;
  const path = route.path.replace(':profileId', user.profileId).replace(/:\w+/g, randomUUID());

  for (const [contentType, body] of MALFORMED_BODIES) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
    const response = await fetch(server.url + path, { method: route.method, headers, body });
    await response.arrayBuffer();

    expect(response.status, `${contentType} ${body.slice(0, 40)}`).toBeLessThan(500);
  }
});
