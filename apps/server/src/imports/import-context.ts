import type { Actor } from '@portal/contract/actor';
import { documentMimeTypeSchema } from '@portal/contract/documents';
import { ApiError, isTransientError } from '@portal/contract/errors';
import type { Requester } from '../access/log/access-log.ts';
import type { Transaction } from '../database/database.ts';
import {
  deleteUnreferencedFiles,
  storeFile,
  type FileWriteDependencies,
  type StoredFile,
} from '../files/stored-files.ts';
import type { ServerDependencies } from '../server-dependencies.ts';

/** `database` is never the patients' pool. The import thread has dependencies of its own. */
export type ImportDependencies = FileWriteDependencies &
  Pick<ServerDependencies, 'accessLog' | 'configuration' | 'database' | 'jobQueue'>;

/** It has no connection pool and no sender, so that a dry run can undo everything that an import does. */
export interface ImportContext
  extends FileWriteDependencies, Pick<ServerDependencies, 'configuration' | 'jobQueue'> {
  transaction: Transaction;
  actor: Actor;
  /** The files that the import has stored or replaced. Those without a row are deleted after it. */
  fileKeys: string[];
  /** Whose records the import has written, for the access log. `applyRecordChanges` adds to it. */
  subjectIds: Set<string>;
}

export function createImportContext(
  { clock, configuration, fileStorage, jobQueue, logger }: ImportDependencies,
  transaction: Transaction,
  actor: Actor,
): ImportContext {
  return {
    clock,
    configuration,
    fileStorage,
    jobQueue,
    logger,
    transaction,
    actor,
    fileKeys: [],
    subjectIds: new Set(),
  };
}

export function addSubjects(
  context: Pick<ImportContext, 'subjectIds'>,
  ids: Iterable<string>,
): void {
  for (const id of ids) context.subjectIds.add(id);
}

/** Commits everything that `importRecords` does, or nothing. It can call several imports. */
export async function runImport<Result>(
  dependencies: ImportDependencies,
  requester: Requester,
  importRecords: (context: ImportContext) => Promise<Result>,
): Promise<Result> {
  const fileKeys: string[] = [];

  try {
    const result = await dependencies.database.transaction().execute(async (transaction) => {
      const context = createImportContext(dependencies, transaction, requester.actor);
      const importResult = await importRecords({ ...context, fileKeys });

      await dependencies.accessLog.addEntries(transaction, requester, context.subjectIds);
      return importResult;
    });

    await deleteUnreferencedFiles(dependencies, fileKeys);
    return result;
  } catch (error) {
    // Only an ApiError proves that nothing was committed.
    if (error instanceof ApiError) await deleteUnreferencedFiles(dependencies, fileKeys);
    throw error;
  }
}

/** Returns the error for `content` whose size or type is not accepted. */
export async function storeImportedFile(
  context: ImportContext,
  content: Buffer,
): Promise<StoredFile | ApiError> {
  try {
    const file = await storeFile(context, [content], documentMimeTypeSchema.options);
    context.fileKeys.push(file.fileKey);
    return file;
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    return error;
  }
}
