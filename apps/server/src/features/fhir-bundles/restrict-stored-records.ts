import { markVersionsSelfOnly } from '../../fhir/resource-version-repository.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import {
  deleteOrigins,
  listConfidentialRecordIds,
} from '../../profiles/record-origin-repository.ts';
import { applyItemChanges } from '../clinical-lists/apply-item-changes.ts';
import { copyResourceRestrictions } from '../clinical-lists/hospital-item-repository.ts';
import { listPossibleCodes } from '../document-references/save-document-files.ts';
import {
  buildDocumentScopes,
  listDocumentCodes,
  markDocumentsSelfOnly,
} from '../documents/facility-document-repository.ts';
import { restrictRecordsByOrigin } from '../hl7/hl7-record-repository.ts';
import { listObservationIds } from '../lab-results/lab-restriction-repository.ts';
import { saveTextReports } from '../lab-results/save-text-reports.ts';

const BATCH_RECORD_COUNT = 200;

function restrictDocuments(context: ImportContext, codes: string[]): Promise<void> {
  const { transaction } = context;

  return applyRecordChanges(context, transaction, buildDocumentScopes(codes), () =>
    markDocumentsSelfOnly(transaction, codes),
  );
}

/** A resource can be a report, a document or a clinical item. Each step ignores the other kinds. */
async function restrictResources(context: ImportContext, resourceIds: string[]): Promise<void> {
  if (resourceIds.length === 0) return;

  const { transaction } = context;
  const restrictedIds = [...resourceIds, ...(await listObservationIds(transaction, resourceIds))];

  await markVersionsSelfOnly(transaction, restrictedIds);
  await saveTextReports(context, { restrictedIds });
  await restrictDocuments(context, resourceIds.flatMap(listPossibleCodes));
  await applyItemChanges(context, resourceIds, () =>
    copyResourceRestrictions(transaction, resourceIds),
  );
}

/** Returns true when more records may remain. */
export async function restrictRecordBatch(
  context: ImportContext,
  codes: string[],
): Promise<boolean> {
  const { transaction } = context;

  const resourceIds = await listConfidentialRecordIds(
    transaction,
    'resourceOrigins',
    codes,
    BATCH_RECORD_COUNT,
  );
  await restrictResources(context, resourceIds);
  await deleteOrigins(transaction, 'resourceOrigins', resourceIds);

  const documentIds = await listConfidentialRecordIds(
    transaction,
    'documentOrigins',
    codes,
    BATCH_RECORD_COUNT,
  );
  await restrictDocuments(context, await listDocumentCodes(transaction, documentIds));
  await deleteOrigins(transaction, 'documentOrigins', documentIds);

  await restrictRecordsByOrigin(transaction, [...context.subjectIds]);
  return [resourceIds.length, documentIds.length].includes(BATCH_RECORD_COUNT);
}
