import { routes } from '@portal/contract/route-table';
import { findIdsByCode } from '../../../imports/reference-repository.ts';
import { combineOrigins, updateOrigins } from '../../../profiles/record-origin-repository.ts';
import { getHospitalDate } from '../../../time/hospital-time.ts';
import { listStoredDocuments } from '../../documents/document-import-repository.ts';
import { findDocumentByCode } from '../../documents/facility-document-repository.ts';
import { publishFacilityDocuments } from '../../documents/publish-facility-documents.ts';
import { retractFacilityDocuments } from '../../documents/retract-facility-documents.ts';
import { createHl7Error, HEADER_LOCATION, Hl7Error } from '../hl7-error.ts';
import { combineOutcomes, type MessageContext, type MessageOutcome } from '../message-context.ts';
import { requirePatientId } from '../patients/apply-adt.ts';
import { publishReports } from '../results/publish-reports.ts';
import { isTextFile } from '../results/read-embedded-files.ts';
import type { ReportState, ResultFile } from '../results/report-state.ts';
import {
  prepareReportUpdate,
  saveReportUpdate,
  selectLatestRelease,
  type ReportUpdate,
} from '../results/update-report-state.ts';
import { importTranslatedRow, type TranslatedRow } from '../translated-row.ts';
import { buildDocumentCode, type TranslatedDocument } from './translate-mdm.ts';

type DocumentUpdate = TranslatedDocument & ReportUpdate;

function isTextReport({ values }: ReportState): boolean {
  return values.some(({ files }) => files.some(isTextFile));
}

/** Maps the code of each document to its file. The files of a text report are attachments instead. */
function listDocumentFiles(code: string, state: ReportState): Map<string, ResultFile> {
  const files = isTextReport(state) ? [] : state.values.flatMap((value) => value.files);

  return new Map(
    files.map((file, index) => [
      index === 0 ? code : buildDocumentCode(`${code}#${index + 1}`),
      file,
    ]),
  );
}

/** Staff can also publish and retract these codes, so the earlier messages alone do not show this. */
async function listPublishedCodes(
  { transaction }: MessageContext,
  { code, patientId, record }: DocumentUpdate,
): Promise<string[]> {
  const earlierCodes = record.states.flatMap((state) => [...listDocumentFiles(code, state).keys()]);
  const publishedCodes: string[] = [];

  for (const candidateCode of new Set([code, ...earlierCodes])) {
    const document = await findDocumentByCode(transaction, candidateCode);
    if (document?.patientId === patientId) publishedCodes.push(candidateCode);
  }
  return publishedCodes;
}

function buildDetails(
  { configuration }: MessageContext,
  { patientNumber, category, state, location }: DocumentUpdate,
  isNew: boolean,
): TranslatedRow {
  const time = state.collectedAt ?? (isNew ? state.sentAt : undefined);
  const date = time && getHospitalDate(time, configuration.TIME_ZONE);

  return {
    patientNumber,
    title: { value: state.code?.text, location: { ...location, fieldNumber: 2 } },
    category: { value: category, location: { ...location, fieldNumber: 2 } },
    date: { value: date, location: { ...location, fieldNumber: 4 } },
    facility: { value: state.facility, location: { ...HEADER_LOCATION, fieldNumber: 4 } },
    releaseAt: { value: state.releaseAt, location },
    selfOnly: { value: state.selfOnly?.toString(), location },
  };
}

async function updateDocuments(context: MessageContext, update: DocumentUpdate): Promise<void> {
  const fileByCode = listDocumentFiles(update.code, update.state);
  const publishedCodes = await listPublishedCodes(context, update);
  const [contentLocation = update.location] = update.valueLocations.values();

  for (const code of publishedCodes.filter((publishedCode) => !fileByCode.has(publishedCode))) {
    await retractFacilityDocuments(context, [{ rowNumber: 1, item: { code } }]);
  }

  for (const [code, { data }] of fileByCode) {
    // Without data, the file is that of a later message, and only the restrictions can change.
    const isNew = !publishedCodes.includes(code);
    if (isNew && !data) continue;

    const row = {
      ...buildDetails(context, update, isNew),
      code: { value: code, location: { ...update.location, fieldNumber: 12 } },
      contentBase64: { value: data, location: { ...contentLocation, fieldNumber: 5 } },
    };
    await importTranslatedRow(routes.importDocuments, row, (rows) =>
      publishFacilityDocuments(context, rows),
    );
  }
}

