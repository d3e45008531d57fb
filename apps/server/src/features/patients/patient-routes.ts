import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerPatientRoutes(_router: Router, _dependencies: ServerDependencies): void {}
