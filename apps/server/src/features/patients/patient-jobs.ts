import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerPatientJobs(_dependencies: ServerDependencies): void {}
