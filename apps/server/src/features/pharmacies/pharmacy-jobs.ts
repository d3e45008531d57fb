import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerPharmacyJobs(_dependencies: ServerDependencies): void {}
