import type { z } from 'zod';
import type { RecordKind } from './record-kinds.ts';
import type { StaffRole } from './staff-roles.ts';

/**
 * The credential that a route requires.
 *
 * - `public`: none.
 * - `session`: a session token.
 * - `profile`: a session whose user owns `params.profileId`, with active consent.
 * - `profileLink`: a session whose user owns `params.profileId`, in any consent status.
 * - `downloadUrl`: a signed query that names a session, one of its profiles and a document.
 * - `revocationLink`: the signature of the link in a relative's consent email.
 * - `callLink`: the token of the clinician's link for `params.callRoomId`.
 * - `callDownloadUrl`: a `query.token` that was issued to that link.
 * - `callRoom`: a participant's room token for `params.callRoomId`.
 * - `staffSession`: a staff member's session cookie, in a request from the console's origin.
 * - `backOffice`: the back office API key, or a `staffSession` with one of the route's `roles`.
 */
export type RouteAccess =
  | 'public'
  | 'session'
  | 'profile'
  | 'profileLink'
  | 'downloadUrl'
  | 'revocationLink'
  | 'callLink'
  | 'callDownloadUrl'
  | 'callRoom'
  | 'staffSession'
  | 'backOffice';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a key of `params`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** The staff who may call a `backOffice` route. Without it, only the API key may. */
  roles?: readonly StaffRole[];
  /** A `profile` route that returns 404 for a relative's profile. */
  isSelfOnly?: true;
  /** The patient data that the route reads or changes, for the access log. */
  recordKind?: RecordKind;
  /** Makes the access log treat a route as a read although its `method` is not GET. */
  isRead?: true;
  /** A WebSocket's first message carries the token, in place of the Authorization header. */
  isWebSocket?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Replaces the server's default limit for a JSON body. */
  maxBodyBytes?: number;
  /** Omitted when the response is empty or is not JSON. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts that a client sends. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** The request parts that a handler receives, after validation. */
export type ValidatedInput<Route extends RouteDefinition> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type RouteOutput<Route extends RouteDefinition> = Route extends { response: z.ZodType }
  ? z.output<Route['response']>
  : void;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}
