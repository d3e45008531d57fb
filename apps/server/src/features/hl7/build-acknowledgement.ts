import { randomBytes } from 'node:crypto';
import { ERROR_CONDITIONS, type ErrorDetail } from './hl7-error.ts';
import { formatEncodingCharacters } from './parsing/delimiters.ts';
import { encodeEscapes } from './parsing/escapes.ts';
import { getHeaderComponent, type Header } from './parsing/header.ts';

const MAX_ERROR_SEGMENT_COUNT = 20;
const MAX_TEXT_LENGTH = 250;
// MSH-10 can have 20 characters.
const CONTROL_ID_BYTES = 10;

export type Acknowledgement =
  | { code: 'AA'; text: string; details: ErrorDetail[] }
  | { code: 'AE' | 'AR'; details: ErrorDetail[] };

function formatSegments(segments: string[][], { delimiters }: Header): string {
  return segments.map((fields) => `${fields.join(delimiters.field)}\r`).join('');
}

function createControlId(): string {
  return randomBytes(CONTROL_ID_BYTES).toString('hex');
}

/** Returns fields 2 to 7 of the response to `header`. */
function buildResponseFields({ delimiters, fields }: Header, now: Date): string[] {
  const [, , , application = '', facility = '', ownApplication = '', ownFacility = ''] = fields;
  const time = `${now.toISOString().slice(0, 19).replace(/\D/g, '')}+0000`;

  return [
    formatEncodingCharacters(delimiters),
    ownApplication,
    ownFacility,
    application,
    facility,
    time,
  ];
}

function buildMessageHeader(header: Header, now: Date): string[] {
  const { delimiters, fields } = header;
  const triggerEvent = getHeaderComponent(header, 9, 2);
  // Version 2.3 has no third component.
  const structure = triggerEvent && getHeaderComponent(header, 9, 3) && 'ACK';
  const messageType = ['ACK', triggerEvent, structure].filter(Boolean).join(delimiters.component);
  const [processingId, version] = fields.slice(11);

  return [
    'MSH',
    ...buildResponseFields(header, now),
    '',
    messageType,
    createControlId(),
    processingId || 'P',
    version || '2.5',
    ...['', '', '', '', ''],
    'UNICODE UTF-8',
  ];
}

function describeError({ location, message }: ErrorDetail, { delimiters }: Header): string {
  const { segmentName, sequence, fieldNumber } = location;
  const segment = sequence > 1 ? `${segmentName}(${sequence})` : segmentName;
  const text = fieldNumber ? `${segment}-${fieldNumber}: ${message}` : `${segment}: ${message}`;

  return encodeEscapes(text.slice(0, MAX_TEXT_LENGTH), delimiters);
}

function buildErrorSegment(header: Header, detail: ErrorDetail, severity: 'E' | 'W'): string[] {
  const { component, subcomponent } = header.delimiters;
  const { segmentName, sequence, fieldNumber = '' } = detail.location;
  const { code, text } = ERROR_CONDITIONS[detail.condition];
  const location = [segmentName, sequence, fieldNumber].join(component);
  const condition = [code, text, 'HL70357'];

  // Before version 2.5, ERR has only its first field.
  if (/^2\.[1-4]/.test(getHeaderComponent(header, 12, 1)))
    return ['ERR', location + component + condition.join(subcomponent)];

  const description = describeError(detail, header);
  return ['ERR', '', location, condition.join(component), severity, '', '', '', description];
}

/** The `details` of an accepted message are warnings. */
export function buildAcknowledgement(
  header: Header,
  acknowledgement: Acknowledgement,
  now: Date,
): string {
  const { code } = acknowledgement;
  const details = acknowledgement.details.slice(0, MAX_ERROR_SEGMENT_COUNT);
  const descriptions = details.slice(0, 1).map((detail) => describeError(detail, header));
  if (code === 'AA') descriptions.unshift(acknowledgement.text);

  const segments = [
    buildMessageHeader(header, now),
    ['MSA', code, header.fields[10] ?? '', descriptions.join('. ')],
    ...details.map((detail) => buildErrorSegment(header, detail, code === 'AA' ? 'W' : 'E')),
  ];
  return formatSegments(segments, header);
}

/** Encloses `content` in the response to a BHS or FHS `header`, and in the matching trailer. */
function wrapContent(header: Header, content: string[], now: Date): string {
  const [headerName, trailerName] = header.fields[0] === 'FHS' ? ['FHS', 'FTS'] : ['BHS', 'BTS'];
  const controlIds = [createControlId(), header.fields[11] ?? ''];
  const headerFields = [headerName, ...buildResponseFields(header, now), '', '', '', ...controlIds];

  return [
    formatSegments([headerFields], header),
    ...content,
    formatSegments([[trailerName, String(content.length)]], header),
  ].join('');
}

/** `envelopes` are the request's BHS and FHS headers, innermost first. */
export function buildResponseBody(
  envelopes: Header[],
  acknowledgements: string[],
  now: Date,
): string {
  let content = acknowledgements;
  for (const header of envelopes) content = [wrapContent(header, content, now)];

  return content.join('');
}
