import { Readable } from 'node:stream';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import type { FileStorage } from '../ports/file-storage.ts';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
const IDLE_SOCKET_TIMEOUT_MS = MINUTE_MS;

// A download holds its socket until the phone has read it. With the default of 50 sockets, slow
// downloads would block every other call.
const AGENT_OPTIONS = { maxSockets: Infinity };

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3Client({ endpoint, region, credentials }: S3Options): S3 {
  return new S3({
    endpoint,
    region,
    credentials,
    // Many S3 servers have neither a host name per bucket nor AWS's trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

/** Rejects when the bucket cannot be listed. */
export async function createS3FileStorage(options: S3Options): Promise<FileStorage> {
  const { bucket } = options;
  const client = createS3Client(options);

  try {
    await client.listObjectsV2({ Bucket: bucket, MaxKeys: 1 });
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot list S3_BUCKET=${bucket} at S3_ENDPOINT: ${code ?? name}`, {
      cause: error,
    });
  }

  return {
    async saveFile(fileKey, content) {
      const params = { Bucket: bucket, Key: fileKey, Body: Readable.from(content) };

      // Sending one 5 MiB part at a time bounds the memory of an upload.
      await new Upload({ client, params, queueSize: 1 }).done();
    },

    async hasFile(fileKey) {
      try {
        await client.headObject({ Bucket: bucket, Key: fileKey });
        return true;
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },

    async openFile(fileKey) {
      const response = await client.getObject({ Bucket: bucket, Key: fileKey });
      return response.Body as Readable;
    },

    async deleteFile(fileKey) {
      await client.deleteObject({ Bucket: bucket, Key: fileKey });
    },

    async *listFileKeys(prefix) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket: bucket, Prefix: prefix },
      )) {
        yield* (page.Contents ?? []).flatMap((object) => object.Key ?? []);
      }
    },
  };
}
