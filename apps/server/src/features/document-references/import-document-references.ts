import type { OutcomeCounts } from '@portal/contract/fhir-bundles';
import { BundleIndex } from '../../fhir/bundle-index.ts';
import type { ReceivedBundle } from '../../fhir/received-bundle.ts';
import type { DuplicateResource } from '../../fhir/resolve-resource-ids.ts';
import { countOutcomes } from '../../fhir/resource-versions.ts';
import { saveResourceVersions } from '../../fhir/save-resource-versions.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { saveTextReports, type TextReport } from '../lab-results/save-text-reports.ts';
import { saveDocumentVisits } from './apply-document-visits.ts';
import { documentHeaderSchema } from './document-reference-schemas.ts';
import { readDocumentReferences } from './read-document-references.ts';
import {
  publishFiles,
  restrictFiles,
  retractFiles,
  type VersionedDocument,
} from './save-document-files.ts';

function listTextReports(documents: VersionedDocument[]): TextReport[] {
  return documents.flatMap(({ id, patientId, content, wasPublished }) => {
    if (!content?.text) return [];

    const { title: name, reportCategory: category, status, date, text } = content;
    return { id, patientId, name, category, status, date, text, isCorrection: wasPublished };
  });
}

export async function deleteDuplicateDocuments(
  context: ImportContext,
  duplicates: DuplicateResource[],
): Promise<void> {
  const removedIds = duplicates.map(({ id }) => id);
  const restrictedCopies = duplicates.flatMap(({ keptId: id, keptRestrictions: restrictions }) =>
    restrictions ? { id, restrictions } : [],
  );

  await retractFiles(
    context,
    removedIds.map((id) => ({ id, content: null })),
  );
  await restrictFiles(context, restrictedCopies);
  await saveTextReports(context, {
    removedIds,
    restrictedIds: restrictedCopies.map(({ id }) => id),
  });
}

/** A new version can have fewer files than the stored one, or a text in place of its files. */
async function saveRecords(context: ImportContext, documents: VersionedDocument[]): Promise<void> {
  const changedDocuments = documents.filter(
    ({ outcome }) => outcome === 'imported' || outcome === 'retracted',
  );
  const replacedDocuments = changedDocuments.filter(({ wasPublished }) => wasPublished);
  const restrictedDocuments = documents.filter(
    ({ wasPublished, hasRestrictionChange }) => wasPublished && hasRestrictionChange,
  );

  await publishFiles(context, changedDocuments);
  await retractFiles(context, replacedDocuments);
  await restrictFiles(context, restrictedDocuments);

  await saveTextReports(context, {
    reports: listTextReports(changedDocuments),
    removedIds: replacedDocuments.filter(({ content }) => !content?.text).map(({ id }) => id),
    restrictedIds: restrictedDocuments.map(({ id }) => id),
  });
}

/** Each file becomes a facility document, and a text a report. Returns undefined when there is none. */
export async function importDocumentReferences(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<OutcomeCounts | undefined> {
  const { transaction, configuration } = context;
  const index = new BundleIndex(bundle, ['DocumentReference'], documentHeaderSchema);
  if (index.listEntries('DocumentReference').length === 0) return undefined;

  const incomingDocuments = await readDocumentReferences(bundle, index, configuration.TIME_ZONE);
  const documents = await saveResourceVersions(
    {
      transaction,
      bundle,
      index,
      deleteDuplicates: (duplicates) => deleteDuplicateDocuments(context, duplicates),
    },
    incomingDocuments,
  );
  await saveRecords(context, await saveDocumentVisits(transaction, documents));

  return countOutcomes(documents);
}
