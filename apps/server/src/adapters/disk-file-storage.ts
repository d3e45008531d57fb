import type { FileStorage } from '../ports/file-storage.ts';

export function createDiskFileStorage(_storageDirectory: string): Promise<FileStorage> {
  return Promise.resolve({});
}