async function saveDocumentOrigins(
  { transaction }: MessageContext,
  { code, state }: DocumentUpdate,
): Promise<void> {
  const codes = [...listDocumentFiles(code, state).keys()];
  const idByCode = await findIdsByCode(transaction, 'documents', 'code', codes);
  const records = [...idByCode.values()].map((id) => ({ id, origins: state.origins ?? [] }));

  await updateOrigins(transaction, 'documentOrigins', records, state.selfOnly);
}

async function updateTextReport(context: MessageContext, update: DocumentUpdate): Promise<void> {
  const { state } = update;

  if (isTextReport(state)) {
    await publishReports(context, [update]);
  } else if (state.issuedAt) {
    const retraction: ReportState = { ...state, status: 'entered-in-error', values: [] };
    await publishReports(context, [{ ...update, state: retraction }]);
    state.issuedAt = retraction.issuedAt;
  }

  // Unlike a lab report, a document has no values that are worth showing without its files.
  if (context.warnings.length > 0) throw new Hl7Error(context.warnings);
}

function inheritRestrictions(
  document: TranslatedDocument,
  replacedState: ReportState,
): TranslatedDocument {
  const { selfOnly = replacedState.selfOnly || undefined, releaseAt = replacedState.releaseAt } =
    document.state;
  const origins = combineOrigins(document.state.origins, replacedState.origins);

  return { ...document, state: { ...document.state, selfOnly, releaseAt, origins } };
}

/** A removal under the wrong patient would otherwise be acknowledged, and leave the document. */
async function assertSamePatient(
  { transaction }: MessageContext,
  { code, patientId, patientNumber, record, state }: DocumentUpdate,
): Promise<void> {
  if (state.status !== 'entered-in-error' || record.states.length > 0) return;

  const stored = await findDocumentByCode(transaction, code);
  if (!stored || stored.patientId === patientId) return;

  const message = `code=${code} is published to another patient`;
  throw createHl7Error('invalidValue', patientNumber.location, message);
}

/** Staff can also restrict the document through its collection. Only a parameter lifts that. */
async function addStoredRestrictions(
  context: MessageContext,
  { code, patientId, state }: DocumentUpdate,
): Promise<ReportState> {
  const { transaction, restrictions } = context;
  if ((await findDocumentByCode(transaction, code))?.patientId !== patientId) return { ...state };

  const [stored] = await listStoredDocuments(transaction, [{ code }]);
  const nextState = { ...state };

  if (stored?.selfOnly && restrictions.selfOnly === undefined) nextState.selfOnly = true;
  if (stored?.releaseAt && restrictions.releaseAt === undefined)
    nextState.releaseAt = selectLatestRelease(context, [state.releaseAt, stored.releaseAt]);
  return nextState;
}

/** A row of `documents` stores them, and a copy in `hl7_records` would reapply one that staff clear. */
function omitStoredRestrictions(
  update: DocumentUpdate,
  { selfOnly, releaseAt }: ReportState,
): DocumentUpdate {
  const hasDocumentRow = listDocumentFiles(update.code, update.state).size > 0;
  return hasDocumentRow ? { ...update, state: { ...update.state, selfOnly, releaseAt } } : update;
}

/** `documents` has one item, or a replaced document and then its replacement. */
export async function applyDocuments(
  context: MessageContext,
  documents: TranslatedDocument[],
): Promise<MessageOutcome> {
  const outcomes: MessageOutcome[] = [];
  let replacedState: ReportState | undefined;

  for (const sentDocument of documents) {
    const document = replacedState
      ? inheritRestrictions(sentDocument, replacedState)
      : sentDocument;
    const patientId = await requirePatientId(context, document.patientNumber);
    const messageUpdate = {
      ...document,
      ...(await prepareReportUpdate(context, patientId, document)),
    };
    await assertSamePatient(context, messageUpdate);

    const update = { ...messageUpdate, state: await addStoredRestrictions(context, messageUpdate) };
    replacedState = update.state;
    outcomes.push(update.outcome);
    if (update.outcome !== 'applied') continue;

    await updateDocuments(context, update);
    await saveDocumentOrigins(context, update);
    await updateTextReport(context, update);
    await saveReportUpdate(context, omitStoredRestrictions(update, messageUpdate.state));
  }
  return combineOutcomes(outcomes);
}
