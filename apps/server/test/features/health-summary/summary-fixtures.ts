import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { readPdfPages } from '../../support/pdf-text.ts';

export function requestSummary(server, { token, profileId }, query = {}) {
  const path = buildRoutePath(routes.downloadHealthSummary, { params: { profileId }, query });
  return fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
}

export async function readSummary(response: Response) {
  if (!response.ok) throw new Error(`status=${response.status}: ${await response.text()}`);

  const pages = readPdfPages(Buffer.from(await response.arrayBuffer()));
  return { pageCount: pages.length, text: pages.join(' ') };
}
