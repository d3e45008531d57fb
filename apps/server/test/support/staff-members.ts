import { randomUUID } from 'node:crypto';
import { createApiClient } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { createEmailAddress } from '@portal/test-support/users';
import { createStaffSession } from '../../src/access/staff-sessions.ts';

/** Opens a session without the provider. `api` sends the headers that the console's browser does. */
export async function createStaffMember(server, roles: string[], email = createEmailAddress()) {
  const token = await createStaffSession(server.dependencies, {
    issuer: 'https://sign-in.hospital.example',
    subject: randomUUID(),
    name: 'Derya Test',
    email,
    roleNames: roles,
  });

  const headers = { cookie: `staff-session=${token}`, origin: server.url };
  const api = createApiClient({
    baseUrl: server.url,
    fetch: (url, init) => fetch(url, { ...init, headers: { ...init.headers, ...headers } }),
  });
  const { staff } = await api.callRoute(routes.getStaffSession, {});

  return { ...staff, headers, api };
}
