import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { ApiError } from '@portal/contract/errors';

const MAX_MESSAGE_COUNT = 1000;
const MAX_PART_COUNT = 4 * MAX_MESSAGE_COUNT;

// A message can follow MLLP's start byte, or the byte order mark of a concatenated file.
const PART_START_PATTERN =
  /^\v?(?:\xEF\xBB\xBF)?(?=(?:MSH|BHS|FHS)[^\w\s]{3}|(?:BTS|FTS)(?:$|[^\w\s]\d{0,9}(?:$|\|)))/m;

// Whitespace, MLLP's end byte, and the padding and end-of-file characters of older systems.
const TRAILING_CHARACTERS = ' \t\r\n\x1C\x1A\0';

/** Each text is a byte string, with one character per byte, because each message names its encoding. */
export interface Batch {
  fileHeader: string | undefined;
  batchHeader: string | undefined;
  messages: string[];
}

function readByteString(body: Buffer): string {
  const encoding = getBOMEncoding(body);
  if (!encoding?.startsWith('utf-16')) return body.toString('latin1');

  try {
    return Buffer.from(new TextDecoder(encoding, { fatal: true }).decode(body)).toString('latin1');
  } catch {
    throw new ApiError('invalid_import', `The request body is not ${encoding} text`);
  }
}

function trimTrailingCharacters(text: string): string {
  let length = text.length;
  while (length > 0 && TRAILING_CHARACTERS.includes(text.charAt(length - 1))) length -= 1;

  return text.slice(0, length);
}

/** A wrong count shows that the batch was truncated or joined incorrectly. */
function assertMessageCounts(parts: string[]): void {
  let messageCount = 0;

  for (const part of parts) {
    if (part.startsWith('MSH')) {
      messageCount += 1;
      continue;
    }

    const expectedCount = /^BTS.(\d+)/.exec(part)?.[1];
    if (expectedCount && Number(expectedCount) !== messageCount) {
      throw new ApiError(
        'invalid_import',
        `No message was applied. BTS-1=${expectedCount}, but the batch has ${messageCount} messages`,
      );
    }
    messageCount = 0;
  }
}

export function splitBatch(body: Buffer): Batch {
  const untrimmedParts = readByteString(body).split(PART_START_PATTERN, MAX_PART_COUNT + 1);
  const parts = untrimmedParts.map(trimTrailingCharacters).filter(Boolean);
  const messages = parts.filter((part) => part.startsWith('MSH'));

  if (untrimmedParts.length > MAX_PART_COUNT || messages.length > MAX_MESSAGE_COUNT) {
    throw new ApiError('payload_too_large', `The batch exceeds ${MAX_MESSAGE_COUNT} messages`);
  }
  if (parts.length === 0 || !parts.every((part) => /^(MSH|[BF][HT]S.*$)/.test(part))) {
    throw new ApiError(
      'invalid_import',
      'Expected HL7 v2 messages that each start with an MSH segment',
    );
  }
  assertMessageCounts(parts);

  return {
    fileHeader: parts.find((part) => part.startsWith('FHS')),
    batchHeader: parts.find((part) => part.startsWith('BHS')),
    messages,
  };
}
