import { SECOND_MS } from '@portal/contract/durations';
import { z } from 'zod';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { parseFeedRow } from './parse-feed-row.ts';
import { deleteFeedDuties, upsertDuties, type PharmacyDuty } from './pharmacy-repository.ts';

const FEED_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_FEED_ROW_COUNT = 5000;

const feedSchema = z.array(z.unknown()).max(MAX_FEED_ROW_COUNT);

function removeDuplicateDuties(duties: PharmacyDuty[]): PharmacyDuty[] {
  return [...new Map(duties.map((duty) => [`${duty.dutyDate} ${duty.code}`, duty])).values()];
}

/** Reads `PHARMACY_FEED_URL`. A failed or empty response leaves the stored duties unchanged. */
export async function refreshPharmacyFeed({
  configuration,
  database,
  clock,
  logger,
}: ServerDependencies): Promise<void> {
  if (!configuration.PHARMACY_FEED_URL) return;

  const response = await fetch(configuration.PHARMACY_FEED_URL, {
    headers: { accept: 'application/json' },
    signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    logger.warn({ statusCode: response.status }, 'PHARMACY_FEED_URL returned an error status');
    return;
  }

  const rows = feedSchema.parse(await response.json());
  const duties = rows.map(parseFeedRow).filter((duty) => duty !== null);
  if (duties.length === 0) {
    logger.warn({ rowCount: rows.length }, 'PHARMACY_FEED_URL returned no valid row');
    return;
  }

  const skippedRowCount = rows.length - duties.length;
  if (skippedRowCount > 0) logger.warn({ skippedRowCount }, 'PHARMACY_FEED_URL has invalid rows');

  await database.transaction().execute(async (transaction) => {
    await acquireImportLock(transaction, 'pharmacyDuties', 'pharmacy-feed');

    // Other dates stay: the feed can move to the next date while last night's duty is in progress.
    await deleteFeedDuties(transaction, [...new Set(duties.map((duty) => duty.dutyDate))]);
    await upsertDuties(transaction, 'feed', removeDuplicateDuties(duties), clock.now());
  });
}
