import { MIMEType } from 'node:util';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { IMPORT_MEDIA_TYPES } from '@portal/contract/import-route';
import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { IMPORT_POOL_SIZE } from '../../database/database.ts';
import { BodyLimiter } from '../../http/body-limiter.ts';
import type { Router } from '../../http/router.ts';
import { MAX_INLINE_BYTES, type ImportRequest } from '../../imports/importer.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { ImportThread } from './import-thread.ts';
import { IMPORTERS } from './importers.ts';

// An import can hold its connection while it waits for another. Half of the pool therefore stays free
// for HL7 messages and two jobs, and one route cannot take the whole other half.
const MAX_INLINE_IMPORT_COUNT = IMPORT_POOL_SIZE / 2;
const MAX_INLINE_IMPORT_COUNT_PER_ROUTE = MAX_INLINE_IMPORT_COUNT - 1;
const QUEUE_TIMEOUT_MS = MINUTE_MS;

function createQueue(concurrency: number): SemaphoreInterface {
  const message = `Earlier imports did not finish within ${QUEUE_TIMEOUT_MS} ms; repeat the request`;
  return withTimeout(
    new Semaphore(concurrency),
    QUEUE_TIMEOUT_MS,
    new ApiError('service_unavailable', message),
  );
}

/** A small workbook can expand to a large table. */
function requiresThread({ contentType, body }: ImportRequest): boolean {
  return (
    body.length > MAX_INLINE_BYTES || new MIMEType(contentType).essence === IMPORT_MEDIA_TYPES.xlsx
  );
}

export function registerImportRoutes(router: Router, dependencies: ServerDependencies): void {
  const inlineDependencies = { ...dependencies, database: dependencies.importDatabase };
  const inlineQueue = createQueue(MAX_INLINE_IMPORT_COUNT);
  const threadQueue = createQueue(1);
  const bodyLimiter = new BodyLimiter();

  const importThread = new ImportThread(dependencies);
  router.server.addHook('onClose', () => importThread.stop());

  for (const { route, mediaTypes, importBody } of IMPORTERS) {
    const routeQueue = createQueue(MAX_INLINE_IMPORT_COUNT_PER_ROUTE);

    router.addImportRoute(route, { mediaTypes, bodyLimiter }, (request) => {
      if (requiresThread(request))
        return threadQueue.runExclusive(() => importThread.runImport(route.path, request));

      return routeQueue.runExclusive(() =>
        inlineQueue.runExclusive(() => importBody(inlineDependencies, request)),
      );
    });
  }
}
