import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerAttendanceJobs(_dependencies: ServerDependencies): void {}
