import { createApiClient, type ApiClient } from '@portal/contract/api-client';

export interface CallLink {
  baseUrl: string;
  callRoomId: string;
  /** Sends the link's token with every request. */
  api: ApiClient;
}

/** `url` has the form `<PUBLIC_URL>/call/#room=<callRoomId>&token=<linkToken>`. */
export function parseCallLink(url: URL): CallLink {
  const fragment = new URLSearchParams(url.hash.slice(1));
  const baseUrl = new URL('..', url).href.replace(/\/$/, '');

  return {
    baseUrl,
    callRoomId: fragment.get('room') ?? '',
    api: createApiClient({ baseUrl, token: fragment.get('token') ?? undefined }),
  };
}
