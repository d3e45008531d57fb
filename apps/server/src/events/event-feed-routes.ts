import type { FeedEvent } from '@portal/contract/event-feed';
import { idSchema } from '@portal/contract/fields';
import { routes } from '@portal/contract/route-table';
import type { Router } from '../http/router.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { listFeedEvents } from './event-feed-repository.ts';

function listIds(events: FeedEvent[], field: string): string[] {
  return events.flatMap(({ data }) => idSchema.safeParse(data[field]).data ?? []);
}

export function registerEventFeedRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.listFeedEvents, async ({ query, logAccess }) => {
    const page = await listFeedEvents(database, query);

    await logAccess({
      appointmentId: listIds(page.items, 'appointmentId'),
      waitlistEntryId: listIds(page.items, 'waitlistEntryId'),
      conversationId: listIds(page.items, 'conversationId'),
      requestId: listIds(page.items, 'requestId'),
      profileId: listIds(page.items, 'profileId'),
    });
    return page;
  });
}
