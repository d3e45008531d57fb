import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { resetData } from '../support/reset-data.ts';
import { getTestServer } from '../support/test-server.ts';
import { XLSX_MEDIA_TYPE } from '../support/xlsx-files.ts';
import { buildArbitraryCsv, buildArbitraryWorkbook } from './arbitrary-spreadsheet.ts';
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
  'generated CSV for $collection is imported, or refused without a change',
  async ({ collection, itemSchema }) => {
    const countByStatus = await checkGeneratedImports(server, {
      collection,
      contentType: 'text/csv',
      body: buildArbitraryCsv(itemSchema, listKnownValues),
      inputCount: 15,
    });

    expect(countByStatus[200]).toBeGreaterThan(0);
    await expectReadablePatientViews(server, user);
  },
);

// Together, these collections have every type of cell.
test.each([routes.importPharmacies, routes.importPatients, routes.importMedications])(
  'a generated workbook of $collection is imported, or refused without a change',
  async ({ collection, itemSchema }) => {
    const countByStatus = await checkGeneratedImports(server, {
      collection,
      contentType: XLSX_MEDIA_TYPE,
      body: buildArbitraryWorkbook(itemSchema, listKnownValues),
      inputCount: 25,
    });

    expect(countByStatus[200]).toBeGreaterThan(0);
    await expectReadablePatientViews(server, user);
  },
);
