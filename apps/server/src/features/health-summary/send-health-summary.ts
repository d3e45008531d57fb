import { ApiError } from '@portal/contract/errors';
import type { SummaryOptions } from '@portal/contract/health-summary';
import type { FastifyReply } from 'fastify';
import { sendPdf } from '../../pdf/send-pdf.ts';
import type { ReadingProfile } from '../../profiles/record-visibility.ts';
import { getAccount } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { getUnitPreferences } from '../unit-preferences/unit-preference-repository.ts';
import { buildHealthSummary } from './layout/build-health-summary.ts';
import { MAX_SECTION_ROW_COUNT, readSummaryData, type SummaryData } from './read-summary-data.ts';

const MAX_ITEM_COUNT = 300;
const MAX_TEXT_LENGTH = 30_000;

interface SummaryRequest extends SummaryOptions {
  profile: ReadingProfile;
  /** The account of `profile`, which sets the units and the default language. */
  ownerUserId: string;
  requesterId: string;
}

/** Allergies and current medicines are never omitted, so only this bounds the rendering time. */
function assertRenderableSize({ allergies, medications, pendingMedications }: SummaryData): void {
  const items = [
    ...allergies,
    ...medications,
    ...pendingMedications.slice(0, MAX_SECTION_ROW_COUNT),
  ];
  const textLength = items
    .flatMap(({ name, dosage, reaction, note }) => [name, dosage, reaction, note])
    .reduce((sum, text) => sum + text.length, 0);
  if (items.length <= MAX_ITEM_COUNT && textLength <= MAX_TEXT_LENGTH) return;

  throw new ApiError(
    'payload_too_large',
    `Expected at most ${MAX_ITEM_COUNT} allergies and medicines with ${MAX_TEXT_LENGTH} characters, found ${items.length} with ${textLength}`,
  );
}

export async function sendHealthSummary(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>,
  reply: FastifyReply,
  { profile, ownerUserId, requesterId, period, language }: SummaryRequest,
): Promise<void> {
  const { database } = dependencies;

  const data = await readSummaryData(database, profile, period, getToday(dependencies));
  assertRenderableSize(data);

  const account = await getAccount(database, ownerUserId);
  const units = await getUnitPreferences(database, ownerUserId);

  await sendPdf(dependencies, reply, {
    requesterId,
    fileName: 'health-summary.pdf',
    definition: buildHealthSummary(data, units, language ?? account.language),
  });
}
