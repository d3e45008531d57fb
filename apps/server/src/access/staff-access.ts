import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { RouteDefinition } from '@portal/contract/route';
import { canCallRoute } from '@portal/contract/staff-roles';
import type { StaffMember } from '@portal/contract/staff-sessions';
import type { FastifyRequest } from 'fastify';
import { getStaffUrl, type Configuration } from '../configuration.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { isSameSecret } from './signing.ts';
import { readStaffCookie } from './staff-cookies.ts';
import { requireStaffSession, type StaffSession } from './staff-sessions.ts';

const READ_METHODS = ['GET', 'HEAD'];

// `none` is a navigation that the user started, as from a bookmark.
const OWN_FETCH_SITES = ['same-origin', 'none'];

export interface StaffAuthorization extends StaffSession {
  actor: Actor;
}

export interface BackOfficeAuthorization {
  actor: Actor;
  /** Null for the API key. */
  staff: StaffMember | null;
  /** Identifies the session of `staff`. */
  tokenHash?: string;
}

/**
 * The CSRF check. SameSite alone would admit the hospital's other subdomains. A browser sends Origin
 * with every write and every cross-origin fetch, and Sec-Fetch-Site also with a link or an image.
 */
function assertConsoleOrigin(
  configuration: Configuration,
  { method, headers }: FastifyRequest,
): void {
  const expectedOrigin = new URL(getStaffUrl(configuration)).origin;
  const { origin, 'sec-fetch-site': fetchSite = 'none' } = headers;
  const hasOwnOrigin = origin ? origin === expectedOrigin : READ_METHODS.includes(method);

  if (!hasOwnOrigin || !OWN_FETCH_SITES.includes(fetchSite))
    throw new ApiError('forbidden', `A staff session requires Origin=${expectedOrigin}`);
}

export async function authorizeStaff(
  dependencies: ServerDependencies,
  request: FastifyRequest,
): Promise<StaffAuthorization> {
  const token = readStaffCookie(dependencies.configuration, request, 'staff-session');
  if (!token) throw new ApiError('unauthenticated', 'The request has no credential');

  assertConsoleOrigin(dependencies.configuration, request);

  const session = await requireStaffSession(dependencies, token);
  return { ...session, actor: { kind: 'staff', staffId: session.staff.id } };
}

/** A request with `bearerToken` is an integration's, whatever cookie it has. */
export async function authorizeBackOffice(
  dependencies: ServerDependencies,
  route: RouteDefinition,
  request: FastifyRequest,
  bearerToken: string,
): Promise<BackOfficeAuthorization> {
  if (bearerToken) {
    if (!isSameSecret(bearerToken, dependencies.configuration.BACK_OFFICE_API_KEY))
      throw new ApiError('unauthenticated', 'The Bearer token is not BACK_OFFICE_API_KEY');

    return { actor: { kind: 'integration' }, staff: null };
  }

  const { actor, staff, tokenHash } = await authorizeStaff(dependencies, request);
  if (!canCallRoute(staff.roles, route)) {
    throw new ApiError(
      'forbidden',
      `roles=${staff.roles.join()} may not call ${route.method} ${route.path}`,
    );
  }
  return { actor, staff, tokenHash };
}
