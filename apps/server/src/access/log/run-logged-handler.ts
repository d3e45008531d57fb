import { randomUUID } from 'node:crypto';
import type { Actor } from '@portal/contract/actor';
import { ApiError, isTransientError } from '@portal/contract/errors';
import type { RouteDefinition } from '@portal/contract/route';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import type { OwnedProfile } from '../profile-access.ts';
import { buildEntry, getAction, type Requester } from './access-log.ts';
import {
  deletePendingChange,
  movePendingChangeToLog,
  savePendingChange,
} from './pending-change-repository.ts';
import { listSubjectIds, REFERENCE_NAMES, type RecordReferences } from './subject-repository.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'accessLog' | 'clock'>;

/** `subjectIds` needs no query, unlike the references. */
type AccessedRecords = RecordReferences & { subjectIds?: string[] };

/** Logs the request for these records, in place of those that its path names. */
export type LogAccess = (records: AccessedRecords) => Promise<void>;

type Handler<Result> = (logAccess: LogAccess) => Promise<Result>;

/** The parts of an authorized and validated request that can name a patient. */
export interface LoggedRequest {
  actor?: Actor;
  profile?: OwnedProfile;
  params?: Partial<Record<string, string>>;
}

/** Returns undefined when only the handler knows the records, as for a list. */
function findNamedRecords({ profile, params = {} }: LoggedRequest): AccessedRecords | undefined {
  if (profile) return { subjectIds: [profile.patientId ?? profile.id] };

  const name = REFERENCE_NAMES.find((referenceName) => params[referenceName]);
  return name && { [name]: [params[name]] };
}

async function resolveSubjectIds(database: Database, records: AccessedRecords): Promise<string[]> {
  return records.subjectIds ?? listSubjectIds(database, records);
}

function assertLogged({ method, path }: RouteDefinition, isLogged: boolean): void {
  if (!isLogged) throw new Error(`The handler of ${method} ${path} must call logAccess`);
}

async function runLoggedRead<Result>(
  { database, accessLog }: Dependencies,
  requester: Requester,
  namedRecords: AccessedRecords | undefined,
  runHandler: Handler<Result>,
): Promise<Result> {
  const state = { isLogged: false };

  async function logAccess(records: AccessedRecords): Promise<void> {
    state.isLogged = true;
    await accessLog.addEntries(database, requester, await resolveSubjectIds(database, records));
  }

  // The handler of a download sends the response itself.
  const isDownload = !requester.route.response;
  if (isDownload && namedRecords) await logAccess(namedRecords);

  const result = await runHandler(logAccess);
  if (!state.isLogged && namedRecords) await logAccess(namedRecords);

  assertLogged(requester.route, state.isLogged);
  return result;
}

/**
 * The handler commits its own transaction, so the change is first stored as pending. After a crash
 * or a server error its outcome is unknown, and `interruptedChangeJob` logs it.
 */
async function runLoggedChange<Result>(
  { database, clock }: Dependencies,
  requester: Requester,
  namedRecords: AccessedRecords | undefined,
  runHandler: Handler<Result>,
): Promise<Result> {
  const changeId = randomUUID();
  const state = { isLogged: false };

  async function logAccess(records: AccessedRecords): Promise<void> {
    state.isLogged = true;
    const subjectIds = await resolveSubjectIds(database, records);
    await savePendingChange(database, changeId, buildEntry(requester, clock.now()), subjectIds);
  }

  if (namedRecords) await logAccess(namedRecords);

  const result = await runHandler(logAccess).catch(async (error: unknown) => {
    const isRefusal = error instanceof ApiError && !isTransientError(error);
    if (isRefusal) await deletePendingChange(database, changeId);
    throw error;
  });

  assertLogged(requester.route, state.isLogged);
  await movePendingChangeToLog(database, changeId);
  return result;
}

/**
 * Runs the handler of every route, and logs the access before the response is sent. A request that
 * is refused is not logged, and one that cannot be logged fails.
 */
export async function runLoggedHandler<Result>(
  dependencies: Dependencies,
  route: RouteDefinition,
  request: LoggedRequest,
  runHandler: Handler<Result>,
): Promise<Result> {
  const { method, path, recordKind } = route;
  const { actor, profile } = request;

  // runImport logs an import, in the transaction of its changes.
  if (!recordKind || recordKind === 'hospitalRecords' || profile?.isSelf)
    return runHandler(() => Promise.reject(new Error(`${method} ${path} cannot call logAccess`)));

  if (!actor) throw new Error(`${method} ${path} has recordKind=${recordKind} but no actor`);

  const requester = { actor, route };
  const namedRecords = findNamedRecords(request);

  return getAction(route) === 'read'
    ? runLoggedRead(dependencies, requester, namedRecords, runHandler)
    : runLoggedChange(dependencies, requester, namedRecords, runHandler);
}
