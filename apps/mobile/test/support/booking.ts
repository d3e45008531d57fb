import type { Slot } from '@portal/contract/slots';
import { pressButton } from './interactions';

/** Answers the date and time steps. `slot` must be in the month that the calendar opens on. */
export async function chooseSlot({ startsAt }: Slot) {
  const dateLabel = new Date(startsAt.slice(0, 10)).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

  await pressButton(new RegExp(`^\\w+day,? ${dateLabel}$`));
  await pressButton(startsAt.slice(11, 16));
}

export function buildConfirmStepUrl(
  { id, kind, doctorId, startsAt }: Slot,
  answers: object = { doctorId },
) {
  const params = Object.entries({ ...answers, kind, date: startsAt.slice(0, 10), slotId: id });
  return `/book/confirm?${params.map((param) => param.join('=')).join('&')}`;
}
