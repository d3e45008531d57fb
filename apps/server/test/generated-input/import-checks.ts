import { routes } from '@portal/contract/route-table';
import type * as fc from 'fast-check';
import { expect } from 'vitest';
import { postImport } from '../support/import-requests.ts';
import { hashStoredData } from '../support/stored-values.ts';
import { checkGeneratedInput } from './check-generated-input.ts';

interface GeneratedImports {
  collection: string;
  contentType: string;
  body: fc.Arbitrary<string | Buffer>;
  inputCount: number;
}

/**
 * Expects each import to succeed, or to get a 4xx status and change no table and no file, and its
 * dry run to predict which.
 */
export async function checkGeneratedImports(
  server,
  { collection, contentType, body, inputCount }: GeneratedImports,
) {
  // A pending job could otherwise change rows during a refused import.
  await server.runDueJobs();
  let expectedHashes = await hashStoredData(server);

  return checkGeneratedInput(body, inputCount, async (content) => {
    const preview = await postImport(server, `${collection}?dryRun=true`, contentType, content);
    const { status } = await postImport(server, collection, contentType, content);
    expect(Math.max(status, preview.status)).toBeLessThan(500);
    expect(preview.body.dryRun?.rowCounts.refused === 0).toBe(status === 200);

    if (status === 200) {
      expectedHashes = await hashStoredData(server);
    } else {
      expect(await hashStoredData(server)).toEqual(expectedHashes);
    }
    return status;
  });
}

/** A value that an import accepts can still fail the schema of a response that contains it. */
export async function expectReadablePatientViews(server, user) {
  const paths = Object.values(routes)
    .filter(({ method, access }) => method === 'GET' && ['session', 'profile'].includes(access))
    .map(({ path }) => path.replace(':profileId', user.profileId))
    .filter((path) => !path.includes(':'));

  for (const path of paths) {
    const response = await fetch(server.url + path, {
      headers: { authorization: `Bearer ${user.token}` },
    });
    await response.arrayBuffer();

    expect(response.status, path).toBeLessThan(500);
  }
}
