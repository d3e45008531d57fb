import { routes } from '@portal/contract/route-table';
import type { SeedContext } from './seed-context.ts';

/** The seed publishes the family's history at once. Only the critical result is meant to be news. */
export async function seedReadReceipts({
  demoUser: { api },
  isFirstSeed,
}: SeedContext): Promise<void> {
  if (!isFirstSeed) return;

  const agenda = await api.callRoute(routes.listAgenda, {});
  const criticalItem = agenda.items.find((item) => item.kind === 'labReport' && item.isCritical);
  const inbox = await api.callRoute(routes.listNotifications, { query: {} });

  for (const { link } of inbox.items) {
    if (link !== criticalItem?.link)
      await api.callRoute(routes.markNotificationsRead, { body: { link } });
  }
}
