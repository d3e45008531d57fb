import type { DocumentCategory } from '@portal/contract/documents';
import { codeSchema } from '@portal/contract/fields';
import { encodeRtf, isRtf, MAX_TEXT_LENGTH } from '../../../fhir/attachments.ts';
import { deriveUuid } from '../../../text/derive-uuid.ts';
import { assertWithinLimit, createHl7Error } from '../hl7-error.ts';
import { findSegment, requireSegment, type Message } from '../parsing/message.ts';
import type { Field, Segment } from '../parsing/segment.ts';
import { readPatientNumber } from '../patients/patient-number.ts';
import { createResultFile, readEmbeddedFiles } from '../results/read-embedded-files.ts';
import { readLines, TEXT_VALUE_TYPES } from '../results/read-observation-value.ts';
import { readOrigins } from '../results/read-origins.ts';
import { readValueStatus } from '../results/read-result.ts';
import { findReleaseTime, isValueWithheld, readConfidentiality } from '../results/release-rules.ts';
import type { ReportState, ResultFile, TranslatedReport } from '../results/report-state.ts';
import { readFacility } from '../results/translate-oru.ts';

// HL7 table 0273, for TXA-19: cancelled, obsolete and unavailable for patient care.
const UNAVAILABLE_CODES = ['CA', 'OB', 'UN'];
// HL7 table 0271, for TXA-17: the statuses before authentication.
const DRAFT_CODES = ['DI', 'DO', 'IN', 'IP', 'PA'];

// HL7 table 0270, for TXA-2.
const DOCUMENT_TYPES = new Map<string, { section: string; category: DocumentCategory }>([
  ['DI', { section: 'RAD', category: 'radiology' }],
  ['SP', { section: 'SP', category: 'lab' }],
]);
const EXAM_TYPE_CODES = ['CD', 'CN', 'DS', 'ED', 'HP', 'OP', 'PN', 'PR'];

const MAX_FILE_COUNT = 20;
const CONTENT_KEY = 'content';
const CONTENT_LOCATION = { segmentName: 'OBX', sequence: 1, fieldNumber: 5 };

/** A report with one value, which has all files of the document. */
export interface TranslatedDocument extends TranslatedReport {
  /** The code in the `documents` collection. */
  code: string;
  category: DocumentCategory;
}

/** A document number such as an OID can be too long for a code. */
export function buildDocumentCode(documentNumber: string): string {
  return codeSchema.safeParse(documentNumber).data ?? deriveUuid(documentNumber);
}

/** Some senders put the number in a later component. */
function readDocumentCode(field: Field): string | undefined {
  const documentNumber = field.getComponent(1) || field.listComponents().filter(Boolean).join('^');
  return documentNumber ? buildDocumentCode(documentNumber) : undefined;
}

function readTitle({ segments }: Message, txa: Segment): string {
  const titles = [
    txa.getField(25).getComponent(1),
    txa.getField(2).getComponent(2),
    findSegment(segments, 'OBR')?.getField(4).getComponent(2),
    findSegment(segments, 'OBX')?.getField(3).getComponent(2),
    txa.getField(2).getComponent(1),
  ];
  const title = titles.find(Boolean);
  if (title) return title;

  throw createHl7Error('missingField', txa.getField(2).location, 'Expected the document type');
}

function createTextFile(text: string): ResultFile {
  if (isRtf(text)) return createResultFile('application/rtf', encodeRtf(text));

  const content = Buffer.from(text);
  if (content.length <= MAX_TEXT_LENGTH) return createResultFile('text/plain', content);

  throw createHl7Error(
    'valueTooLong',
    CONTENT_LOCATION,
    `The text exceeds ${MAX_TEXT_LENGTH} bytes`,
  );
}

