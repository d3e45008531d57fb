import type { RouteDefinition } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import type { QueryKey } from '@tanstack/react-query';

const STARTUP_PATHS: unknown[] = [
  routes.listProfiles.path,
  routes.getHomeSummary.path,
  routes.listAgenda.path,
];
const DOWNLOAD_PATHS: unknown[] = [
  routes.getDocumentDownloadUrl.path,
  routes.downloadDocumentFile.path,
  routes.getDocumentThumbnail.path,
];

/** The key is `[profileId or null, route path, input]`, so patient data always carries its profile. */
export function buildQueryKey(route: RouteDefinition, input: object): QueryKey {
  const { params } = input as { params?: { profileId?: string } };
  return [params?.profileId ?? null, route.path, input];
}

export function getQueryProfileId([profileId]: QueryKey): string | null {
  return typeof profileId === 'string' ? profileId : null;
}

export function getQueryInput([, , input]: QueryKey): { params?: Record<string, string> } {
  return input as { params?: Record<string, string> };
}

export function isRouteQuery([, path]: QueryKey, route: RouteDefinition): boolean {
  return path === route.path;
}

export function findQueryRoute(queryKey: QueryKey): RouteDefinition | undefined {
  return Object.values<RouteDefinition>(routes).find(
    (route) => route.method === 'GET' && isRouteQuery(queryKey, route),
  );
}

/** True for the queries that the app needs to draw Home. */
export function isStartupQuery([, path]: QueryKey): boolean {
  return STARTUP_PATHS.includes(path);
}

/** True for the queries of a document's file, signed URL and thumbnail. */
export function isDownloadQuery([, path]: QueryKey): boolean {
  return DOWNLOAD_PATHS.includes(path);
}
