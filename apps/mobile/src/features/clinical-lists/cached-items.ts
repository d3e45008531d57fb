import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { getStatusOnDate, sortCurrentFirst } from '@portal/contract/clinical-status';

/** A course can start or end while its response is in the cache. */
export function applyPhoneDate(items: ClinicalItem[], today: string): ClinicalItem[] {
  return sortCurrentFirst(
    items.map((item) => {
      const status = getStatusOnDate(item, today);

      // West of the hospital, the phone's date can be before the start of an active medicine.
      return status === 'scheduled' ? item : { ...item, status };
    }),
  );
}
