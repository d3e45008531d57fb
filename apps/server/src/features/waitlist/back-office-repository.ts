import type { Page } from '@portal/contract/pagination';
import type { BackOfficeWaitlistEntry, BackOfficeWaitlistQuery } from '@portal/contract/waitlist';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { BACK_OFFICE_LANGUAGE } from '../../database/localized-text.ts';
import { createPage, decodeCursor, sequenceNumberSchema } from '../../database/pagination.ts';
import {
  buildPatientContact,
  buildPatientSearchCondition,
} from '../appointments/back-office-repository.ts';
import { selectAnyEntries } from './entry-repository.ts';

const LAST_OFFER_TIME = sql<string | null>`(
  select max(offered_at) from waitlist_offers where entry_id = waitlist_entries.id
)`;

export async function listBackOfficeEntries(
  database: Database,
  { hospitalCode, unitCode, doctorCode, search, cursor, limit }: BackOfficeWaitlistQuery,
  now: Date,
): Promise<Page<BackOfficeWaitlistEntry>> {
  let query = selectAnyEntries(database, BACK_OFFICE_LANGUAGE, now)
    .select(['sequenceNumber', LAST_OFFER_TIME.as('lastOfferedAt')])
    .select(buildPatientContact('waitlistEntries').as('patient'))
    .where(sql<boolean>`waitlist_entries.status = 'waiting' and current_status = 'waiting'`)
    .orderBy('sequenceNumber')
    .limit(limit + 1);

  if (hospitalCode) query = query.where('hospitals.code', '=', hospitalCode);
  if (unitCode) query = query.where('units.code', '=', unitCode);
  if (doctorCode) query = query.where('doctors.code', '=', doctorCode);
  if (search) query = query.where(buildPatientSearchCondition('waitlistEntries', search));
  if (cursor)
    query = query.where('sequenceNumber', '>', decodeCursor(cursor, sequenceNumberSchema));

  return createPage(await query.execute(), limit, (entry) => entry.sequenceNumber);
}