function readFiles(obxSegments: Segment[]): ResultFile[] {
  const segmentsByType = Map.groupBy(obxSegments, (obx) => {
    const valueType = obx.getField(2).getCode();
    return [...TEXT_VALUE_TYPES, 'ST', ''].includes(valueType) ? 'text' : valueType;
  });
  const text = (segmentsByType.get('text') ?? []).map((obx) => readLines(obx, 5)).join('\n');

  const files = readEmbeddedFiles(segmentsByType.get('ED') ?? []);
  if (text.trim()) files.unshift(createTextFile(text));
  assertWithinLimit(files.length, MAX_FILE_COUNT, 'files');
  if (files.length > 0) return files;

  throw createHl7Error('missingField', CONTENT_LOCATION, 'Expected a text or an embedded file');
}

function buildRemoval({ sentAt }: Message): ReportState {
  return { sentAt, status: 'entered-in-error', values: [], finalizations: [] };
}

function readDocument(message: Message, txa: Segment): ReportState {
  const { segments, timeReader, sentAt } = message;
  const allSegments = segments.filter(({ name }) => name === 'OBX');
  const currentSegments = allSegments.filter(
    (obx) => readValueStatus(obx, undefined) !== 'entered-in-error',
  );
  const obxSegments = currentSegments.filter((obx) => readValueStatus(obx, undefined));

  const confidentiality = readConfidentiality([
    txa,
    ...segments.filter(({ name }) => name === 'ORC'),
  ]);
  const isWithheld = confidentiality.isWithheld || obxSegments.some(isValueWithheld);
  const isUnavailable =
    UNAVAILABLE_CODES.includes(txa.getField(19).getCode()) ||
    (allSegments.length > 0 && currentSegments.length === 0);
  if (isWithheld || isUnavailable)
    return { ...buildRemoval(message), ...confidentiality, isWithheld };

  // Unverified content changes nothing. A link is no content, so `readFiles` refuses it.
  const isUnverified =
    obxSegments.length === 0 && currentSegments.some((obx) => obx.getField(2).getCode() !== 'RP');
  if (isUnverified) return { ...confidentiality, sentAt, values: [], finalizations: [] };

  const status = DRAFT_CODES.includes(txa.getField(17).getCode()) ? 'preliminary' : 'final';
  return {
    ...confidentiality,
    sentAt,
    status,
    code: { text: readTitle(message, txa) },
    categoryCodes: [DOCUMENT_TYPES.get(txa.getField(2).getCode())?.section ?? 'OTH'],
    collectedAt: timeReader.readTime(txa.getField(4)) ?? timeReader.readTime(txa.getField(6)),
    facility: readFacility(message),
    releaseAt: findReleaseTime(obxSegments, sentAt),
    values: [{ key: CONTENT_KEY, sentAt, status, observations: [], files: readFiles(obxSegments) }],
    finalizations: [],
  };
}

function readCategory(txa: Segment): DocumentCategory {
  const typeCode = txa.getField(2).getCode();
  return (
    DOCUMENT_TYPES.get(typeCode)?.category ??
    (EXAM_TYPE_CODES.includes(typeCode) ? 'exam' : 'other')
  );
}

/** A replacement gives two documents, of which the first removes the one in TXA-13. */
export function translateDocuments(message: Message, triggerEvent: string): TranslatedDocument[] {
  const patientNumber = readPatientNumber(requireSegment(message.segments, 'PID'));
  const txa = requireSegment(message.segments, 'TXA');
  const { location } = findSegment(message.segments, 'OBX') ?? txa;

  function createDocument(code: string, state: ReportState): TranslatedDocument {
    return {
      patientNumber,
      key: `document/${code}`,
      code,
      category: readCategory(txa),
      state: { ...state, origins: readOrigins(message.segments) },
      location: txa.location,
      valueLocations: new Map([[CONTENT_KEY, location]]),
    };
  }

  const code = readDocumentCode(txa.getField(12));
  if (!code)
    throw createHl7Error('missingField', txa.getField(12).location, 'Expected the document number');

  const state = triggerEvent === 'T11' ? buildRemoval(message) : readDocument(message, txa);
  const documents = [createDocument(code, state)];

  const replacedCode = triggerEvent === 'T10' && readDocumentCode(txa.getField(13));
  if (replacedCode && replacedCode !== code)
    documents.unshift(createDocument(replacedCode, buildRemoval(message)));
  return documents;
}
