import type { Actor } from '@portal/contract/actor';
import type { RouteDefinition } from '@portal/contract/route';
import type { ServerDependencies } from '../../server-dependencies.ts';
import type { OwnedProfile } from '../profile-access.ts';
import { listSubjectIds, REFERENCE_NAMES, type RecordReferences } from './subject-repository.ts';

/** `subjectIds` needs no query, unlike the references. */
type AccessedRecords = RecordReferences & { subjectIds?: string[] };

/** Logs the request for these records, in place of those that its path names. */
export type LogAccess = (records: AccessedRecords) => Promise<void>;

/** The parts of an authorized and validated request that can name a patient. */
export interface LoggedRequest {
  actor?: Actor;
  profile?: OwnedProfile;
  params?: Partial<Record<string, string>>;
}

/** Returns undefined when only the handler knows the records, as for a list. */
function findNamedRecords({ profile, params = {} }: LoggedRequest): AccessedRecords | undefined {
  if (profile) return { subjectIds: profile.isSelf ? [] : [profile.patientId ?? profile.id] };

  const name = REFERENCE_NAMES.find((referenceName) => params[referenceName]);
  return name && { [name]: [params[name]] };
}

/**
 * Runs the handler of every route, and logs the access before the response is sent. A request that
 * fails is not logged, and one that cannot be logged fails.
 */
export async function runLoggedHandler<Result>(
  { database, accessLog }: Pick<ServerDependencies, 'database' | 'accessLog'>,
  route: RouteDefinition,
  request: LoggedRequest,
  runHandler: (logAccess: LogAccess) => Promise<Result>,
): Promise<Result> {
  const { actor } = request;
  const state = { isLogged: false };

  async function resolveSubjectIds(records: AccessedRecords): Promise<string[]> {
    return records.subjectIds ?? listSubjectIds(database, records);
  }

  async function logAccess(records: AccessedRecords): Promise<void> {
    if (!actor || !route.recordKind)
      throw new Error(`${route.method} ${route.path} has no actor or no recordKind to log`);

    state.isLogged = true;
    await accessLog.addEntries(database, { actor, route }, await resolveSubjectIds(records));
  }

  // runImport logs an import, in the transaction of its changes.
  if (!route.recordKind || route.recordKind === 'hospitalRecords') return runHandler(logAccess);

  // This precedes the handler, which may unlink or delete the records.
  const namedRecords = findNamedRecords(request);
  const subjectIds = namedRecords && (await resolveSubjectIds(namedRecords));

  // The handler of a download sends the response itself.
  const isDownload = route.method === 'GET' && !route.response;
  if (isDownload && subjectIds) await logAccess({ subjectIds });

  const result = await runHandler(logAccess);
  if (state.isLogged) return result;

  if (!subjectIds)
    throw new Error(`The handler of ${route.method} ${route.path} must call logAccess`);

  await logAccess({ subjectIds });
  return result;
}
