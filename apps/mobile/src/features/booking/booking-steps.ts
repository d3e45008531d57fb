import type { SlotFilter } from '@portal/contract/slots';
import type { BookingAnswers, BookingStep } from '../../navigation/start-booking';

export function listBookingSteps({ firstStep, kind }: BookingAnswers): BookingStep[] {
  if (firstStep === 'date') return ['date', 'time', 'confirm'];
  if (firstStep === 'doctor') return ['doctor', 'date', 'time', 'confirm'];
  if (firstStep === 'kind') return ['kind', 'date', 'time', 'confirm'];
  if (kind === 'video') return ['kind', 'unit', 'doctor', 'date', 'time', 'confirm'];

  return ['kind', 'hospital', 'unit', 'doctor', 'date', 'time', 'confirm'];
}

export function getSlotFilter({
  kind = 'inPerson',
  unitId,
  videoUnitName,
  doctorId,
}: BookingAnswers): SlotFilter {
  return doctorId ? { kind, doctorId } : { kind, unitId, videoUnitName };
}
