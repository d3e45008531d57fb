import { setImmediate } from 'node:timers/promises';
import { MIMEType } from 'node:util';
import { ApiError, isTransientError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { convertRequestedRestrictions } from '../../fhir/resource-restrictions.ts';
import { openStoredFile } from '../../files/stored-files.ts';
import { runAndRollBack } from '../../imports/dry-run.ts';
import { runImport, type ImportContext } from '../../imports/import-context.ts';
import type { ImportRequest } from '../../imports/importer.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { applyAppointment } from './appointments/apply-siu.ts';
import {
  buildAcknowledgement,
  buildResponseBody,
  type Acknowledgement,
} from './build-acknowledgement.ts';
import { applyDocuments } from './documents/apply-mdm.ts';
import { HEADER_LOCATION, Hl7Error, type ErrorCondition, type ErrorDetail } from './hl7-error.ts';
import type { MessageContext, MessageOutcome } from './message-context.ts';
import { applyMerges, applyPatient } from './patients/apply-adt.ts';
import { readRequestBody } from './read-request-body.ts';
import { applyReports } from './results/apply-oru.ts';
import type { Change, Translation } from './translate-batch.ts';

const TEXT_BY_OUTCOME: Record<MessageOutcome, string> = {
  applied: 'Applied',
  repeated: 'Already applied',
  outdated: 'No change: the stored version is the same or later',
  unused: 'No change: the portal does not use this event',
};
const REJECTING_CONDITIONS: ErrorCondition[] = ['unsupportedProcessingId', 'unsupportedVersion'];
const DRY_RUN_TEXT = 'Dry run: would be applied';

function applyChange(context: MessageContext, change: Change): Promise<MessageOutcome> {
  switch (change.kind) {
    case 'patient':
      return applyPatient(context, change.patient);
    case 'merges':
      return applyMerges(context, change.merges);
    case 'appointment':
      return applyAppointment(context, change.appointment);
    case 'reports':
      return applyReports(context, change.reports);
    case 'documents':
      return applyDocuments(context, change.documents);
  }
}

function buildRefusal(details: ErrorDetail[]): Acknowledgement {
  const isRejected = details.some(({ condition }) => REJECTING_CONDITIONS.includes(condition));
  return { code: isRejected ? 'AR' : 'AE', details };
}

/** Throws a transient `error` again, because engines differ on which negative ACKs they retry. */
function listErrorDetails(error: unknown): ErrorDetail[] {
  if (error instanceof Hl7Error) return error.details;
  if (!(error instanceof ApiError) || isTransientError(error)) throw error;

  return [{ condition: 'invalidValue', location: HEADER_LOCATION, message: error.message }];
}

async function processMessage(
  dependencies: ServerDependencies,
  { actor, query: { dryRun, ...restrictions } }: ImportRequest,
  translation: Translation,
): Promise<Acknowledgement> {
  if (translation.status === 'refused') return buildRefusal(translation.details);
  if (translation.status === 'unused')
    return { code: 'AA', text: TEXT_BY_OUTCOME.unused, details: [] };

  const { identity, change } = translation;
  const warnings: ErrorDetail[] = [];
  const openFile: MessageContext['openFile'] = (fileKey) => openStoredFile(dependencies, fileKey);
  const applyMessage = (context: ImportContext): Promise<MessageOutcome> =>
    applyChange({ ...context, ...identity, restrictions, openFile, warnings }, change);

  try {
    // A batch queues for a connection for each message, so other senders' messages pass between them.
    const outcome = dryRun
      ? await runAndRollBack(dependencies, actor, applyMessage)
      : await runImport(dependencies, { actor, route: routes.receiveHl7Messages }, applyMessage);
    const text = dryRun && outcome === 'applied' ? DRY_RUN_TEXT : TEXT_BY_OUTCOME[outcome];
    return { code: 'AA', text, details: warnings };
  } catch (error) {
    return buildRefusal(listErrorDetails(error));
  }
}

/** Commits or refuses each message by itself and in order, and returns the response body. */
export async function receiveMessages(
  dependencies: ServerDependencies,
  request: ImportRequest,
): Promise<string> {
  const { clock, configuration } = dependencies;
  // An invalid parameter must refuse the request, not each message.
  convertRequestedRestrictions(request.query, configuration.TIME_ZONE);

  const { envelopes, messages } = await readRequestBody(request.body, {
    charset: new MIMEType(request.contentType).params.get('charset') ?? '',
    timeZone: configuration.TIME_ZONE,
    receivedAt: clock.now().toISOString(),
  });

  const acknowledgements: string[] = [];
  for (const { header, translation } of messages) {
    const acknowledgement = await processMessage(dependencies, request, translation);
    acknowledgements.push(buildAcknowledgement(header, acknowledgement, clock.now()));
    if (acknowledgement.code === 'AA' && !request.query.dryRun)
      dependencies.metrics.recordImport(routes.receiveHl7Messages.path);
    await setImmediate();
  }
  return buildResponseBody(envelopes, acknowledgements, clock.now());
}
