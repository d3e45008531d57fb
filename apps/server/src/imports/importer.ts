import type { Actor } from '@portal/contract/actor';
import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import type { RouteDefinition } from '@portal/contract/route';
import type { ImportDependencies } from './import-context.ts';

/** A body of this size takes a few milliseconds of the event loop, and waits for no thread. */
export const MAX_INLINE_BYTES = 32 * 1024;

/** An authorized request with a validated `query` and an unread `body`. */
export interface ImportRequest {
  actor: Actor;
  query: RequestedRestrictions & { dryRun: boolean };
  contentType: string;
  body: Buffer;
}

export interface Importer {
  route: RouteDefinition;
  mediaTypes: string[];
  /** Returns the response. It runs on the event loop or in the import thread. */
  importBody: (dependencies: ImportDependencies, request: ImportRequest) => Promise<object>;
}
