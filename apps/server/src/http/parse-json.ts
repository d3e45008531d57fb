import { isUtf8 } from 'node:buffer';
import { ApiError } from '@portal/contract/errors';
import secureJson from 'secure-json-parse';

const MAX_DEPTH = 64;
const MAX_VALUE_COUNT = 2_000_000;

/** `JSON.parse` cannot be interrupted, and it needs 700 MB for 10 MB of nested brackets. */
function assertBoundedStructure(text: string): void {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;

  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];

    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === '\\') index += 1;
    } else if (character === '[' || character === '{') {
      depth += 1;
      valueCount += 1;
    } else if (character === ']' || character === '}') {
      depth -= 1;
    } else if (character === ',') {
      valueCount += 1;
    }

    if (depth > MAX_DEPTH) {
      throw new ApiError(
        'invalid_request',
        `The request body is nested more than ${MAX_DEPTH} levels deep`,
      );
    }
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ApiError('payload_too_large', `The request body exceeds ${MAX_VALUE_COUNT} values`);
    }
  }
}

/** Parses a request body. `reviver` is passed to `JSON.parse`. Throws `ApiError`. */
export function parseJson(
  bytes: Buffer,
  reviver?: (key: string, value: unknown) => unknown,
): unknown {
  // Decoding would replace each invalid byte with U+FFFD, and the damaged text would be stored.
  if (!isUtf8(bytes)) throw new ApiError('invalid_request', 'The request body is not UTF-8 text');

  const text = bytes.toString();
  assertBoundedStructure(text);

  try {
    return secureJson.parse(text, reviver);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ApiError('invalid_request', `The request body is not valid JSON: ${error.message}`);
  }
}
