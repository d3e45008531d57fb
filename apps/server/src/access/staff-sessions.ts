import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { staffRoleSchema, type StaffRole } from '@portal/contract/staff-roles';
import { STAFF_IDLE_TIMEOUT_MS, type StaffMember } from '@portal/contract/staff-sessions';
import type { Database } from '../database/database.ts';
import type { StaffIdentity } from '../ports/identity-provider.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { computeKeyedHash } from './signing.ts';
import {
  deleteStaffSession,
  deleteStaffSessionsBefore,
  findSignedInStaffMember,
  insertStaffSession,
  upsertStaffMember,
  type ExpiryCutoffs,
} from './staff-session-repository.ts';

// Roles are read at sign-in, so this also bounds the time for which a withdrawn role still works.
const STAFF_SESSION_LIFETIME_MS = 12 * HOUR_MS;
// A call link needs its session until the call window closes.
const EXPIRED_SESSION_RETENTION_MS = 12 * HOUR_MS;
const TOKEN_BYTES = 32;

export interface StaffSession {
  tokenHash: string;
  staff: StaffMember;
}

type SessionDependencies = Pick<ServerDependencies, 'configuration' | 'database' | 'clock'>;

function computeTokenHash({ configuration }: SessionDependencies, token: string): string {
  return computeKeyedHash(configuration.SIGNING_SECRET, ['staff-session', token]);
}

export function getExpiryCutoffs(now: Date): ExpiryCutoffs {
  return {
    lastActiveAt: addMilliseconds(now, -STAFF_IDLE_TIMEOUT_MS),
    createdAt: addMilliseconds(now, -STAFF_SESSION_LIFETIME_MS),
  };
}

export function listStaffRoles({ roleNames }: StaffIdentity): StaffRole[] {
  return staffRoleSchema.options.filter((role) => roleNames.includes(role));
}

/** Returns the token of a new session. */
export async function createStaffSession(
  dependencies: SessionDependencies,
  identity: StaffIdentity,
): Promise<string> {
  const { database, clock } = dependencies;
  const token = randomBytes(TOKEN_BYTES).toString('base64url');

  const { id: staffId } = await upsertStaffMember(database, identity);
  await insertStaffSession(
    database,
    { tokenHash: computeTokenHash(dependencies, token), staffId, roles: listStaffRoles(identity) },
    clock.now(),
  );
  return token;
}

/** Requires that the session has not ended, and had not expired at `validAt`. */
export async function requireStaffMember(
  database: Database,
  tokenHash: string,
  validAt: Date,
): Promise<StaffMember> {
  const staff = await findSignedInStaffMember(database, tokenHash, getExpiryCutoffs(validAt));
  if (!staff) throw new ApiError('unauthenticated', 'The staff session has ended or expired');

  return staff;
}

export async function requireStaffSession(
  dependencies: SessionDependencies,
  token: string,
): Promise<StaffSession> {
  const { database, clock } = dependencies;
  const tokenHash = computeTokenHash(dependencies, token);

  return { tokenHash, staff: await requireStaffMember(database, tokenHash, clock.now()) };
}

/** Also deletes the member's expired sessions, whose call links could still be valid. */
export async function endStaffSession(
  { database, clock }: SessionDependencies,
  { tokenHash, staff }: StaffSession,
): Promise<void> {
  await deleteStaffSession(database, tokenHash);
  await deleteStaffSessionsBefore(database, getExpiryCutoffs(clock.now()), staff.id);
}

export function deleteExpiredStaffSessions(database: Database, now: Date): Promise<void> {
  const expiredAt = new Date(now.getTime() - EXPIRED_SESSION_RETENTION_MS);
  return deleteStaffSessionsBefore(database, getExpiryCutoffs(expiredAt));
}
