import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDiskFileStorage } from '../../src/adapters/disk-file-storage.ts';
import { testFileStorageContract } from '../support/file-storage-contract.ts';

const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
afterAll(() => rm(storageDirectory, { recursive: true }));

testFileStorageContract(await createDiskFileStorage(storageDirectory));
