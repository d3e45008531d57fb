import { readFileSync } from 'node:fs';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/**
 * Runs the files that use the worker's server last. That server keeps its connections, so together with
 * the other files' servers it could exceed PostgreSQL's default limit of 100.
 */
export class WorkerServerLastSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const { first = [], last = [] } = Object.groupBy(await super.sort(files), ({ moduleId }) =>
      readFileSync(moduleId, 'utf8').includes('getTestServer') ? 'last' : 'first',
    );
    return [...first, ...last];
  }
}
