import { hasErrorCode } from '@portal/contract/errors';
import type { Dose, DoseInput, MedicationSchedule } from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import { replaceResponse } from '../../api/cache-updates';
import type { QueueHandler, QueueItem } from '../../offline/queue-item';
import { buildDoseId, type ProfileSchedule } from './day-doses';

export type QueuedDose = DoseInput & Pick<Dose, 'medicationId' | 'name'>;

export const doseQueueHandler: QueueHandler<QueuedDose> = {
  kind: 'dose',
  topic: 'doses',
  isSentAutomatically: true,

  sendItem: async ({ api }, { profileId, payload }) => {
    const params = { profileId, clinicalItemId: payload.medicationId };

    try {
      const schedule = await api.callRoute(routes.saveDose, { params, body: payload });
      return [replaceResponse(routes.getMedicationSchedule, { params: { profileId } }, schedule)];
    } catch (error) {
      // The medicine has been deleted or retracted, and its doses with it.
      if (hasErrorCode(error, 'not_found')) return [];
      throw error;
    }
  },
};

/** An unsent record replaces this account's stored record of the same dose. */
export function applyQueuedDoses(
  profileId: string,
  schedule: MedicationSchedule,
  queueItems: QueueItem<QueuedDose>[],
): ProfileSchedule {
  const items = queueItems.filter(
    (item) => item.profileId === profileId && item.status === 'pending',
  );
  const storedDoses = schedule.doses.filter(
    (dose) => dose.recordedBy !== null || !items.some(({ id }) => id === buildDoseId(dose)),
  );
  const queuedDoses = items.flatMap(({ payload: { status, ...dose } }) =>
    status === 'cleared' ? [] : { ...dose, status, recordedBy: null },
  );

  return { ...schedule, profileId, doses: [...storedDoses, ...queuedDoses] };
}
