import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerFamilyJobs(_dependencies: ServerDependencies): void {}
