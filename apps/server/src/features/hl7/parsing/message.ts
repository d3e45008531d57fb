import { hash } from 'node:crypto';
import { assertWithinLimit, createHl7Error, HEADER_LOCATION } from '../hl7-error.ts';
import { decodeBytes } from './character-sets.ts';
import { formatEncodingCharacters, type Delimiters } from './delimiters.ts';
import type { Header } from './header.ts';
import { Segment } from './segment.ts';
import { readTimeParts, TimeReader } from './times.ts';

const MAX_SEGMENT_COUNT = 5000;
const MAX_DELIMITER_COUNT = 1_000_000;
const SEGMENT_NAME_PATTERN = /^[A-Z][A-Z0-9]{2}$/;

export interface MessageIdentity {
  /** MSH-7, or the time of arrival for a message that has none. */
  sentAt: string;
  /** Of all segments, because senders reuse MSH-10 for different messages. */
  contentHash: string;
}

export interface Message extends MessageIdentity {
  segments: Segment[];
  timeReader: TimeReader;
}

export interface ParseOptions {
  timeZone: string;
  receivedAt: string;
}

export function findSegment(segments: Segment[], segmentName: string): Segment | undefined {
  return segments.find(({ name }) => name === segmentName);
}

export function requireSegment(segments: Segment[], segmentName: string): Segment {
  const segment = findSegment(segments, segmentName);
  if (segment) return segment;

  throw createHl7Error('segmentSequence', { segmentName, sequence: 1 }, 'The segment is missing');
}

export interface SegmentGroup {
  first: Segment;
  rest: Segment[];
}

/** Starts a group at each segment named `segmentName`. Segments before the first one are left out. */
export function groupSegments(segments: Segment[], segmentName: string): SegmentGroup[] {
  const groups: SegmentGroup[] = [];

  for (const segment of segments) {
    if (segment.name === segmentName) groups.push({ first: segment, rest: [] });
    else groups.at(-1)?.rest.push(segment);
  }
  return groups;
}

/** Parsing allocates memory for each delimiter. */
function assertDelimiterCount(text: string, delimiters: Delimiters): void {
  let count = 0;

  for (const delimiter of delimiters.field + formatEncodingCharacters(delimiters)) {
    let index = text.indexOf(delimiter);
    while (index >= 0 && count <= MAX_DELIMITER_COUNT) {
      count += 1;
      index = text.indexOf(delimiter, index + 1);
    }
  }

  assertWithinLimit(count, MAX_DELIMITER_COUNT, 'delimiters');
}

function decodeMessage(byteString: string, { legacyEncoding }: Header): string {
  // Decoding makes two copies of a message, which can have a file of 20 MB.
  const text = /[\x80-\xFF]/.test(byteString)
    ? decodeBytes(Buffer.from(byteString, 'latin1'), legacyEncoding)
    : byteString;
  if (text !== undefined && !text.includes('\0')) return text;

  throw createHl7Error(
    'invalidValue',
    { ...HEADER_LOCATION, fieldNumber: 18 },
    `The message is not ${legacyEncoding ?? 'UTF-8'} text without NUL bytes; name its character set, such as 8859/9`,
  );
}

function splitLines(text: string): string[] {
  // Where carriage returns end the segments, a line feed is part of a field.
  const lines = text.split(text.includes('\r') ? /\r\s*/ : /\n\s*/, MAX_SEGMENT_COUNT + 1);
  assertWithinLimit(lines.length, MAX_SEGMENT_COUNT, 'segments');

  return lines;
}

function parseSegments(lines: string[], header: Header): Segment[] {
  const segments: Segment[] = [];
  const countByName = new Map<string, number>();

  for (const line of lines) {
    const [segmentName = ''] = line.split(header.delimiters.field, 1);
    if (!SEGMENT_NAME_PATTERN.test(segmentName)) {
      const message = 'The next line is not a segment; escape a line break inside a field';
      throw createHl7Error(
        'segmentSequence',
        segments.at(-1)?.location ?? HEADER_LOCATION,
        message,
      );
    }

    const sequence = (countByName.get(segmentName) ?? 0) + 1;
    countByName.set(segmentName, sequence);
    segments.push(new Segment(line, { segmentName, sequence }, header));
  }
  return segments;
}

/** `header` is that of `byteString`. Throws `Hl7Error`. */
export function parseMessage(
  byteString: string,
  header: Header,
  { timeZone, receivedAt }: ParseOptions,
): Message {
  assertDelimiterCount(byteString, header.delimiters);

  const lines = splitLines(decodeMessage(byteString, header));
  const segments = parseSegments(lines, header);

  const sentAtField = requireSegment(segments, 'MSH').getField(7);
  const timeReader = new TimeReader(readTimeParts(sentAtField)?.offset ?? timeZone);

  return {
    segments,
    timeReader,
    sentAt: timeReader.readTime(sentAtField) ?? receivedAt,
    contentHash: hash('sha256', byteString, 'base64url'),
  };
}
