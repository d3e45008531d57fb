import type { Doctor } from '@portal/contract/directory';
import type { DoctorAvailability } from '@portal/contract/slots';

/** Orders the doctors that the patient has visited first, and those without a free slot last. */
export function sortDoctors(doctors: Doctor[], availabilities: DoctorAvailability[]): Doctor[] {
  function getPriority({ id }: Doctor): number {
    const availability = availabilities.find(({ doctorId }) => doctorId === id);
    if (availability?.lastVisitAt) return 2;

    return availability?.nextSlots.length ? 1 : 0;
  }

  return [...doctors].sort((first, second) => getPriority(second) - getPriority(first));
}
