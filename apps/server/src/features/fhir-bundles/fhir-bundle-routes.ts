import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import { runImport } from '../../imports/import-context.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { importFhirBundle, previewFhirBundle } from './import-fhir-bundle.ts';

export function registerFhirBundleRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.importFhirBundle, ({ actor, body, query }) =>
    query.dryRun
      ? previewFhirBundle(dependencies, actor, body, query)
      : runImport(dependencies, { actor, route: routes.importFhirBundle }, (context) =>
          importFhirBundle(context, body, query),
        ),
  );
}
