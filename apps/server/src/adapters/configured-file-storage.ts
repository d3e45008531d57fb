import type { Configuration } from '../configuration.ts';
import type { FileStorage } from '../ports/file-storage.ts';
import { createDiskFileStorage } from './disk-file-storage.ts';

export async function createConfiguredFileStorage(
  configuration: Configuration,
): Promise<FileStorage> {
  if (configuration.STORAGE_DIRECTORY)
    return createDiskFileStorage(configuration.STORAGE_DIRECTORY);

  // Without STORAGE_DIRECTORY, loadConfiguration requires every S3 variable.
  const { S3_ENDPOINT, S3_REGION, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } =
    configuration as Required<Configuration>;

  // A server that uses a directory does not load the AWS SDK.
  const { createS3FileStorage } = await import('./s3-file-storage.ts');
  return createS3FileStorage({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    bucket: S3_BUCKET,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  });
}
