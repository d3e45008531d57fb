import { createSignedInUser } from '@portal/test-support/users';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { resetData } from '../support/reset-data.ts';
import { getTestServer } from '../support/test-server.ts';
import { buildArbitraryInput } from './arbitrary-input.ts';
import { checkGeneratedImports, expectReadablePatientViews } from './import-checks.ts';
import { importCollections, listKnownValues, publishKnownRecords } from './import-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  // Each view would otherwise render the longest accepted texts of all earlier tests again.
  await resetData(server);
  user = await createSignedInUser(server);
  await publishKnownRecords(server, user);
});

test.each(importCollections)(
  'generated JSON for $collection is imported, or refused without a change',
  async ({ collection, itemSchema }) => {
    const items = fc.array(buildArbitraryInput(itemSchema, listKnownValues), {
      minLength: 1,
      maxLength: 2,
    });

    const countByStatus = await checkGeneratedImports(server, {
      collection,
      contentType: 'application/json',
      body: fc.record({ items }).map((body) => JSON.stringify(body)),
      inputCount: 15,
    });

    expect(countByStatus[200]).toBeGreaterThan(0);
    await expectReadablePatientViews(server, user);
  },
);
