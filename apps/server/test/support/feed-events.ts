import { routes } from '@portal/contract/route-table';

export async function listAllFeedEvents(server) {
  const events = [];
  let page;

  do {
    const query = { cursor: page?.nextCursor };
    page = await server.backOffice.callRoute(routes.listFeedEvents, { query });
    events.push(...page.items);
  } while (page.items.length > 0);

  return events;
}

/** Returns the events of all pages of the feed whose `data[field]` equals `value`. */
export async function listFeedEvents(server, field: string, value: string) {
  const events = await listAllFeedEvents(server);
  return events.filter(({ data }) => data[field] === value);
}
