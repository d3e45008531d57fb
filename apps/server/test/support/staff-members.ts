import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createConsoleClient } from '@portal/test-support/staff-sign-in';
import { createEmailAddress } from '@portal/test-support/users';
import { createStaffSession } from '../../src/access/staff-sessions.ts';

/** Opens a session without the provider. */
export async function createStaffMember(server, roles: string[], email = createEmailAddress()) {
  const token = await createStaffSession(server.dependencies, {
    issuer: 'https://sign-in.hospital.example',
    subject: email ?? randomUUID(),
    name: 'Derya Test',
    email,
    roleNames: roles,
  });

  const headers = { cookie: `staff-session=${token}`, origin: server.url };
  const api = createConsoleClient(server.url, headers.cookie);
  const { staff } = await api.callRoute(routes.getStaffSession, {});

  return { ...staff, headers, api };
}
