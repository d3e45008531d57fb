// A file has the `releaseAt` of its visit through `visitId`. A text becomes a report, which has no
// visit, so it gets a copy of that time.
import { codeSchema } from '@portal/contract/fields';
import type { Transaction } from '../../database/database.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildDocumentScopes } from '../documents/facility-document-repository.ts';
import { saveTextReports } from '../lab-results/save-text-reports.ts';
import {
  copyVisitReleaseTimes,
  findStoredVisitCodes,
  listMissingFileLinks,
  listTextReportIds,
  saveFileLinks,
  saveVisitCodes,
} from './document-visit-repository.ts';
import type { VersionedDocument } from './save-document-files.ts';

/** A version that names no visit keeps the stored ones, or has those of the document that it replaces. */
function resolveVisitCodes(
  { id, replacedIds, content }: VersionedDocument,
  storedCodesById: Map<string, string[]>,
): string[] {
  // An invalid code is never published, and could exceed the size limit of an index entry.
  const sentCodes = content?.visitCodes.filter((code) => codeSchema.safeParse(code).success) ?? [];
  if (sentCodes.length > 0) return sentCodes;

  return (
    storedCodesById.get(id) ?? replacedIds.flatMap((other) => storedCodesById.get(other) ?? [])
  );
}

/** Call it before the records are written. Returns `documents` with their resolved `visitCodes`. */
export async function saveDocumentVisits(
  transaction: Transaction,
  documents: VersionedDocument[],
): Promise<VersionedDocument[]> {
  const ids = documents.flatMap(({ id, replacedIds }) => [id, ...replacedIds]);
  const storedCodesById = await findStoredVisitCodes(transaction, ids);
  const resolvedDocuments = documents.map((document) => ({
    ...document,
    content: document.content && {
      ...document.content,
      visitCodes: resolveVisitCodes(document, storedCodesById),
    },
  }));

  await saveVisitCodes(
    transaction,
    resolvedDocuments.flatMap(({ id, content, outcome }) =>
      outcome === 'imported' && content?.visitCodes.length ? { id, codes: content.visitCodes } : [],
    ),
  );
  const textIds = documents.filter(({ content }) => content?.text).map(({ id }) => id);
  const heldIds = new Set(await copyVisitReleaseTimes(transaction, textIds));

  return resolvedDocuments.map((document) => ({
    ...document,
    hasRestrictionChange: document.hasRestrictionChange || heldIds.has(document.id),
  }));
}

async function linkFiles(context: ImportContext, visitCodes: string[]): Promise<void> {
  const { transaction } = context;
  const links = await listMissingFileLinks(transaction, visitCodes);
  if (links.length === 0) return;

  const scopes = buildDocumentScopes(links.map(({ documentCode }) => documentCode));
  await applyRecordChanges(context, transaction, scopes, () => saveFileLinks(transaction, links));
}

/** Applies the visits with `visitCodes` to the documents that were stored before their last import. */
export async function applyVisitsToDocuments(
  context: ImportContext,
  visitCodes: string[],
): Promise<void> {
  const { transaction } = context;
  await linkFiles(context, visitCodes);

  const reportIds = await listTextReportIds(transaction, visitCodes);
  const restrictedIds = await copyVisitReleaseTimes(transaction, reportIds);
  if (restrictedIds.length > 0) await saveTextReports(context, { restrictedIds });
}
