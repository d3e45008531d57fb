import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerDocumentJobs(_dependencies: ServerDependencies): void {}
