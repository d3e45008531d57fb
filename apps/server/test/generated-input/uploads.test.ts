import { getUploadUrl } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { listStoredFiles } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';
import { BOUNDARY, multipartBody } from './arbitrary-multipart.ts';
import { checkGeneratedInput } from './check-generated-input.ts';

// Shorter than the test timeout, so that the error names the input that got no response.
const RESPONSE_TIMEOUT_MS = 20_000;

const server = await getTestServer();
const user = await createSignedInUser(server);

test('a generated multipart body is stored as one file, or refused without a 500', async () => {
  const countByOutcome = await checkGeneratedInput(multipartBody, 200, async (body) => {
    const response = await fetch(getUploadUrl(server, user), {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      },
      body,
      signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    });

    expect(response.status).toBeLessThan(500);
    return (await response.json()).code ?? 'stored';
  });

  expect(await listStoredFiles(server)).toHaveLength(countByOutcome.stored);
});
