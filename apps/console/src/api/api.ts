import { createApiClient } from '@portal/contract/api-client';

/** The server's address, with the path prefix of its proxy. */
export const BASE_URL = new URL('..', location.href).href.replace(/\/$/, '');

/** The browser adds the session cookie. */
export const api = createApiClient({ baseUrl: BASE_URL });
