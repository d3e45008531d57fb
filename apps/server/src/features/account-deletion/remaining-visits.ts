import { MAX_REMAINING_VISIT_DAYS } from '@portal/contract/account-deletion';
import { addDays } from '@portal/contract/calendar-dates';
import type { Database } from '../../database/database.ts';
import { listConfirmedRequests } from './account-deletion-repository.ts';

/** Returns the last date on which a confirmed home visit of a deleted account goes ahead. */
export function getLastVisitDate(deletionDate: string): string {
  return addDays(deletionDate, MAX_REMAINING_VISIT_DAYS);
}

/** Staff need a confirmed home care request in order to complete it, or to cancel and refund it. */
export async function hasRemainingVisit(
  database: Database,
  userId: string,
  { deletionDate, today }: { deletionDate: string; today: string },
): Promise<boolean> {
  const lastVisitDate = getLastVisitDate(deletionDate);
  if (today > lastVisitDate) return false;

  const requests = await listConfirmedRequests(database, userId);
  if (today < lastVisitDate) return requests.length > 0;

  return requests.some(({ visitDate }) => visitDate === today);
}
