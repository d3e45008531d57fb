import { SECOND_MS } from './durations.ts';
import { ApiError, errorResponseSchema, type ErrorCode } from './errors.ts';
import type { RouteDefinition, RouteInput, RouteOutput } from './route.ts';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

// A reverse proxy sends these statuses for a request whose content is valid.
const ERROR_CODE_BY_PROXY_STATUS: Partial<Record<number, ErrorCode>> = {
  408: 'network_unavailable',
  413: 'payload_too_large',
  429: 'rate_limited',
};

export interface ApiClient {
  /** Rejects with an `ApiError` for every failure, including a network failure. */
  callRoute: <Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
  ) => Promise<RouteOutput<Route>>;
}

interface ApiClientOptions {
  baseUrl: string;
  /** A session token or the back office API key. */
  token?: string;
  timeoutMs?: number;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function buildRoutePath(
  route: RouteDefinition,
  { params = {}, query = {} }: RequestParts,
): string {
  const path = route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');

  return queryString ? `${path}?${queryString}` : path;
}

export function parseErrorResponse(status: number, bodyText: string): ApiError {
  try {
    const { code, message, errors } = errorResponseSchema.parse(JSON.parse(bodyText));
    return new ApiError(code, message, errors);
  } catch {
    // The body is a proxy's error page, or has an error code that is newer than this client.
    const defaultCode = status >= 500 ? 'service_unavailable' : 'invalid_request';
    const code = ERROR_CODE_BY_PROXY_STATUS[status] ?? defaultCode;
    return new ApiError(code, `Unrecognized error response with status=${status}`);
  }
}

async function sendRequest(
  options: ApiClientOptions,
  route: RouteDefinition,
  parts: RequestParts,
): Promise<unknown> {
  const { baseUrl, token, timeoutMs = REQUEST_TIMEOUT_MS, fetch = globalThis.fetch } = options;

  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (parts.body !== undefined) headers['content-type'] = 'application/json';

  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);

  try {
    const response = await fetch(baseUrl + buildRoutePath(route, parts), {
      method: route.method,
      headers,
      body: JSON.stringify(parts.body),
      signal: abortController.signal,
    });
    const bodyText = await response.text();

    if (!response.ok) throw parseErrorResponse(response.status, bodyText);
    return route.response ? JSON.parse(bodyText) : undefined;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'network_unavailable',
      `${route.method} ${route.path} failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return {
    callRoute: (route, input) =>
      sendRequest(options, route, input as RequestParts) as Promise<RouteOutput<typeof route>>,
  };
}
