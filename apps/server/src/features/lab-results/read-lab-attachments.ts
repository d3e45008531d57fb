import { hash } from 'node:crypto';
import { findAttachmentText } from '../../fhir/attachment-text.ts';
import {
  readAttachment,
  readReferencedAttachments,
  readRtfAttachment,
  type Attachment,
} from '../../fhir/attachments.ts';
import { getConceptText } from '../../fhir/element-schemas.ts';
import { findReferencedName } from '../../fhir/referenced-name.ts';
import { deriveUuid } from '../../text/derive-uuid.ts';
import type {
  Component,
  DiagnosticReport,
  LabEntry,
  LabIndex,
  Observation,
  PublishedResource,
} from './lab-schemas.ts';

/** An attachment, with the details of the hospital document that it becomes. */
export interface AttachedFile extends Pick<Attachment, 'field' | 'content'> {
  rowNumber: number;
  documentId: string;
  contentHash: string;
  facility: string;
  note: string;
}

export interface ResourceAttachments {
  files: AttachedFile[];
  /** The plain text and HTML attachments, which are shown in the report. */
  text: string | null;
}

interface AttachmentSource<Resource extends PublishedResource> {
  index: LabIndex;
  entry: LabEntry;
  resourceId: string;
  resource: Resource;
}

function listExtensions({
  extension,
  _valueString,
  valueCodeableConcept,
}: Component): Component['extension'] {
  return [
    ...extension,
    ...(_valueString?.extension ?? []),
    ...(valueCodeableConcept?.extension ?? []),
  ];
}

export function listExtensionTexts(component: Component): string[] {
  return listExtensions(component).flatMap(
    ({ valueString, valueMarkdown }) => valueString ?? valueMarkdown ?? [],
  );
}

function convertFile(
  source: AttachmentSource<PublishedResource>,
  { field, title, content }: Attachment,
): AttachedFile {
  const contentHash = hash('sha256', content ?? field);
  const names = new Set([getConceptText(source.resource.code), title].filter(Boolean));

  return {
    rowNumber: source.entry.rowNumber,
    field,
    content,
    documentId: deriveUuid(`${source.resourceId}/${contentHash}`),
    contentHash,
    facility: findReferencedName(source.index, source.entry, source.resource.performer) ?? '',
    note: [...names].join(': '),
  };
}

function convertAttachments(
  source: AttachmentSource<PublishedResource>,
  attachments: Attachment[],
): ResourceAttachments {
  const texts = new Set<string>();
  const fileByDocumentId = new Map<string, AttachedFile>();

  for (const attachment of attachments) {
    const text = findAttachmentText(attachment);
    if (text === undefined) {
      const file = convertFile(source, attachment);
      fileByDocumentId.set(file.documentId, file);
    } else if (text) {
      texts.add(text);
    }
  }
  return { files: [...fileByDocumentId.values()], text: [...texts].join('\n\n') || null };
}

/** A generated narrative repeats the other elements, so it is read only when there are none. */
function readNarrative({ entry, resource }: AttachmentSource<DiagnosticReport>): Attachment[] {
  const { text, conclusion, conclusionCode, presentedForm } = resource;
  if (!text?.div || text.status === 'empty') return [];

  const hasOtherContent =
    conclusion !== undefined ||
    [entry.result, conclusionCode, presentedForm].some(({ length }) => length > 0);
  if (hasOtherContent && text.status !== 'additional') return [];

  return [{ field: 'text.div', contentType: 'text/html', content: Buffer.from(text.div) }];
}

export function readReportAttachments(
  source: AttachmentSource<DiagnosticReport>,
): ResourceAttachments {
  const { index, entry, resource } = source;

  return convertAttachments(source, [
    ...readNarrative(source),
    ...resource.presentedForm.flatMap((element, formIndex) =>
      readAttachment(index, entry, `presentedForm.${formIndex}`, element),
    ),
    ...resource.media.flatMap(({ link }) =>
      readReferencedAttachments(index, entry, 'media', link?.reference),
    ),
    ...readRtfAttachment(index, 'conclusion', resource.conclusion),
  ]);
}

export function readObservationAttachments(
  source: AttachmentSource<Observation>,
): ResourceAttachments {
  const { index, entry, resource } = source;

  const componentAttachments = [resource, ...resource.component].flatMap((component) => [
    ...readAttachment(index, entry, 'valueAttachment', component.valueAttachment),
    ...listExtensions(component).flatMap(({ valueAttachment }) =>
      readAttachment(index, entry, 'extension', valueAttachment),
    ),
    ...readRtfAttachment(index, 'valueString', component.valueString),
    ...listExtensionTexts(component).flatMap((text) => readRtfAttachment(index, 'extension', text)),
    ...component.note.flatMap(({ text }) => readRtfAttachment(index, 'note', text)),
  ]);
  const referencedAttachments = resource.derivedFrom.flatMap(({ reference }) =>
    readReferencedAttachments(index, entry, 'derivedFrom', reference),
  );

  return convertAttachments(source, [...componentAttachments, ...referencedAttachments]);
}
