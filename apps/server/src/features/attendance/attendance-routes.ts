import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerAttendanceRoutes(
  _router: Router,
  _dependencies: ServerDependencies,
): void {}
