import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerNotificationJobs(_dependencies: ServerDependencies): void {}
