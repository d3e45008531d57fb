import type { AgendaItem } from '@portal/contract/agenda';

const LEADING_ITEM_COUNT = 5;
/** An item that needs nothing from the user only fills a list that is shorter than this. */
const MIN_ITEM_COUNT = 3;

function hasOverlap(item: AgendaItem): boolean {
  return item.kind === 'appointment' && item.overlappingProfileIds.length > 0;
}

function isWaitingForHospital(item: AgendaItem): boolean {
  if (item.kind === 'conversation') return !item.isUnread;
  return item.kind === 'waitlistEntry' && !item.offeredStartsAt;
}

/** The request has a row of its own. */
function isFollowUpWithOwnRequest(item: AgendaItem): boolean {
  return item.kind === 'followUp' && Boolean(item.request?.id);
}

/**
 * Returns the part of the agenda that Home shows: its first items, each profile's first item, and
 * whatever must never be hidden. The next appointment has a card of its own.
 */
export function selectHomeItems(
  agenda: AgendaItem[],
  selectedProfileId: string,
  nextAppointmentId: string | undefined,
): AgendaItem[] {
  const items = agenda
    .filter((item) => !isFollowUpWithOwnRequest(item))
    .filter((item) => item.id !== nextAppointmentId || hasOverlap(item));

  return items.filter((item, index) => {
    if (isWaitingForHospital(item)) return index < MIN_ITEM_COUNT;

    return (
      index < LEADING_ITEM_COUNT ||
      item === items.find(({ profileId }) => profileId === item.profileId) ||
      hasOverlap(item) ||
      (item.kind === 'labReport' && item.isCritical) ||
      (item.kind === 'homeCare' && item.profileId === selectedProfileId)
    );
  });
}
