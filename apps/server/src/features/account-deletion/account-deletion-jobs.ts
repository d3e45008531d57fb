import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerAccountDeletionJobs(_dependencies: ServerDependencies): void {}
