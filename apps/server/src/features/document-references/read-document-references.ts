import { readAttachment } from '../../fhir/attachments.ts';
import type { ReceivedBundle } from '../../fhir/received-bundle.ts';
import { RETRACTED_STATUS_RANK } from '../../fhir/resource-versions.ts';
import type { IncomingResource } from '../../fhir/save-resource-versions.ts';
import { hasWithholdingLabel } from '../../fhir/security-labels.ts';
import {
  documentReferenceSchema,
  documentVersionSchema,
  type DocumentEntry,
  type DocumentIndex,
  type DocumentVersion,
} from './document-reference-schemas.ts';
import { findResultFiles } from './find-result-files.ts';
import { readDocumentContent, type DocumentContent } from './read-document-content.ts';

export type IncomingDocument = IncomingResource<DocumentContent>;

const DOCUMENT_REFERENCE_PATTERN = /(?:^|\/)(DocumentReference\/[^/]+)/;

const RANK_BY_DOC_STATUS: Record<DocumentVersion['docStatus'], number> = {
  preliminary: 1,
  final: 2,
  amended: 3,
  'entered-in-error': RETRACTED_STATUS_RANK,
};

function isRetracted({ status = 'current', docStatus }: DocumentEntry): boolean {
  return status !== 'current' || docStatus === 'entered-in-error';
}

async function readDocument(
  index: DocumentIndex,
  entry: DocumentEntry,
  { docStatus, date, meta }: DocumentVersion,
  timeZone: string,
): Promise<IncomingDocument | undefined> {
  const versionElements = {
    statusRank: isRetracted(entry) ? RETRACTED_STATUS_RANK : RANK_BY_DOC_STATUS[docStatus],
    issued: meta?.lastUpdated ?? date,
    lastUpdated: meta?.lastUpdated,
  };
  const withheldDocument = {
    entry: { ...entry, isWithheld: true },
    versionElements,
    content: null,
  };

  const labels = entry.securityLabel.flatMap(({ coding }) => coding);
  index.addFileLabels(entry, labels);
  if (entry.isWithheld || hasWithholdingLabel(labels)) return withheldDocument;
  if (isRetracted(entry)) return { entry, versionElements, content: null };

  const resource = index.parseResource(entry, documentReferenceSchema);
  if (!resource) return undefined;

  const attachments = resource.content.flatMap(({ attachment }) =>
    readAttachment(index, entry, 'content', attachment),
  );
  const hasWithheldBinary = attachments.length < resource.content.length;
  if (hasWithheldBinary) return withheldDocument;

  const content = await readDocumentContent({ index, entry, resource, attachments }, timeZone);
  return content && { entry, versionElements, content };
}

/** A sender need not send the replaced document again with the status `superseded`. */
function listReplacedDocuments(
  index: DocumentIndex,
  entry: DocumentEntry,
  { relatesTo }: DocumentVersion,
): IncomingDocument[] {
  if ([entry.status, entry.docStatus].includes('entered-in-error')) return [];

  return relatesTo.flatMap(({ code, target: { reference = '' } }) => {
    const sourceKey = DOCUMENT_REFERENCE_PATTERN.exec(reference)?.[1];
    const target = index.findEntry('DocumentReference', sourceKey ?? reference) ?? {
      ...entry,
      sourceKey,
    };
    if (code !== 'replaces' || !target.sourceKey || target === entry) return [];

    return { entry: target, versionElements: { statusRank: RETRACTED_STATUS_RANK }, content: null };
  });
}

/** Returns each document once. Adds the errors and warnings to `index`. */
export async function readDocumentReferences(
  bundle: ReceivedBundle,
  index: DocumentIndex,
  timeZone: string,
): Promise<IncomingDocument[]> {
  const resultFiles = findResultFiles(bundle, index);
  const documents: IncomingDocument[] = [];
  const replacedDocuments: IncomingDocument[] = [];

  for (const entry of index.listEntries('DocumentReference')) {
    // An earlier bundle without the result can have published the file by itself.
    if (resultFiles.has(entry) && !(isRetracted(entry) && entry.subject)) continue;

    const version = index.parseResource(entry, documentVersionSchema);
    const document = version && (await readDocument(index, entry, version, timeZone));
    const predecessors = version ? listReplacedDocuments(index, entry, version) : [];
    const replacedKeys = predecessors.flatMap((predecessor) => predecessor.entry.sourceKey ?? []);

    if (document) documents.push({ ...document, replacedKeys });
    replacedDocuments.push(...predecessors);
  }

  const allDocuments = [...documents, ...replacedDocuments];
  return [
    ...new Map(allDocuments.map((document) => [document.entry.sourceKey, document])).values(),
  ];
}
