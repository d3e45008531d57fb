import { routes } from '@portal/contract/route-table';
import { publishUserEvent } from '../events/publish-live-event.ts';
import type { Router } from '../http/router.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { replacePreferences, updatePreferences } from './change-preferences.ts';
import { deleteDeviceToken, saveDeviceToken } from './device-token-repository.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './inbox-repository.ts';
import { getPreferences } from './preference-repository.ts';
import { renderInboxItem } from './render-notification.ts';

export function registerNotificationRoutes(
  router: Router,
  { database, clock }: ServerDependencies,
): void {
  router.addRoute(routes.listNotifications, async ({ session, query, logAccess }) => {
    const page = await listNotifications(database, session.userId, query, clock.now());
    await logAccess({ subjectIds: page.items.flatMap((item) => item.relativeSubjectId ?? []) });
    return { ...page, items: page.items.map(renderInboxItem) };
  });

  router.addRoute(routes.countUnreadNotifications, async ({ session }) => ({
    unreadCount: await countUnreadNotifications(database, session.userId, clock.now()),
  }));

  router.addRoute(routes.markNotificationsRead, async ({ session, body }) => {
    const hasChanged = await markNotificationsRead(
      database,
      session.userId,
      body.link,
      clock.now(),
    );
    if (hasChanged) await publishUserEvent(database, session.userId, { topic: 'notifications' });
  });

  router.addRoute(routes.getNotificationPreferences, ({ session }) =>
    getPreferences(database, session.userId),
  );

  router.addRoute(routes.saveNotificationPreferences, ({ session, body }) =>
    replacePreferences(database, session.userId, body),
  );

  router.addRoute(routes.updateNotificationPreferences, ({ session, body }) =>
    updatePreferences(database, session.userId, body),
  );

  router.addRoute(routes.saveDeviceToken, ({ session, body }) =>
    saveDeviceToken(database, session.id, body),
  );

  router.addRoute(routes.removeDeviceToken, ({ body }) => deleteDeviceToken(database, body.token));
}
