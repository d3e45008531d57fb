import type { DoseInput } from '@portal/contract/medication-reminders';
import { useTranslation } from 'react-i18next';
import { useWriteQueue } from '../../offline/write-queue-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { buildDoseId, type DayDose } from './day-doses';
import { doseQueueHandler, type QueuedDose } from './dose-queue-handler';

type MarkedDose = Omit<DayDose, 'id'>;

/** Returns a function that queues the records. A repeated call has no further effect. */
export function useRecordDoses(): (doses: MarkedDose[], status: DoseInput['status']) => void {
  const { t } = useTranslation();
  const { clock, dialogs } = useDependencies();
  const queue = useWriteQueue();

  async function queueDose(dose: MarkedDose, status: DoseInput['status']): Promise<void> {
    const { profileId, medicationId, name, record } = dose;
    const ownRecord = record?.recordedBy === null ? record : undefined;
    const { date, time } = ownRecord ?? dose;
    const id = buildDoseId({ medicationId, date, time });

    const item = await queue.readItem(id);
    const unsentDose = item?.status === 'pending' ? (item.payload as QueuedDose) : undefined;
    const isCorrection = ownRecord !== undefined || unsentDose?.isCorrection === true;
    if (status === 'skipped' && unsentDose?.status === 'taken' && !ownRecord) return;

    // The corrected record can be from a phone whose clock is ahead.
    const recordedAtMs = Math.max(
      clock.now().getTime(),
      ownRecord ? Date.parse(ownRecord.recordedAt) : 0,
    );
    const recordedAt = new Date(recordedAtMs).toISOString();
    const payload: QueuedDose = {
      medicationId,
      name,
      date,
      time,
      status,
      isCorrection,
      recordedAt,
    };

    const isQueued = await queue.changeItem(id, { status: 'pending', payload });
    if (!isQueued) await queue.addItem({ id, profileId, kind: doseQueueHandler.kind, payload });
  }

  return (doses, status) => {
    Promise.all(doses.map((dose) => queueDose(dose, status))).then(
      () => queue.flushItems(),
      () => dialogs.showMessage(t('errors.internal_error')),
    );
  };
}
