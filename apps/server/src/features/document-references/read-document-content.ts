import { MAX_DOCUMENT_TITLE_LENGTH, type DocumentCategory } from '@portal/contract/documents';
import type { ReportCategory } from '@portal/contract/lab-results';
import { findAttachmentText } from '../../fhir/attachment-text.ts';
import type { Attachment } from '../../fhir/attachments.ts';
import { getConceptText, listConceptCodes } from '../../fhir/element-schemas.ts';
import { listEncounterCodes } from '../../fhir/referenced-codes.ts';
import { findReferencedName } from '../../fhir/referenced-name.ts';
import { FILE_HEADER_BYTES, findMimeType } from '../../files/detect-mime-type.ts';
import { getHospitalDate } from '../../time/hospital-time.ts';
import { DOCUMENT_CATEGORIES, findCategory } from '../lab-results/report-categories.ts';
import type {
  DocumentEntry,
  DocumentIndex,
  DocumentReference,
} from './document-reference-schemas.ts';

const PRESCRIPTION_LOINC_CODES = ['57833-6', '57828-6'];

// Leaves room for a page number.
const MAX_TITLE_LENGTH = MAX_DOCUMENT_TITLE_LENGTH - 10;

/** Has either `filesBase64` or `text`. */
export interface DocumentContent {
  title: string;
  status: DocumentReference['docStatus'];
  documentCategory: DocumentCategory;
  reportCategory: ReportCategory;
  date: string;
  facility: string;
  visitCodes: string[];
  filesBase64: string[];
  text: string | undefined;
}

interface DocumentSource {
  index: DocumentIndex;
  entry: DocumentEntry;
  resource: DocumentReference;
  attachments: Attachment[];
}

/** Attachments of different types are formats of one document, and those of one type are its pages. */
async function selectFiles(attachments: Attachment[]): Promise<Buffer[]> {
  const files: { content: Buffer; mimeType: string }[] = [];

  for (const content of attachments.flatMap((attachment) => attachment.content ?? [])) {
    const mimeType = await findMimeType(content.subarray(0, FILE_HEADER_BYTES));
    if (mimeType) files.push({ content, mimeType });
  }

  const preferredFile = files.find(({ mimeType }) => mimeType === 'application/pdf') ?? files[0];
  return files
    .filter(({ mimeType }) => mimeType === preferredFile?.mimeType)
    .map(({ content }) => content);
}

function selectText(attachments: Attachment[]): string | undefined {
  const texts = attachments
    .map((attachment) => ({
      contentType: attachment.contentType,
      text: findAttachmentText(attachment),
    }))
    .filter(({ text }) => text);
  const pages = texts.filter(({ contentType }) => contentType === texts[0]?.contentType);

  return pages.map(({ text }) => text).join('\n\n') || undefined;
}

function readTitle({ description, type, content, category }: DocumentReference): string {
  const title =
    description ??
    getConceptText(type) ??
    content[0]?.attachment.title ??
    getConceptText(category[0]);
  const characters = [...(title ?? '').replace(/\s+/g, ' ')];

  return (
    characters.slice(0, MAX_TITLE_LENGTH).join('') +
    (characters.length > MAX_TITLE_LENGTH ? '…' : '')
  );
}

/** `date` is last, because it is the time of indexing, which for a migrated archive is years later. */
function findTime({ content, context, date }: DocumentReference): string | undefined {
  return content[0]?.attachment.creation ?? context?.period?.end ?? context?.period?.start ?? date;
}

function listVisitCodes({ context }: DocumentReference): string[] {
  return (context?.encounter ?? []).flatMap(listEncounterCodes);
}

function readCategories({
  type,
  category,
}: DocumentReference): Pick<DocumentContent, 'documentCategory' | 'reportCategory'> {
  const reportCategory = findCategory(type ? [type, ...category] : category) ?? 'other';
  const isPrescription = listConceptCodes(type).some((code) =>
    PRESCRIPTION_LOINC_CODES.includes(code),
  );

  return {
    reportCategory,
    documentCategory: isPrescription ? 'prescription' : DOCUMENT_CATEGORIES[reportCategory],
  };
}

/** Returns undefined, and adds a warning or an error to the index, when it cannot be published. */
export async function readDocumentContent(
  { index, entry, resource, attachments }: DocumentSource,
  timeZone: string,
): Promise<DocumentContent | undefined> {
  const files = await selectFiles(attachments);
  const text = files.length === 0 ? selectText(attachments) : undefined;
  if (files.length === 0 && !text) {
    const message =
      'Skipped: expected PDF, RTF, JPEG, PNG, HEIC, or UTF-8 text or HTML, as data or in a Binary of the bundle';
    index.addWarning(entry.rowNumber, 'content', message);
    return undefined;
  }

  const title = readTitle(resource);
  const time = findTime(resource);
  if (text && !title) index.addError(entry.rowNumber, 'type', 'Expected a type or a description');
  if (!time) {
    index.addError(entry.rowNumber, 'date', 'Expected date, context.period or attachment.creation');
    return undefined;
  }

  const { custodian, author, docStatus } = resource;
  return {
    title,
    status: docStatus,
    ...readCategories(resource),
    date: getHospitalDate(time, timeZone),
    facility: findReferencedName(index, entry, custodian ? [custodian, ...author] : author) ?? '',
    visitCodes: listVisitCodes(resource),
    filesBase64: files.map((file) => file.toString('base64')),
    text,
  };
}
