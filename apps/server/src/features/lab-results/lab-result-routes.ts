import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerLabResultRoutes(_router: Router, _dependencies: ServerDependencies): void {}
