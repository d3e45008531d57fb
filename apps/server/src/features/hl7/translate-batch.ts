import { ApiError } from '@portal/contract/errors';
import { translateAppointment, type TranslatedAppointment } from './appointments/translate-siu.ts';
import { translateDocuments, type TranslatedDocument } from './documents/translate-mdm.ts';
import { createHl7Error, HEADER_LOCATION, Hl7Error, type ErrorDetail } from './hl7-error.ts';
import { findDelimiters } from './parsing/delimiters.ts';
import { getHeaderComponent, readHeader, type Header } from './parsing/header.ts';
import {
  parseMessage,
  type Message,
  type MessageIdentity,
  type ParseOptions,
} from './parsing/message.ts';
import { splitBatch } from './parsing/split-batch.ts';
import {
  translateMerges,
  translatePatient,
  type TranslatedMerge,
  type TranslatedPatient,
} from './patients/translate-adt.ts';
import type { TranslatedReport } from './results/report-state.ts';
import { translateReports } from './results/translate-oru.ts';

const MAX_BATCH_SEGMENT_COUNT = 50_000;
const SUPPORTED_VERSION_PATTERN = /^2\.[3-8](\.\d)?$/;
// Debugging and training, in HL7 table 0103.
const TEST_PROCESSING_IDS = ['D', 'T'];

export type Change =
  | { kind: 'patient'; patient: TranslatedPatient }
  | { kind: 'merges'; merges: TranslatedMerge[] }
  | { kind: 'appointment'; appointment: TranslatedAppointment }
  | { kind: 'reports'; reports: TranslatedReport[] }
  | { kind: 'documents'; documents: TranslatedDocument[] };

const USED_EVENTS: { messageType: string; events: string[]; kind: Change['kind'] }[] = [
  { messageType: 'ADT', events: ['A01', 'A04', 'A08', 'A28', 'A31'], kind: 'patient' },
  { messageType: 'ADT', events: ['A40'], kind: 'merges' },
  { messageType: 'SIU', events: ['S12', 'S13', 'S14', 'S15', 'S17', 'S26'], kind: 'appointment' },
  { messageType: 'ORU', events: ['R01'], kind: 'reports' },
  { messageType: 'MDM', events: ['T02', 'T04', 'T08', 'T10', 'T11'], kind: 'documents' },
];

export type Translation =
  | { status: 'unused' }
  | { status: 'refused'; details: ErrorDetail[] }
  | { status: 'translated'; identity: MessageIdentity; change: Change };

export interface TranslatedMessage {
  header: Header;
  translation: Translation;
}

export interface TranslatedBatch<Item = TranslatedMessage> {
  /** The BHS and FHS headers, innermost first. */
  envelopes: Header[];
  messages: Iterable<Item>;
}

export interface TranslationOptions extends ParseOptions {
  /** The `charset` parameter of the request, or ''. */
  charset: string;
}

/** Reads only the header, so that a fault in a message that is not used cannot stop the feed. */
function findChangeKind(byteString: string, header: Header): Change['kind'] | undefined {
  if (!findDelimiters(byteString)) {
    const location = { ...HEADER_LOCATION, fieldNumber: 2 };
    throw createHl7Error('invalidValue', location, 'Expected 4 or 5 different encoding characters');
  }

  const version = getHeaderComponent(header, 12, 1).trim();
  if (!SUPPORTED_VERSION_PATTERN.test(version)) {
    const message = `Expected a version from 2.3 to 2.8, found "${version}"`;
    throw createHl7Error('unsupportedVersion', { ...HEADER_LOCATION, fieldNumber: 12 }, message);
  }

  const processingId = getHeaderComponent(header, 11, 1).trim().toUpperCase();
  if (TEST_PROCESSING_IDS.includes(processingId)) {
    const message = `Expected the processing id P (production), found "${processingId}"`;
    const location = { ...HEADER_LOCATION, fieldNumber: 11 };
    throw createHl7Error('unsupportedProcessingId', location, message);
  }

  const messageType = getHeaderComponent(header, 9, 1).trim().toUpperCase();
  const candidates = USED_EVENTS.filter((used) => used.messageType === messageType);
  const triggerEvent = getTriggerEvent(header);
  if (!/^[A-Z0-9]{3}$/.test(messageType) || (candidates.length > 0 && !triggerEvent)) {
    const message = 'Expected the message type and the trigger event';
    throw createHl7Error('missingField', { ...HEADER_LOCATION, fieldNumber: 9 }, message);
  }
  return candidates.find(({ events }) => events.includes(triggerEvent))?.kind;
}

function getTriggerEvent(header: Header): string {
  return getHeaderComponent(header, 9, 2).trim().toUpperCase();
}

function translateChange(
  kind: Change['kind'],
  message: Message,
  triggerEvent: string,
  { timeZone }: ParseOptions,
): Change {
  switch (kind) {
    case 'patient':
      return { kind, patient: translatePatient(message) };
    case 'merges':
      return { kind, merges: translateMerges(message) };
    case 'reports':
      return { kind, reports: translateReports(message) };
    case 'documents':
      return { kind, documents: translateDocuments(message, triggerEvent) };
    case 'appointment':
      return { kind, appointment: translateAppointment(message, triggerEvent, timeZone) };
  }
}

/** Reads every message of `body` without database access. Throws `ApiError` for an invalid batch. */
export function translateBatch(body: Buffer, options: TranslationOptions): TranslatedBatch {
  const { batchHeader, fileHeader, messages } = splitBatch(body);
  let segmentCount = 0;

  function translateMessage(byteString: string, header: Header): Translation {
    const kind = findChangeKind(byteString, header);
    if (!kind) return { status: 'unused' };

    const message = parseMessage(byteString, header, options);
    segmentCount += message.segments.length;
    if (segmentCount > MAX_BATCH_SEGMENT_COUNT)
      throw new ApiError(
        'payload_too_large',
        `The batch exceeds ${MAX_BATCH_SEGMENT_COUNT} segments`,
      );

    const identity = { sentAt: message.sentAt, contentHash: message.contentHash };
    const change = translateChange(kind, message, getTriggerEvent(header), options);
    return { status: 'translated', identity, change };
  }

  function readMessage(byteString: string): TranslatedMessage {
    const header = readHeader(byteString, options.charset);

    try {
      return { header, translation: translateMessage(byteString, header) };
    } catch (error) {
      if (!(error instanceof Hl7Error)) throw error;
      return { header, translation: { status: 'refused', details: error.details } };
    }
  }

  return {
    envelopes: [batchHeader, fileHeader].flatMap((text) =>
      text ? readHeader(text, options.charset) : [],
    ),
    messages: messages.map(readMessage),
  };
}
