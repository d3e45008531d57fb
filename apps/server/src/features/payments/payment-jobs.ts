import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerPaymentJobs(_dependencies: ServerDependencies): void {}
