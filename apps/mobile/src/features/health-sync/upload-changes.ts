import type { ApiClient } from '@portal/contract/api-client';
import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { HealthSample } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import type { PortalDependencies } from '../../ports/portal-dependencies';
import type { SyncCheckpoint } from './sync-checkpoint';

const BATCH_SIZE = 1000;

export interface SyncContext extends Pick<
  PortalDependencies,
  'clock' | 'cryptography' | 'healthStore' | 'secureStorage'
> {
  api: ApiClient;
  /** The health store is the phone owner's, so its samples never go to the selected relative. */
  selfProfileId: string;
  /** Aborted when the sync is cancelled or turned off. */
  signal: AbortSignal;
}

interface SampleChanges {
  samples: HealthSample[];
  deletedExternalIds: string[];
  importId?: string;
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_item, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Returns `checkpoint` with updated totals. Repeating an upload changes nothing on the server. */
export async function uploadChanges(
  { api, selfProfileId, signal }: SyncContext,
  checkpoint: SyncCheckpoint,
  { samples, deletedExternalIds, importId }: SampleChanges,
): Promise<SyncCheckpoint> {
  const bodies = [
    ...splitIntoBatches(deletedExternalIds).map((batch) => ({ deletedExternalIds: batch })),
    ...splitIntoBatches(samples).map((batch) => ({ samples: batch, importId })),
  ];
  let { importedCount, skippedCount, earliestDate } = checkpoint;

  for (const body of bodies) {
    if (signal.aborted) throw new Error('The sample upload was aborted');

    const counts = await api.callRoute(routes.importHealthSamples, {
      params: { profileId: selfProfileId },
      body,
    });
    importedCount += counts.insertedCount;
    skippedCount += counts.skippedCount;
  }

  for (const { measuredAt } of samples) {
    const date = getCalendarDate(measuredAt);
    if (earliestDate === null || date < earliestDate) earliestDate = date;
  }

  return { ...checkpoint, importedCount, skippedCount, earliestDate };
}
