import { createApiClient, type ApiClient } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';

/** Keeps cookies by name, as a browser does for one host, and follows no redirect. */
export class CookieClient {
  readonly #cookieByName = new Map<string, string>();

  getCookieHeader(): string {
    return [...this.#cookieByName.values()].join('; ');
  }

  async sendRequest(url: string): Promise<Response> {
    const headers = { cookie: this.getCookieHeader() };
    const response = await fetch(url, { redirect: 'manual', headers });

    for (const header of response.headers.getSetCookie()) {
      const cookie = header.split(';')[0]!;
      this.#cookieByName.set(cookie.split('=')[0]!, cookie);
    }
    return response;
  }

  async getRedirectUrl(url: string): Promise<string> {
    const response = await this.sendRequest(url);
    const location = response.headers.get('location');
    if (!location) throw new Error(`Expected a redirect, got ${await response.text()}`);

    return new URL(location, url).href;
  }
}

/** Chooses `accountId` at the local provider. Returns the callback URL, which is not requested yet. */
export async function requestCallbackUrl(
  client: CookieClient,
  serverUrl: string,
  accountId: string,
): Promise<string> {
  const authorizationUrl = await client.getRedirectUrl(serverUrl + routes.startStaffSignIn.path);
  const accountPageUrl = await client.getRedirectUrl(authorizationUrl);
  const resumeUrl = await client.getRedirectUrl(`${accountPageUrl}?account=${accountId}`);

  return client.getRedirectUrl(resumeUrl);
}

/** Sends the headers that the console's browser does. */
export function createConsoleClient(serverUrl: string, cookie: string): ApiClient {
  return createApiClient({
    baseUrl: serverUrl,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, cookie, origin: serverUrl } }),
  });
}
