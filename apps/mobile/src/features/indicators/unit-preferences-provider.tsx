import type { IndicatorType } from '@portal/contract/indicator-rules';
import { getPreferredUnit } from '@portal/contract/indicator-units';
import { routes } from '@portal/contract/route-table';
import { DEFAULT_UNIT_PREFERENCES } from '@portal/contract/unit-preferences';
import { createContext, type ReactNode } from 'react';
import { useRouteQuery } from '../../api/use-route-query';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useRequiredContext } from '../../react/use-required-context';
import { useProfiles } from '../../session/profile-context';
import { unitQueueHandler } from './unit-queue-handler';

interface AccountUnits {
  getUnit: (type: IndicatorType) => string;
  /** Resolves once the change is in the queue, with or without a connection. */
  saveUnit: (type: IndicatorType, unit: string) => Promise<void>;
}

const AccountUnitsContext = createContext<AccountUnits | null>(null);

/** Loads the account's units at launch, so that a form opens with them. */
export function UnitPreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { selfProfile } = useProfiles();
  const queue = useWriteQueue();
  const unsentChanges = useQueueItems(unitQueueHandler)[0]?.payload;
  const { data } = useRouteQuery(routes.getUnitPreferences, {}, { isPersisted: true });

  function getUnit(type: IndicatorType): string {
    return getPreferredUnit(type, { ...DEFAULT_UNIT_PREFERENCES, ...data, ...unsentChanges });
  }

  // All unsent changes share one item, so an earlier choice cannot arrive after a later one.
  async function saveUnit(type: IndicatorType, unit: string): Promise<void> {
    const { id } = selfProfile;
    const payload = { ...unsentChanges, [type]: unit };

    const isQueued = await queue.changeItem(id, { status: 'pending', payload });
    if (!isQueued) await queue.addItem({ id, profileId: id, kind: unitQueueHandler.kind, payload });
    void queue.flushItems();
  }

  return <AccountUnitsContext value={{ getUnit, saveUnit }}>{children}</AccountUnitsContext>;
}

export function useUnitPreferences(): AccountUnits {
  return useRequiredContext(AccountUnitsContext, 'UnitPreferencesProvider');
}
