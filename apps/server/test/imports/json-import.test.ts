import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { postImport } from '../support/import-requests.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();

test('reads null as an omitted optional field', async () => {
  const user = await createSignedInUser(server);

  const doctor = await createDoctor(server, { photoUrl: null });

  expect(await getDirectoryEntry(user, doctor)).toMatchObject({ photoUrl: null });
});

test('rejects text that is not UTF-8', async () => {
  const unit = { code: 'U1', hospitalCode: 'H1', name: 'Nöroloji', description: '' };
  const bytes = Buffer.from(JSON.stringify({ items: [unit] }), 'latin1');

  const { body } = await postImport(server, 'units', 'application/json', bytes);

  expect(body.message).toContain('not UTF-8');
});
