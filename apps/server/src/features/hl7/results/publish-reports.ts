import { buffer } from 'node:stream/consumers';
import { ApiError, type InputError } from '@portal/contract/errors';
import type { ReceivedBundle } from '../../../fhir/received-bundle.ts';
import { convertRequestedRestrictions } from '../../../fhir/resource-restrictions.ts';
import { addMilliseconds } from '../../../time/instants.ts';
import { importLabResources } from '../../lab-results/import-lab-resources.ts';
import { HEADER_LOCATION, Hl7Error, type ErrorDetail, type FieldLocation } from '../hl7-error.ts';
import type { MessageContext } from '../message-context.ts';
import { buildReportEntries, type ReportEntry } from './build-resources.ts';
import type { ReportState } from './report-state.ts';
import { findAttachmentFileKey } from './stored-file-repository.ts';
import type { ReportUpdate } from './update-report-state.ts';

// The source of each FHIR element, by the start of its name.
const FIELD_NUMBERS_BY_SEGMENT: Record<string, Record<string, number>> = {
  OBR: { code: 4, effective: 7, issued: 22 },
  OBX: { code: 3, value: 5, presentedForm: 5, referenceRange: 7, interpretation: 8, effective: 14 },
  TXA: { code: 2, effective: 4 },
};

type SourcedEntry = ReportEntry & { update: ReportUpdate };

function findSegmentLocation({ update, valueKey }: SourcedEntry, field: string): FieldLocation {
  const fileValueKeys = update.state.values.flatMap(({ key, files }) => files.map(() => key));
  const [elementName, fileIndex] = field.split('.');
  const key = elementName === 'presentedForm' ? fileValueKeys[Number(fileIndex)] : valueKey;

  return update.valueLocations.get(key ?? '') ?? update.location;
}

function convertError(
  entries: SourcedEntry[],
  { row = 0, field, message }: InputError,
): ErrorDetail {
  const entry = entries[row - 1];
  const location = entry ? findSegmentLocation(entry, field) : HEADER_LOCATION;
  const fieldNumbers = Object.entries(FIELD_NUMBERS_BY_SEGMENT[location.segmentName] ?? {});
  const [, fieldNumber] = fieldNumbers.find(([prefix]) => field.startsWith(prefix)) ?? [];

  return {
    condition: 'invalidValue',
    location: { ...location, fieldNumber },
    message: fieldNumber ? message : `${field}: ${message}`,
  };
}

function convertWarning(entries: SourcedEntry[], warning: InputError): ErrorDetail {
  const detail = convertError(entries, warning);
  if (warning.field !== 'result') return detail;

  return {
    ...detail,
    condition: 'accepted',
    message: 'A value of this report is missing; send it again',
  };
}

/** The merged state supersedes the published one, also when an earlier message has completed it. */
function getNextIssueTime({ reportedAt, sentAt, issuedAt }: ReportState): string {
  return issuedAt ? addMilliseconds(new Date(issuedAt), 1) : (reportedAt ?? sentAt);
}

/** The import replaces all files of a report, so those of earlier messages are read from storage. */
async function loadStoredFiles(
  context: MessageContext,
  { patientId, state }: ReportUpdate,
): Promise<void> {
  const storedFiles = state.values.flatMap(({ files }) => files).filter(({ data }) => !data);

  for (const file of storedFiles) {
    const fileKey = await findAttachmentFileKey(context.transaction, patientId, file.contentHash);
    if (fileKey) file.data = (await buffer(await context.openFile(fileKey))).toString('base64');
  }
}

async function importEntries(context: MessageContext, entries: SourcedEntry[]): Promise<void> {
  const { origins, ...restrictions }: Partial<ReportState> = entries[0]?.update.state ?? {};
  const bundle: ReceivedBundle = {
    rows: entries.map(({ resource }, index) => ({ rowNumber: index + 1, item: { resource } })),
    restrictions: convertRequestedRestrictions(restrictions, context.configuration.TIME_ZONE),
    origins,
    warnings: [],
    outcomeByRowNumber: new Map(),
  };

  try {
    await importLabResources(context, bundle);
    context.warnings.push(...bundle.warnings.map((warning) => convertWarning(entries, warning)));
  } catch (error) {
    if (!(error instanceof ApiError) || !error.errors) throw error;
    throw new Hl7Error(error.errors.map((inputError) => convertError(entries, inputError)));
  }
}

/** Passes whole reports to the FHIR import, and sets the `issuedAt` of their states. */
export async function publishReports(
  context: MessageContext,
  updates: ReportUpdate[],
): Promise<void> {
  for (const update of updates) {
    update.state.issuedAt = getNextIssueTime(update.state);
    await loadStoredFiles(context, update);
  }

  // The restrictions and origins of an import apply to its whole bundle.
  const updatesByBundle = Map.groupBy(updates, ({ patientId, state }) =>
    JSON.stringify([patientId, state.releaseAt, state.selfOnly, state.origins]),
  );
  for (const bundleUpdates of updatesByBundle.values()) {
    const entries = bundleUpdates.flatMap((update) =>
      buildReportEntries(update, context.clock.now()).map((entry) => ({ ...entry, update })),
    );
    await importEntries(context, entries);
  }
}
