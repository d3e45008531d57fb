import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { createS3Client, createS3FileStorage } from '../../src/adapters/s3-file-storage.ts';

/** Creates a bucket for one test file at `S3_ENDPOINT`. Call it at the top level. */
export async function createTemporaryBucket() {
  const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
  // Without these values, the SDK would contact AWS and look for credentials by itself.
  if (!S3_ENDPOINT || !S3_REGION || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new Error('Set S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY');
  }

  const bucket = `portal-test-${randomUUID()}`;
  const options = {
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    bucket,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  };
  const client = createS3Client(options);
  await client.createBucket({ Bucket: bucket });
  const storage = await createS3FileStorage(options);

  afterAll(async () => {
    for (const fileKey of await Array.fromAsync(storage.listFileKeys()))
      await storage.deleteFile(fileKey);
    await client.deleteBucket({ Bucket: bucket });
  });

  return {
    options,
    storage,
    environment: {
      S3_ENDPOINT,
      S3_REGION,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY,
    },
  };
}
