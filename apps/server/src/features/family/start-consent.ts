import type { Transaction } from '../../database/database.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { consentMailJob } from './family-jobs.ts';
import type { InitialConsent } from './prepare-consent.ts';

/** Emails an adult's code, or links a minor to hospital records. The profile must have `consent`. */
export async function startConsent(
  dependencies: Pick<ServerDependencies, 'clock' | 'jobQueue'>,
  transaction: Transaction,
  { userId, profileId }: { userId: string; profileId: string },
  consent: InitialConsent,
): Promise<void> {
  if (consent.consentStatus === 'pending') {
    await dependencies.jobQueue.enqueueJob(transaction, consentMailJob, { profileId });
  } else {
    await linkConfirmedProfiles(dependencies, transaction, { userId });
  }
}
