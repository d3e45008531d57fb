import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStorage } from '../../src/ports/file-storage.ts';

const MEBIBYTE = 1024 * 1024;

/** Defines the tests that every `FileStorage` adapter must pass. */
export function testFileStorageContract(storage: FileStorage) {
  async function saveNewFile(
    content: Uint8Array = randomBytes(10),
    fileKey: string = randomUUID(),
  ) {
    await storage.saveFile(fileKey, [content]);
    return fileKey;
  }

  function* generateFailingContent(sizeBytes: number, error: Error) {
    yield randomBytes(sizeBytes);
    throw error;
  }

  test.each([0, 10, 5 * MEBIBYTE, 20 * MEBIBYTE])(
    'returns a file of %i bytes unchanged',
    async (sizeBytes) => {
      const content = randomBytes(sizeBytes);

      const fileKey = await saveNewFile(content);

      expect(content.equals(await buffer(await storage.openFile(fileKey)))).toBe(true);
    },
  );

  test('saves a chunk that is not a Buffer', async () => {
    const fileKey = await saveNewFile(Uint8Array.of(1, 2, 3));

    expect(await buffer(await storage.openFile(fileKey))).toEqual(Buffer.of(1, 2, 3));
  });

  test.each([10, 11 * MEBIBYTE])(
    'leaves no file when the content throws after %i bytes',
    async (sizeBytes) => {
      const fileKey = randomUUID();
      const error = new Error('The upload was interrupted');

      await expect(
        storage.saveFile(fileKey, generateFailingContent(sizeBytes, error)),
      ).rejects.toBe(error);

      expect(await storage.hasFile(fileKey)).toBe(false);
    },
  );

  test('has a saved file', async () => {
    expect(await storage.hasFile(await saveNewFile())).toBe(true);
  });

  test('rejects opening a missing file', async () => {
    await expect(storage.openFile(randomUUID())).rejects.toThrow();
  });

  test('deletes a file', async () => {
    const fileKey = await saveNewFile();

    await storage.deleteFile(fileKey);

    expect(await storage.hasFile(fileKey)).toBe(false);
  });

  test('accepts deleting a missing file', async () => {
    await expect(storage.deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  test('lists a saved file', async () => {
    const fileKey = await saveNewFile();

    expect(await Array.fromAsync(storage.listFileKeys())).toContain(fileKey);
  });

  test('lists only the keys with a prefix', async () => {
    await saveNewFile(randomBytes(10), 'prefix-1');
    await saveNewFile(randomBytes(10), 'other-prefix-1');

    expect(await Array.fromAsync(storage.listFileKeys('prefix-'))).toEqual(['prefix-1']);
  });

  test('responds while 60 downloads are stalled', async ({ onTestFinished }) => {
    const fileKey = await saveNewFile(randomBytes(MEBIBYTE));

    const downloads = await Promise.all(
      Array.from({ length: 60 }, () => storage.openFile(fileKey)),
    );
    onTestFinished(() => downloads.forEach((download) => download.destroy()));

    expect(await storage.hasFile(fileKey)).toBe(true);
  });
}
