import { ADULT_AGE_YEARS } from '@portal/contract/family';
import type { Language } from '@portal/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';
import type { QueryValue } from '../database/query-value.ts';
import { buildActiveConsentCondition } from './consent-conditions.ts';
import type { ProfileRow } from './profile-repository.ts';

export type LinkScope = { userId: string } | { patientNumbers: string[] };

export type ChangedProfile = Pick<ProfileRow, 'id' | 'ownerUserId'>;

export type ProposedLink = ChangedProfile & { patientId: string };

/** The patient that a code can link a profile to, and who asks for it. */
export interface LinkCandidate {
  patientId: string;
  patientName: string;
  patientEmail: string;
  requesterEmail: string;
  language: Language;
}

const HAS_SAME_IDENTITY = sql`(
  patients.identity_number = profiles.identity_number and patients.birth_date = profiles.birth_date
)`;

/** A patient without an identity number is matched by its birth date alone. */
export const CAN_STAFF_LINK = sql<boolean>`(
  ${HAS_SAME_IDENTITY}
  or (patients.identity_number is null and patients.birth_date = profiles.birth_date)
)`;

function buildAdultCondition(birthDateColumn: string, now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    ${sql.ref(birthDateColumn)} + make_interval(years => ${sql.lit(ADULT_AGE_YEARS)}) <= ${now}::timestamptz
  )`;
}

/**
 * True when a code sent to `patients.email` may link a row of `profiles`, owned by a row of `users`,
 * to a row of `patients`. Every link that the back office does not make goes through this condition.
 */
function buildCodeLinkCondition(now: Date): RawBuilder<boolean> {
  // Together with active consent, this implies that the patient is a minor.
  const isGuardianLink = sql`(profiles.consent_expires_at is not null)`;
  // A minor's address is often a parent's, who could register as the minor and read `selfOnly` records.
  const isMinor = sql`not ${buildAdultCondition('patients.birth_date', now)}`;
  const isAddressOfAnotherAdult = sql`exists (
    select from patients as others
    where others.email = patients.email and others.id <> patients.id
      and ${buildAdultCondition('others.birth_date', now)}
  )`;
  const isRelativeAtOwnAddress = sql`(profiles.relation <> 'self' and patients.email = users.email)`;
  // A former guardian could do the same after the 18th birthday. A renewal clears the expiry.
  const wasGuardianLink = sql`(
    minors.consent_expires_at is not null or (
      minors.relation <> 'self'
      and not ${buildAdultCondition('patients.birth_date', sql.ref('minors.createdAt'))}
    )
  )`;
  const isAddressOfGuardian = sql`exists (
    select from profiles as minors join users as guardians on guardians.id = minors.owner_user_id
    where minors.identity_number = patients.identity_number
      and guardians.email = patients.email and ${wasGuardianLink}
  )`;
  const hasDuplicateRecord = sql`exists (
    select from patients as others
    where others.identity_number = patients.identity_number
      and others.birth_date = patients.birth_date and others.id <> patients.id
  )`;
  const isBlockedByStaff = sql`exists (
    select from patient_link_blocks as blocks
    where blocks.user_id = users.id and blocks.identity_number = patients.identity_number
  )`;
  const isBlockedAddress = sql`exists (
    select from blocked_link_addresses
    where address_hash = hash_link_address(patients.identity_number, patients.email)
  )`;

  return sql`(
    profiles.patient_id is null
    and not users.is_reviewer
    and ${buildActiveConsentCondition(now)}
    and ${HAS_SAME_IDENTITY}
    and patients.email is not null
    and (
      ${isGuardianLink}
      or not (
        ${isMinor} or ${isAddressOfGuardian} or ${isAddressOfAnotherAdult} or ${isRelativeAtOwnAddress}
      )
    )
    and not ${hasDuplicateRecord}
    and not ${isBlockedByStaff}
    and not ${isBlockedAddress}
  )`;
}

export function findLinkCandidate(
  database: Database,
  profileId: string,
  now: Date,
): Promise<LinkCandidate | undefined> {
  return database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.ownerUserId')
    .innerJoin('patients', (join) => join.on(buildCodeLinkCondition(now)))
    .select([
      'patients.id as patientId',
      'patients.name as patientName',
      'patients.email as patientEmail',
      'users.email as requesterEmail',
      'users.language',
    ])
    .where('profiles.id', '=', profileId)
    .$narrowType<{ patientEmail: string }>()
    .executeTakeFirst();
}

/** Links each profile in `scope` whose sign-in or consent code went to its patient's address. */
export function updateConfirmedLinks(
  transaction: Transaction,
  scope: LinkScope,
  now: Date,
): Promise<ChangedProfile[]> {
  const scopeCondition =
    'userId' in scope
      ? sql<boolean>`users.id = ${scope.userId}`
      : sql<boolean>`patients.patient_number = any (${scope.patientNumbers})`;

  return (
    transaction
      .updateTable('profiles')
      .from(['users', 'patients'])
      .set((eb) => ({ patientId: eb.ref('patients.id'), linkEmail: eb.ref('patients.email') }))
      .whereRef('users.id', '=', 'profiles.ownerUserId')
      .where(scopeCondition)
      .where(buildCodeLinkCondition(now))
      // An adult relative has confirmed its own address. Self and a minor use the account's.
      .where(
        sql<boolean>`patients.email = coalesce(profiles.confirmed_email, users.confirmed_email)`,
      )
      .returning(['profiles.id', 'profiles.ownerUserId'])
      .execute()
  );
}

/**
 * Makes each of `links` that the evidence of the profile's previous link also grants: the same
 * identity for a link by staff, and otherwise a code that went to the new patient's address.
 */
export async function restoreGrantableLinks(
  transaction: Transaction,
  links: ProposedLink[],
  now: Date,
): Promise<void> {
  await sql`
    update profiles set patient_id = patients.id
    from users, patients, unnest(
      ${links.map((link) => link.id)}::uuid[], ${links.map((link) => link.patientId)}::uuid[]
    ) as links (profile_id, patient_id)
    where profiles.id = links.profile_id and patients.id = links.patient_id
      and users.id = profiles.owner_user_id
      and case
        when profiles.link_email is null then ${CAN_STAFF_LINK}
        else profiles.link_email = patients.email and ${buildCodeLinkCondition(now)}
      end
  `.execute(transaction);
}

/**
 * Unlinks the profiles whose identity or `linkEmail` no longer matches their patient. An import does
 * not say whether the old address was mistyped, in which case its code went to another person.
 */
export function clearMismatchedLinks(
  transaction: Transaction,
  patientNumbers: string[],
): Promise<ChangedProfile[]> {
  const isLinkValid = sql`case
    when profiles.link_email is null then ${CAN_STAFF_LINK}
    else profiles.link_email = patients.email and ${HAS_SAME_IDENTITY}
  end`;

  return transaction
    .updateTable('profiles')
    .from('patients')
    .set({ patientId: null })
    .whereRef('patients.id', '=', 'profiles.patientId')
    .where(sql<boolean>`patients.patient_number = any (${patientNumbers})`)
    .where(sql<boolean>`${isLinkValid} is not true`)
    .returning(['profiles.id', 'profiles.ownerUserId'])
    .execute();
}

/** Ends the links that a code to `email` made for adult relatives, as only staff may make them now. */
export function clearAdultLinksAtAddress(
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<ChangedProfile[]> {
  return transaction
    .updateTable('profiles')
    .set({ patientId: null })
    .where('ownerUserId', '=', userId)
    .where('relation', '<>', 'self')
    .where('consentExpiresAt', 'is', null)
    .where('linkEmail', '=', email)
    .returning(['id', 'ownerUserId'])
    .execute();
}

export function clearPatientLinks(
  transaction: Transaction,
  patientId: string,
): Promise<ChangedProfile[]> {
  return transaction
    .updateTable('profiles')
    .set({ patientId: null })
    .where('patientId', '=', patientId)
    .returning(['id', 'ownerUserId'])
    .execute();
}
