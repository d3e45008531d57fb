import { setImmediate } from 'node:timers/promises';
import type { Actor } from '@portal/contract/actor';
import { ApiError, isTransientError } from '@portal/contract/errors';
import type { Hl7Query } from '@portal/contract/hl7';
import { routes } from '@portal/contract/route-table';
import { Semaphore } from 'async-mutex';
import { convertRequestedRestrictions } from '../../fhir/resource-restrictions.ts';
import { openStoredFile } from '../../files/stored-files.ts';
import { runAndRollBack } from '../../imports/dry-run.ts';
import { runImport, type ImportContext } from '../../imports/import-context.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { applyAppointment } from './appointments/apply-siu.ts';
import {
  buildAcknowledgement,
  buildResponseBody,
  type Acknowledgement,
} from './build-acknowledgement.ts';
import { applyDocuments } from './documents/apply-mdm.ts';
import { HEADER_LOCATION, Hl7Error, type ErrorDetail } from './hl7-error.ts';
import type { MessageContext, MessageOutcome } from './message-context.ts';
import { applyMerges, applyPatient } from './patients/apply-adt.ts';
import { readRequestBody } from './read-request-body.ts';
import { applyReports } from './results/apply-oru.ts';
import type { Change, Translation } from './translate-batch.ts';

// Half of the pool, so that any number of senders leaves connections for the patients.
const MAX_CONCURRENT_TRANSACTION_COUNT = 5;

const TEXT_BY_OUTCOME: Record<MessageOutcome, string> = {
  applied: 'Applied',
  repeated: 'Already applied',
  outdated: 'No change: the stored version is the same or later',
  unused: 'No change: the portal does not use this event',
};
const DRY_RUN_TEXT = 'Dry run: would be applied';

// A batch queues again for each message, so other senders' messages pass between them.
const transactionSemaphore = new Semaphore(MAX_CONCURRENT_TRANSACTION_COUNT);

interface Hl7Request {
  actor: Actor;
  query: Hl7Query;
  body: Buffer;
  charset: string;
}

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
  const isRejected = details.some(({ condition }) => condition === 'unsupportedVersion');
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
  { actor, query: { dryRun, ...restrictions } }: Hl7Request,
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
    const outcome = await transactionSemaphore.runExclusive(() =>
      dryRun
        ? runAndRollBack(dependencies, actor, applyMessage)
        : runImport(dependencies, { actor, route: routes.receiveHl7Messages }, applyMessage),
    );
    const text = dryRun && outcome === 'applied' ? DRY_RUN_TEXT : TEXT_BY_OUTCOME[outcome];
    return { code: 'AA', text, details: warnings };
  } catch (error) {
    return buildRefusal(listErrorDetails(error));
  }
}

/** Commits or refuses each message by itself and in order, and returns the response body. */
export async function receiveMessages(
  dependencies: ServerDependencies,
  request: Hl7Request,
): Promise<string> {
  const { clock, configuration } = dependencies;
  // An invalid parameter must refuse the request, not each message.
  convertRequestedRestrictions(request.query, configuration.TIME_ZONE);

  const { envelopes, messages } = await readRequestBody(request.body, {
    charset: request.charset,
    timeZone: configuration.TIME_ZONE,
    receivedAt: clock.now().toISOString(),
  });

  const acknowledgements: string[] = [];
  for (const { header, translation } of messages) {
    const acknowledgement = await processMessage(dependencies, request, translation);
    acknowledgements.push(buildAcknowledgement(header, acknowledgement, clock.now()));
    await setImmediate();
  }
  return buildResponseBody(envelopes, acknowledgements, clock.now());
}
