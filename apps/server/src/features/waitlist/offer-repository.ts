import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { buildJoinedProfile } from '../../profiles/record-visibility.ts';
import type { Candidate, Offer } from './assign-offers.ts';
import { buildSuitableTimeCondition, buildWaitingCondition } from './waitlist-conditions.ts';

/** A slot that starts sooner leaves no time to read the offer and travel. */
const MIN_NOTICE_MINUTES = 60;

/** The offers to any entry of the same patient, for a row of `waitlist_entries`. */
const PATIENT_OFFERS = sql`(
  select slot_id, offered_at, has_notification
  from waitlist_entries as others join waitlist_offers on entry_id = others.id
  where others.profile_id = waitlist_entries.profile_id or others.patient_id = waitlist_entries.patient_id
) as offers`;

function buildTodaysNotificationCount(now: Date): RawBuilder<number> {
  return sql`(
    select count(*)::integer from ${PATIENT_OFFERS}
    where has_notification and offered_at::date = ${now}::timestamptz::date
  )`;
}

/** The entries that wait for the doctor and kind of one of `slotIds`, longest-waiting first. */
export async function listCandidates(
  transaction: Transaction,
  slotIds: string[],
  now: Date,
): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    with freed as materialized (
      select doctor_id, kind, array_agg(id) as slot_ids from slots
      where id = any (${slotIds}::uuid[])
        and starts_at - make_interval(mins => ${sql.lit(MIN_NOTICE_MINUTES)}) >= ${now}
      group by doctor_id, kind
    )
    select waitlist_entries.id as entry_id,
      coalesce(waitlist_entries.patient_id, profile_id) as patient_key,
      ${buildTodaysNotificationCount(now)} as todays_notification_count,
      array(
        select id from slots
        where id = any (array(select unnest(freed.slot_ids) except select slot_id from ${PATIENT_OFFERS}))
          and ${buildSuitableTimeCondition(buildJoinedProfile(now))}
        order by starts_at
      ) as slot_ids
    from freed join waitlist_entries using (doctor_id, kind) join profiles on profiles.id = profile_id
    where ${buildWaitingCondition(now)}
    order by sequence_number
  `.execute(transaction);
  return rows;
}

export async function insertOffers(
  transaction: Transaction,
  offers: Offer[],
  now: Date,
): Promise<void> {
  const offeredAt = now.toISOString();

  await transaction
    .insertInto('waitlistOffers')
    .values(offers.map((offer) => ({ ...offer, offeredAt })))
    .execute();
}

/** The waiting entries that have been offered one of `slotIds`. */
export async function listOfferedEntryIds(
  transaction: Transaction,
  slotIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ entryId: string }>`
    select distinct entry_id from waitlist_offers join waitlist_entries on id = entry_id
    where slot_id in (select unnest(${slotIds}::uuid[])) and status = 'waiting'
  `.execute(transaction);
  return rows.map(({ entryId }) => entryId);
}
