import { addDays } from '@portal/contract/calendar-dates';
import { notifyProfile } from '../../notifications/create-notification.ts';
import { lockExpiredGuardianLinks, markExpiryNotified } from '../../profiles/consent-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { applyRevocation, GUARDIAN_EXPIRY } from './revoke-consent.ts';

const EXPIRY_NOTICE_DAYS = 30;

export async function revokeExpiredGuardianLinks(dependencies: ServerDependencies): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    for (const row of await lockExpiredGuardianLinks(transaction, dependencies.clock.now())) {
      await applyRevocation(dependencies, transaction, row, GUARDIAN_EXPIRY);
    }
  });
}

export async function sendGuardianExpiryNotices(dependencies: ServerDependencies): Promise<void> {
  const deadline = addDays(getToday(dependencies), EXPIRY_NOTICE_DAYS);

  await dependencies.database.transaction().execute(async (transaction) => {
    for (const child of await markExpiryNotified(transaction, deadline)) {
      await notifyProfile(dependencies, transaction, child.id, {
        type: 'guardian-expiry',
        subjectKind: 'profile',
        subjectId: child.id,
        parameters: {},
        // A corrected birth date moves the end of the link, which needs its own notice.
        deduplicationKey: `guardian-expiry:${child.birthDate}`,
      });
    }
  });
}
