import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerDocumentRoutes(_router: Router, _dependencies: ServerDependencies): void {}
