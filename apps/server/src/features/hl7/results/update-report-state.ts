import { isDeepStrictEqual } from 'node:util';
import { convertRequestedRestrictions } from '../../../fhir/resource-restrictions.ts';
import { createConfidentialityCheck } from '../../../profiles/record-origin-repository.ts';
import { lockRecord, saveRecord, type Hl7Record } from '../hl7-record-repository.ts';
import type { MessageContext, MessageOutcome } from '../message-context.ts';
import { mergeReports } from './merge-reports.ts';
import { isTextFile } from './read-embedded-files.ts';
import type { ReportState, TranslatedReport } from './report-state.ts';

/** `state` is that of the whole report, after the message. */
export interface ReportUpdate extends TranslatedReport {
  patientId: string;
  record: Hl7Record<ReportState>;
  outcome: MessageOutcome;
}

/** Returns `state` as it is read back: without undefined properties, and without stored files. */
function buildStoredState(state: ReportState): ReportState {
  const values = state.values.map((value) => ({
    ...value,
    files: value.files.map((file) => (isTextFile(file) ? file : { ...file, data: undefined })),
  }));
  return JSON.parse(JSON.stringify({ ...state, values })) as ReportState;
}

/** Each of `releaseTimes` is an instant or has the format of `?releaseAt=`. */
export function selectLatestRelease(
  { configuration }: MessageContext,
  releaseTimes: (string | null | undefined)[],
): string | undefined {
  const instants = releaseTimes.flatMap((releaseAt) =>
    releaseAt
      ? (convertRequestedRestrictions({ releaseAt }, configuration.TIME_ZONE).releaseAt ?? [])
      : [],
  );
  return instants.toSorted((first, second) => Date.parse(first) - Date.parse(second)).at(-1);
}

export async function prepareReportUpdate(
  context: MessageContext,
  patientId: string,
  report: TranslatedReport,
): Promise<ReportUpdate> {
  const { transaction, clock, restrictions, contentHash } = context;
  const record = await lockRecord<ReportState>(transaction, report.key, patientId);
  const allOrigins = [...record.states, report.state].flatMap(({ origins = [] }) => origins);
  const isConfidential = await createConfidentialityCheck(transaction, allOrigins);
  const originSelfOnly = report.state.origins?.some(isConfidential) || undefined;
  // Only `?releaseAt=` can make a release earlier.
  const releaseTimes = [...record.states, report.state].map(({ releaseAt }) => releaseAt);
  const messageReleaseAt = report.state.releaseAt && selectLatestRelease(context, releaseTimes);
  const incoming = {
    ...report.state,
    selfOnly: report.state.selfOnly ?? restrictions.selfOnly ?? originSelfOnly,
    releaseAt: restrictions.releaseAt ?? messageReleaseAt,
  };
  const state = mergeReports(record.states, incoming, clock.now());

  // `?selfOnly=false` overrides the origins so far, but not one that a later message names.
  if (restrictions.selfOnly === false) state.origins = [];
  else if (state.origins?.length)
    state.selfOnly ||= state.origins.some(isConfidential) || undefined;

  const update = { ...report, state, patientId, record };

  // The hospital changes a restriction by sending the same message again, with other parameters or
  // after it has restricted the origin.
  const hasRestrictions =
    (restrictions.selfOnly ?? restrictions.releaseAt ?? originSelfOnly) !== undefined;
  const isRepeated = record.messageHashes.includes(contentHash);
  if (isRepeated && !hasRestrictions) return { ...update, outcome: 'repeated' };

  if (record.states.length === 1 && isDeepStrictEqual(record.states[0], buildStoredState(state)))
    return { ...update, outcome: isRepeated ? 'repeated' : 'outdated' };

  return { ...update, outcome: 'applied' };
}

export function saveReportUpdate(
  { transaction, contentHash }: MessageContext,
  { record, state }: ReportUpdate,
): Promise<void> {
  return saveRecord(transaction, record, { state: buildStoredState(state), contentHash });
}
