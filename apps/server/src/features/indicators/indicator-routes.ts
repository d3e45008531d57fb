import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { getIndicatorChart } from './chart-repository.ts';
import { importHealthSamples } from './import-health-samples.ts';
import { listEntries, listLatestEntries } from './indicator-repository.ts';
import { createEntry, deleteEntry, updateEntry } from './manual-entries.ts';
import { replaceTarget } from './replace-target.ts';

export function registerIndicatorRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listLatestIndicators, async ({ profile }) =>
    createSinglePage(await listLatestEntries(database, profile)),
  );

  router.addRoute(routes.getIndicatorChart, ({ profile, params: { type }, query: { range } }) =>
    getIndicatorChart(database, profile, { type, range }, getToday(dependencies)),
  );

  router.addRoute(routes.saveIndicatorTarget, ({ profile, params, body }) =>
    replaceTarget(database, profile, params.type, body),
  );

  router.addRoute(routes.deleteIndicatorTarget, ({ profile, params }) =>
    replaceTarget(database, profile, params.type, null),
  );

  router.addRoute(routes.listIndicatorEntries, ({ profile, params, query }) =>
    listEntries(database, profile, params.type, query),
  );

  router.addRoute(routes.createIndicatorEntry, ({ profile, body }) =>
    createEntry(dependencies, profile, body.id, body),
  );

  router.addRoute(routes.updateIndicatorEntry, ({ profile, params, body }) =>
    updateEntry(dependencies, profile, params.entryId, body),
  );

  router.addRoute(routes.deleteIndicatorEntry, ({ profile, params }) =>
    deleteEntry(dependencies, profile, params.entryId),
  );

  router.addRoute(routes.importHealthSamples, ({ profile, body }) =>
    importHealthSamples(dependencies, profile, body),
  );
}
