import { routes } from '@portal/contract/route-table';
import type { UnitChanges } from '@portal/contract/unit-preferences';
import { replaceResponse } from '../../api/cache-updates';
import type { QueueHandler } from '../../offline/queue-item';

export const unitQueueHandler: QueueHandler<UnitChanges> = {
  kind: 'unitChanges',
  topic: 'account',
  isSentAutomatically: true,

  sendItem: async ({ api }, { payload }) => {
    const preferences = await api.callRoute(routes.updateUnitPreferences, { body: payload });
    return [replaceResponse(routes.getUnitPreferences, {}, preferences)];
  },
};
