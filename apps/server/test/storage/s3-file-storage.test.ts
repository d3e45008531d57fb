import { findFreePort } from '@portal/test-support/free-port';
import { expect, test } from 'vitest';
import { createS3FileStorage } from '../../src/adapters/s3-file-storage.ts';
import { testFileStorageContract } from '../support/file-storage-contract.ts';
import { createTemporaryBucket } from './temporary-bucket.ts';

const { options, storage } = await createTemporaryBucket();

testFileStorageContract(storage);

test('lists more keys than the 1,000 of one page', async () => {
  const fileKeys = Array.from({ length: 1001 }, (_value, index) => `page-${index}`);
  for (const fileKey of fileKeys) await storage.saveFile(fileKey, [Buffer.of(0)]);

  const listedKeys = await Array.fromAsync(storage.listFileKeys('page-'));

  expect(listedKeys.toSorted()).toEqual(fileKeys.toSorted());
});

test.each([
  ['NoSuchBucket', { bucket: `${options.bucket}-missing` }],
  [
    'SignatureDoesNotMatch',
    { credentials: { ...options.credentials, secretAccessKey: 'incorrect' } },
  ],
  ['ECONNREFUSED', { endpoint: `http://127.0.0.1:${await findFreePort()}` }],
])('names %s as the cause of a failed start', async (expectedCause, overrides) => {
  await expect(createS3FileStorage({ ...options, ...overrides })).rejects.toThrow(
    `at S3_ENDPOINT: ${expectedCause}`,
  );
});
